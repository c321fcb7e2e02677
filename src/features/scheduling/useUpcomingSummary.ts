import type { Schemas } from '@/api/client';
import { useServerQuery } from '@/sync/useServerQuery';

import { upcomingSummariesQuery } from './queries';

/** Returns undefined for a patient with no future session. */
export function useUpcomingSummary(patientId: string): Schemas['UpcomingSummary'] | undefined {
  return useServerQuery(upcomingSummariesQuery).data?.find(({ patient }) => patient === patientId);
}
