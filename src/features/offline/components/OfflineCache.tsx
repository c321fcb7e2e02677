import type { ReactNode } from 'react';

import { patientsQuery } from '@/features/patients/queries';
import { sessionMonthQuery, upcomingSummariesQuery } from '@/features/scheduling/queries';
import { useHolidays } from '@/features/scheduling/useHolidays';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { addMonths, getMonth, getMonthRange, type PlainMonth } from '@/utils/plainDates';

const CACHED_MONTH_OFFSETS = [-1, 0, 1, 2, 3];

function CachedMonth({ month }: { month: PlainMonth }): ReactNode {
  useServerQuery(sessionMonthQuery, month);
  useHolidays(getMonthRange(month).startDate);
  return null;
}

/** Observes the queries that must be readable offline, which keeps their stored copies current. */
export function OfflineCache(): ReactNode {
  const currentMonth = getMonth(useAccountCalendar().currentDate);
  useServerQuery(patientsQuery);
  useServerQuery(upcomingSummariesQuery);
  return CACHED_MONTH_OFFSETS.map((offset) => (
    <CachedMonth key={offset} month={addMonths(currentMonth, offset)} />
  ));
}
