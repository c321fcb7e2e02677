import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { useServerAction } from '@/components/data/useServerAction';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { playCommitHaptic } from '@/utils/haptics';

import { INVOICE_RESOURCES, type InvoiceKind } from '../../queries';

type IssueFooterProps = {
  paymentIds: string[];
  kinds: InvoiceKind[];
  documentCount: number;
  hasMissingItems: boolean;
};

export function IssueFooter({
  paymentIds,
  kinds,
  documentCount,
  hasMissingItems,
}: IssueFooterProps): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();

  const issue = useServerAction(async (api, { isExternal }: { isExternal: boolean }) => {
    const { invoices } = await readBody(
      api.POST('/invoices', { body: { payment_ids: paymentIds, kinds, is_external: isExternal } }),
    );
    playCommitHaptic();
    navigation.dispatch(StackActions.popTo('Invoices', { tab: 'documents' }));
    // With several files, the list shows a banner for each.
    const [fileId, ...otherFileIds] = new Set(invoices.flatMap((invoice) => invoice.receipt_file ?? []));
    if (fileId !== undefined && otherFileIds.length === 0) {
      navigation.navigate('ReceiptFile', { fileId });
    }
  }, INVOICE_RESOURCES);

  async function markIssuedElsewhere(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('issue.elsewhereQuestion', { count: documentCount }),
      message: t('issue.elsewhereMessage'),
      confirmLabel: t('outcomes.issued_elsewhere.label'),
    });
    if (isConfirmed) {
      issue.run({ isExternal: true });
    }
  }

  function getSubmitLabel(): string {
    if (hasMissingItems) {
      return t('issue.submit.incomplete');
    }
    const selection = kinds.length > 1 ? 'both' : (kinds[0] ?? 'none');
    return t(`issue.submit.${selection}`, { count: documentCount });
  }

  return (
    <ScreenFooter>
      <ActionButton
        label={getSubmitLabel()}
        isDisabled={documentCount === 0 || hasMissingItems}
        isBusy={issue.isRunning}
        onPress={() => issue.run({ isExternal: false })}
      />
      <ActionButton
        variant="plain"
        label={t('issue.elsewhere')}
        isDisabled={documentCount === 0 || issue.isRunning}
        onPress={markIssuedElsewhere}
      />
    </ScreenFooter>
  );
}
