import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';
import { convertToCents, formatAmount } from '@/utils/money';

import { AmountRow } from '../components/AmountRow';
import { EntryRow } from '../components/EntryRow';
import { FigureCard } from '../components/FigureCard';
import { ReceivableNotes } from '../components/FigureNotes';
import { describeEntryCount } from '../entryTexts';
import { patientBalancesQuery, receivableEntriesQuery, summaryQuery } from '../queries';

const GROUPINGS = ['byPatient', 'byDueDate'] as const;

type ListProps = { header: ReactNode; emptyState: ReactElement };

function PatientBalanceList({
  onShowEntries,
  ...listProps
}: ListProps & { onShowEntries: () => void }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const patientsById = usePatientsById();
  const query = useServerQuery(patientBalancesQuery);
  return (
    <QueryList
      {...listProps}
      query={{
        ...query,
        data: query.data?.map((balance) => ({ ...balance, id: balance.patient ?? 'none' })),
      }}
      layout="grouped"
      renderRow={(balance) => {
        const patient = patientsById.get(balance.id);
        const overdueText = t('cards.overdue', { amount: formatAmount(balance.overdue_amount) });
        return (
          <AmountRow
            leading={
              patient ? <Avatar name={patient.name} size={36} /> : <IconAvatar icon="wallet-outline" />
            }
            title={patient?.name ?? t('receivable.noPatient')}
            subtitle={describeEntryCount(balance)}
            cents={convertToCents(balance.owed_amount)}
            note={
              convertToCents(balance.overdue_amount) > 0 ? { text: overdueText, tone: 'danger' } : undefined
            }
            onPress={
              patient
                ? () => navigation.navigate('PatientRecord', { patientId: patient.id, tab: 'finances' })
                : onShowEntries
            }
          />
        );
      }}
    />
  );
}

function ReceivableEntryList(listProps: ListProps): ReactNode {
  const query = usePaginatedQuery(receivableEntriesQuery);
  return (
    <QueryList
      {...listProps}
      query={query}
      layout="grouped"
      renderRow={(entry) => <EntryRow entries={[entry]} showsPatient showsDate={entry.session === null} />}
    />
  );
}

export function ReceivableScreen({ route }: ScreenProps<'Receivable'>): ReactNode {
  const { t } = useTranslation('finances');
  const { month } = route.params;
  const summary = useServerQuery(summaryQuery, month).data;
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byPatient');
  const header = (
    <>
      {summary && (
        <FigureCard label={t('receivable.allPending')} cents={convertToCents(summary.receivable_amount)}>
          <ReceivableNotes summary={summary} />
        </FigureCard>
      )}
      <SegmentedControl
        label={t('receivable.grouping')}
        options={GROUPINGS.map((value) => ({ value, label: t(`receivable.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
    </>
  );
  const emptyState = (
    <EmptyState icon="checkmark" title={t('receivable.emptyTitle')} message={t('receivable.emptyMessage')} />
  );
  return (
    <Screen>
      <ScreenHeader title={t('cards.receivable')} exit="back" />
      {grouping === 'byPatient' ? (
        <PatientBalanceList
          header={header}
          emptyState={emptyState}
          onShowEntries={() => setGrouping('byDueDate')}
        />
      ) : (
        <ReceivableEntryList header={header} emptyState={emptyState} />
      )}
    </Screen>
  );
}
