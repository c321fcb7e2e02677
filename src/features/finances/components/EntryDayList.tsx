import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { formatRelativeDate } from '@/utils/dateFormatting';

import { EntryRow } from './EntryRow';
import { groupEntriesByDay } from '../entryDays';
import type { Entry } from '../queries';

// More upcoming entries than this are collapsed, so that they do not push today's out of view.
const MAX_VISIBLE_UPCOMING_COUNT = 1;

type EntryDayListProps = { query: QueryResult<Entry[]>; header: ReactNode; emptyState: ReactElement };

export function EntryDayList({ query, header, emptyState }: EntryDayListProps): ReactNode {
  const { t } = useTranslation('finances');
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;
  const [isExpanded, setIsExpanded] = useState(false);
  const days = groupEntriesByDay(query.data ?? [], timeZone);
  const elapsedDays = days.filter(({ id }) => id <= currentDate);
  const upcomingCount = days.filter(({ id }) => id > currentDate).flatMap(({ groups }) => groups).length;
  const isCollapsed = !isExpanded && elapsedDays.length > 0 && upcomingCount > MAX_VISIBLE_UPCOMING_COUNT;
  return (
    <QueryList
      query={{ ...query, data: query.data && (isCollapsed ? elapsedDays : days) }}
      layout="cards"
      header={
        <>
          {header}
          {isCollapsed && (
            <Banner
              tone="info"
              icon="time-outline"
              message={t('list.showUpcoming', { count: upcomingCount })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      }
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
