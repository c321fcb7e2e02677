import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconAvatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ScreenProps } from '@/routes';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatCents, sumCents } from '@/utils/money';

import { DraftList } from '../components/issue/DraftList';
import { IssueFooter } from '../components/issue/IssueFooter';
import { MissingItems } from '../components/issue/MissingItems';
import { type InvoiceKind, invoicePreviewQuery } from '../queries';
import { useDefaultKind } from '../useDefaultKind';

const KIND_OPTIONS = [
  { kind: 'health_receipt', icon: 'medkit-outline' },
  { kind: 'nfse', icon: 'receipt-outline' },
] as const;

export function IssueDocumentsScreen({ navigation, route }: ScreenProps<'IssueDocuments'>): ReactNode {
  const { t } = useTranslation('invoices');
  const defaultKind = useDefaultKind();
  const { paymentIds, kind: initialKind = defaultKind } = route.params;
  const [isOnByKind, setIsOnByKind] = useState<Partial<Record<InvoiceKind, boolean>>>({});
  const query = useServerQuery(invoicePreviewQuery, paymentIds);
  const { data: preview, refetch } = query;
  // The user returns here from the screens that supply the missing items.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (!preview || !initialKind) {
    return <FallbackScreen query={query} />;
  }

  const options = KIND_OPTIONS.map((option) => {
    const drafts = preview.drafts.filter((draft) => draft.kind === option.kind);
    const isOn = isOnByKind[option.kind] ?? (initialKind === 'all' || initialKind === option.kind);
    return { ...option, drafts, isSelected: isOn && drafts.length > 0 };
  });
  const selectedOptions = options.filter((option) => option.isSelected);
  const kinds = selectedOptions.map((option) => option.kind);
  const missingItems = preview.missing_items.filter((item) => kinds.includes(item.kind));

  function skipPayments(skippedIds: string[]): void {
    const remainingIds = paymentIds.filter((id) => !skippedIds.includes(id));
    if (remainingIds.length > 0) {
      navigation.setParams({ paymentIds: remainingIds });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen glow="warm">
      <ScreenHeader title={t('issue.title')} exit="back" />
      <ScreenContent onRefresh={refetch}>
        <SyncBanner />
        <RowGroup>
          {options.map(({ kind, icon, drafts, isSelected }) => (
            <SwitchRow
              key={kind}
              label={t(`kinds.${kind}`)}
              description={t(`issue.summary.${kind}`, {
                count: drafts.length,
                amount: formatCents(sumCents(drafts)),
              })}
              leading={<IconAvatar icon={icon} tone={isSelected ? 'info' : 'neutral'} />}
              isDisabled={drafts.length === 0}
              value={isSelected}
              onChange={(isOn) => setIsOnByKind({ ...isOnByKind, [kind]: isOn })}
            />
          ))}
        </RowGroup>
        {missingItems.length > 0 && (
          <MissingItems items={missingItems} onPatientSaved={refetch} onSkipPayments={skipPayments} />
        )}
        {selectedOptions.map(({ kind, drafts }) => (
          <DraftList key={kind} label={t(`issue.drafts.${kind}`)} drafts={drafts} />
        ))}
      </ScreenContent>
      <IssueFooter
        paymentIds={paymentIds}
        kinds={kinds}
        documentCount={selectedOptions.flatMap((option) => option.drafts).length}
        hasMissingItems={missingItems.length > 0}
      />
    </Screen>
  );
}
