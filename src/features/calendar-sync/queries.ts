import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export type CalendarStatus = Schemas['CalendarStatus'];

export const calendarStatusQuery: QueryDefinition<CalendarStatus> = {
  resource: 'calendar',
  name: 'status',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/calendar')),
};

/** Whether the connection ended in Google, and not by the user's choice in the app. */
export function isConnectionLost(
  status: CalendarStatus['status'] | undefined,
): status is 'revoked' | 'calendar_deleted' {
  return status === 'revoked' || status === 'calendar_deleted';
}
