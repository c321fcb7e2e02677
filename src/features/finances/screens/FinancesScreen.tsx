import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup, SectionLabel } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutboxState } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { getMonth, type PlainMonth } from '@/utils/plainDates';

import { EntryDayList } from '../components/EntryDayList';
import { EntryFilterButton } from '../components/EntryFilterButton';
import { FinanceShortcuts } from '../components/FinanceShortcuts';
import { MonthButtons } from '../components/MonthButtons';
import { SummaryCards } from '../components/SummaryCards';
import { type EntryFilter, filterEntries } from '../entryFilters';
import { formatMonthTitle } from '../entryTexts';
import { monthEntriesQuery, summaryQuery } from '../queries';

export function FinancesScreen(): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  // The tab stays mounted for days, so it follows the current month until another is selected.
  const [selectedMonth, setSelectedMonth] = useState<PlainMonth>();
  const month = selectedMonth ?? getMonth(currentDate);
  const [filter, setFilter] = useState<EntryFilter>('all');
  const summary = useServerQuery(summaryQuery, month);
  const entries = useServerQuery(monthEntriesQuery, month);
  const hasEntries = Boolean(entries.data?.length);
  const isMonthEmpty = entries.data?.length === 0 && Number(summary.data?.projected_amount) === 0;
  const hasDelayedWrites = useOutboxState(
    (state) => state.pendingItems.length > 0 && (!state.isConnected || state.failureCount > 0),
  );
  const openEntryForm = (): void => navigation.navigate('NewEntry', { month });

  const header = (
    <>
      <QueryContent query={summary} skeletonRowCount={4}>
        {(data) => !isMonthEmpty && <SummaryCards summary={data} month={month} />}
      </QueryContent>
      {hasDelayedWrites && (
        <Typography variant="secondary" isCentered>
          {t('cards.awaitingSync')}
        </Typography>
      )}
      <Row wraps align="flex-start">
        <FinanceShortcuts month={month} />
        {hasEntries && <EntryFilterButton filter={filter} onChange={setFilter} />}
      </Row>
      {hasEntries && filter !== 'all' && (
        <Row wraps justify="space-between">
          <SectionLabel text={t(`filters.${filter}`)} />
          <Pill role="button" icon="close" label={t('filters.clear')} onPress={() => setFilter('all')} />
        </Row>
      )}
    </>
  );

  // Under the cards, the illustration would not fit above the tab bar.
  const emptyState = isMonthEmpty ? (
    <EmptyState icon="wallet" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <ActionButton label={t('list.addEntry')} onPress={openEntryForm} />
    </EmptyState>
  ) : (
    <RowGroup>
      <InfoRow
        icon={hasEntries ? 'funnel-outline' : 'wallet-outline'}
        title={t('entryCount', { count: 0 })}
        text={t(hasEntries ? 'list.noResultsMessage' : 'list.emptyMessage')}
      />
    </RowGroup>
  );

  return (
    <Screen>
      <ScreenHeader title={formatMonthTitle(month)}>
        <MonthButtons month={month} onChange={setSelectedMonth} />
      </ScreenHeader>
      <EntryDayList
        query={{
          data: entries.data && filterEntries(entries.data, filter),
          error: entries.error,
          refetch: () => Promise.all([summary.refetch(), entries.refetch()]),
        }}
        header={
          <>
            <SyncBanner />
            {entries.data && header}
          </>
        }
        emptyState={emptyState}
      />
      {!isMonthEmpty && <FloatingButton label={t('list.newEntry')} onPress={openEntryForm} />}
    </Screen>
  );
}
