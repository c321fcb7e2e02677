import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { useServerQuery } from '@/sync/useServerQuery';
import { sumCents } from '@/utils/money';

import { EntryRow } from '../components/EntryRow';
import { FigureCard } from '../components/FigureCard';
import { PackageCard } from '../components/PackageCard';
import { isReceivable, sortEntries } from '../entries';
import { isPackageOpen } from '../packages';
import { type Entry, type Package, packageByIdQuery, packageEntriesQuery } from '../queries';
import { useGoBackOnRemoval } from '../useGoBackOnRemoval';
import { deletePackageWrite } from '../writes/packageWrites';

function DeletePackageButton({ sessionPackage }: { sessionPackage: Package }): ReactNode {
  const { t } = useTranslation(['finances', 'common']);
  const outbox = useOutbox();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();

  async function deletePackage(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('packages.deleteTitle'),
      message: t('packages.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await outbox.submitWrite(deletePackageWrite, sessionPackage);
      showToast({ message: t('packages.deleted') });
    } catch (error) {
      showToast({ message: translateError(error), isError: true });
    }
  }

  return <CircleButton icon="trash-outline" label={t('packages.delete')} onPress={deletePackage} />;
}

function Installments({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation('finances');
  const pendingCents = sumCents(entries.filter(isReceivable));
  return (
    <>
      <Row wraps gap="md">
        <FigureCard isCompact label={t('cards.received')} cents={sumCents(entries) - pendingCents} />
        <FigureCard isCompact label={t('cards.receivable')} cents={pendingCents} />
      </Row>
      {entries.length > 0 && (
        <RowGroup label={t('packages.installments')}>
          {sortEntries(entries).map((entry) => (
            <EntryRow key={entry.id} entries={[entry]} showsDate />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function PackageDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'PackageDetail'>): ReactNode {
  const { t } = useTranslation('finances');
  const packageQuery = useRowById(packageByIdQuery, params.packageId);
  const entriesQuery = useServerQuery(packageEntriesQuery, params.packageId);
  const sessionPackage = packageQuery.data;
  const patient = usePatient(sessionPackage?.patient).data;
  useGoBackOnRemoval(sessionPackage !== undefined);

  if (!sessionPackage) {
    return <FallbackScreen query={packageQuery} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('packages.detailTitle')} exit="back">
        {entriesQuery.data?.every(isReceivable) && <DeletePackageButton sessionPackage={sessionPackage} />}
      </ScreenHeader>
      <ScreenContent onRefresh={() => Promise.all([packageQuery.refetch(), entriesQuery.refetch()])}>
        <SyncBanner />
        <PackageCard sessionPackage={sessionPackage} patientName={patient?.name} />
        <QueryContent query={entriesQuery}>{(entries) => <Installments entries={entries} />}</QueryContent>
      </ScreenContent>
      {isPackageOpen(sessionPackage) && (
        <ScreenFooter>
          <ActionButton
            variant="secondary"
            label={t('packages.closeEarly')}
            onPress={() => navigation.navigate('ClosePackage', params)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
