import type { ReactElement, ReactNode } from 'react';

import { QueryList } from '@/components/data/QueryList';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { formatRelativeDate } from '@/utils/dateFormatting';

import { EntryRow } from './EntryRow';
import { groupEntriesByDay } from '../entryDays';
import type { Entry } from '../queries';

type EntryDayListProps = { query: QueryResult<Entry[]>; header: ReactNode; emptyState: ReactElement };

export function EntryDayList({ query, header, emptyState }: EntryDayListProps): ReactNode {
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;
  return (
    <QueryList
      query={{ ...query, data: query.data && groupEntriesByDay(query.data, timeZone) }}
      layout="cards"
      header={header}
      emptyState={emptyState}
      renderRow={(day) => (
        <RowGroup label={formatRelativeDate(day.id, currentDate)}>
          {day.groups.map((entries) => (
            <EntryRow key={entries[0].id} entries={entries} showsPatient />
          ))}
        </RowGroup>
      )}
    />
  );
}
