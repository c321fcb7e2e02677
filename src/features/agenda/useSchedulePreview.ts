import { readBody, type Schemas } from '@/api/client';
import type { paths } from '@/api/schema';
import { useCurrentLanguage } from '@/i18n';
import type { QueryDefinition } from '@/sync/definitions';
import { useAccountCalendar } from '@/sync/useAccount';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import {
  convertToRecurrence,
  convertToSessionFields,
  isDurationValid,
  type SessionFormValues,
} from './sessionFormValues';

export type SchedulePreview = Schemas['SchedulePreview'];

const schedulePreviewQuery: QueryDefinition<
  SchedulePreview,
  paths['/schedule-preview']['get']['parameters']['query']
> = {
  resource: 'sessions',
  name: 'preview',
  fetchData: (api, query) => readBody(api.GET('/schedule-preview', { params: { query } })),
};

/** Asks the server for the last date, overlaps and holidays of what the form would book. */
export function useSchedulePreview(
  values: SessionFormValues,
  editedSessionId?: string,
): QueryResult<SchedulePreview> {
  const language = useCurrentLanguage();
  const { start, duration_minutes } = convertToSessionFields(values, useAccountCalendar());
  return useServerQuery(
    schedulePreviewQuery,
    { start, duration_minutes, language, edited_session_id: editedSessionId, ...convertToRecurrence(values) },
    { isEnabled: isDurationValid(values.duration_minutes), keepsPreviousData: true },
  );
}
