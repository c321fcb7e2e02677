import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { formatRelativeDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { EntryRow } from './EntryRow';
import { groupEntriesByDay } from '../entryDays';
import type { Entry } from '../queries';

type EntryDayListProps = { query: QueryResult<Entry[]>; header: ReactNode; emptyState: ReactElement };

export function EntryDayList({ query, header, emptyState }: EntryDayListProps): ReactNode {
  const { t } = useTranslation('finances');
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;
  return (
    <QueryList
      query={{ ...query, data: query.data && groupEntriesByDay(query.data, currentDate, timeZone) }}
      layout="cards"
      header={header}
      emptyState={emptyState}
      renderRow={({ id: date, groups }) => (
        <RowGroup
          label={joinDetails(date > currentDate && t('list.upcoming'), formatRelativeDate(date, currentDate))}
        >
          {groups.map((entries) => (
            <EntryRow key={entries[0].id} entries={entries} showsPatient />
          ))}
        </RowGroup>
      )}
    />
  );
}
