import { type Session, sessionMonthQuery } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';
import { getMonth } from '@/utils/plainDates';

import type { Timeline } from './timeline';

/** The sessions that a recording can run into. They come from the cached agenda, so it works offline. */
export function useNeighboringSessions([{ time }]: Timeline): QueryResult<Session[]> {
  const { toLocal } = useAccountCalendar();
  return useServerQuery(sessionMonthQuery, getMonth(toLocal(time).date));
}
