import { useMemo } from 'react';

import { type Session, sessionMonthQuery } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';
import { addDays, getMonth, getWeekDates, type PlainDate } from '@/utils/plainDates';

export type AgendaDay = { date: PlainDate; sessions: Session[] };

/** Returns the seven days from `weekStart`, each with its sessions in start order. A week can span two months. */
export function useWeekSessions(weekStart: PlainDate): QueryResult<AgendaDay[]> {
  const { toInstant } = useAccountCalendar();
  const [firstMonth, lastMonth] = [getMonth(weekStart), getMonth(addDays(weekStart, 6))];
  const firstQuery = useServerQuery(sessionMonthQuery, firstMonth);
  const lastQuery = useServerQuery(sessionMonthQuery, lastMonth);
  const spansTwoMonths = firstMonth !== lastMonth;

  const days = useMemo(() => {
    if (!firstQuery.data || !lastQuery.data) {
      return undefined;
    }
    const sessions = spansTwoMonths ? [...firstQuery.data, ...lastQuery.data] : firstQuery.data;
    const getMidnight = (date: PlainDate): number => Date.parse(toInstant({ date, time: '00:00' }));
    return getWeekDates(weekStart).map((date) => {
      const [dayStart, dayEnd] = [getMidnight(date), getMidnight(addDays(date, 1))];
      return {
        date,
        sessions: sessions
          .filter(({ start }) => Date.parse(start) >= dayStart && Date.parse(start) < dayEnd)
          .sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
      };
    });
  }, [firstQuery.data, lastQuery.data, spansTwoMonths, toInstant, weekStart]);

  return {
    data: days,
    error: firstQuery.error ?? lastQuery.error,
    refetch: () => Promise.all([firstQuery.refetch(), spansTwoMonths && lastQuery.refetch()]),
  };
}
