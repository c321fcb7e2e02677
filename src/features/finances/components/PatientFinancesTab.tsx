import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { QueryFallback } from '@/components/data/QueryContent';
import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { FieldRow } from '@/components/forms/FieldRow';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';
import { formatShortDate } from '@/utils/dateFormatting';
import { convertToCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { AdvanceChargeRows } from './AdvanceChargeRows';
import { AmountRow } from './AmountRow';
import { OwedEntries } from './OwedEntries';
import { PackageCard } from './PackageCard';
import { describeEntryCount } from '../entryTexts';
import { openPackagesQuery, owedEntriesQuery, patientPaymentsQuery } from '../queries';

export function PatientFinancesTab({ patient: { id: patientId } }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const owedQuery = useServerQuery(owedEntriesQuery, patientId);
  const packagesQuery = useServerQuery(openPackagesQuery);
  const paymentsQuery = usePaginatedQuery(patientPaymentsQuery, patientId);
  const packages = packagesQuery.data?.filter(({ patient }) => patient === patientId);
  const refetch = (): Promise<unknown> =>
    Promise.all([owedQuery.refetch(), packagesQuery.refetch(), paymentsQuery.refetch()]);

  return (
    <>
      {owedQuery.data ? (
        <QueryList
          query={{ ...paymentsQuery, refetch }}
          layout="grouped"
          header={
            <>
              <SyncBanner />
              <OwedEntries patientId={patientId} entries={owedQuery.data} />
              {packages?.map((sessionPackage) => (
                <PackageCard
                  key={sessionPackage.id}
                  sessionPackage={sessionPackage}
                  onPress={() => navigation.navigate('PackageDetail', { packageId: sessionPackage.id })}
                />
              ))}
              <AdvanceChargeRows patientId={patientId} />
              {paymentsQuery.data?.length !== 0 && <SectionLabel text={t('owed.payments')} />}
            </>
          }
          renderRow={(payment) => (
            <AmountRow
              leading={<IconAvatar icon="arrow-down" tone="success" />}
              title={describeEntryCount(payment)}
              subtitle={joinDetails(
                formatShortDate(payment.date, currentDate),
                t(`methods.${payment.method}`),
              )}
              cents={convertToCents(payment.amount)}
              note={{ text: t('statuses.received'), tone: 'success' }}
              chip={<PendingSyncChip rowId={payment.id} />}
              onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
            />
          )}
          emptyState={
            <Typography variant="secondary" isCentered>
              {t('owed.noPayments')}
            </Typography>
          }
        />
      ) : (
        <ScreenContent>
          <QueryFallback query={owedQuery} />
        </ScreenContent>
      )}
      <ScreenFooter>
        <FieldRow>
          <ActionButton
            variant="secondary"
            label={t('packages.new')}
            onPress={() => navigation.navigate('NewPackage', { patientId })}
          />
          <ActionButton
            variant="secondary"
            label={t('owed.newIncome')}
            onPress={() => navigation.navigate('NewEntry', { patientId })}
          />
        </FieldRow>
      </ScreenFooter>
    </>
  );
}
