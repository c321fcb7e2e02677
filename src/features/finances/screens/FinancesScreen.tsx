import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutboxState } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { getMonth } from '@/utils/plainDates';

import { EntryDayList } from '../components/EntryDayList';
import { EntryFilters } from '../components/EntryFilters';
import { MonthHeader } from '../components/MonthHeader';
import { SummaryCards } from '../components/SummaryCards';
import { filterEntries, NO_FILTER } from '../entryDays';
import { monthEntriesQuery, summaryQuery } from '../queries';

export function FinancesScreen(): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const [month, setMonth] = useState(getMonth(currentDate));
  const [filter, setFilter] = useState(NO_FILTER);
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
        <CircleButton
          showsLabel
          icon="albums-outline"
          label={t('shortcuts.packages')}
          onPress={() => navigation.navigate('Packages')}
        />
        <CircleButton
          showsLabel
          icon="receipt-outline"
          label={t('shortcuts.invoices')}
          onPress={() => navigation.navigate('Invoices')}
        />
        <CircleButton
          showsLabel
          icon="document-text-outline"
          label={t('shortcuts.reports')}
          onPress={() => navigation.navigate('FinanceReports', { month })}
        />
      </Row>
      {hasEntries && <EntryFilters filter={filter} onChange={setFilter} />}
    </>
  );

  const emptyState = hasEntries ? (
    <EmptyState icon="funnel" title={t('list.noResultsTitle')} message={t('list.noResultsMessage')}>
      <ActionButton variant="secondary" label={t('list.clearFilters')} onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState icon="wallet" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <ActionButton label={t('list.addEntry')} onPress={openEntryForm} />
    </EmptyState>
  );

  return (
    <Screen>
      <MonthHeader month={month} onChange={setMonth} />
      <EntryDayList
        query={{
          data: entries.data && filterEntries(entries.data, filter, currentDate),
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
