import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { appendRow, removeRow } from '@/utils/rows';

import { timeOffQuery } from './queries';

type TimeOff = Schemas['TimeOffRequest'];

export function formatPeriod({ start_date, end_date }: TimeOff): string {
  return `${formatDate(start_date, 'dayMonth')} – ${formatDate(end_date, 'dayMonth')}`;
}

/** Applies to later series renewals. `cancelSessionsWrite` cancels the existing sessions. */
export const createTimeOffWrite: WriteDefinition<TimeOff> = {
  kind: 'timeOff.create',
  resources: [],
  send: (api, body) => api.POST('/time-off', { body }),
  getRowIds: () => [],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (timeOff) => [updateQuery(timeOffQuery, (periods) => appendRow(periods, timeOff))],
  describeInput: (timeOff) => ({
    title: i18next.t('scheduling:writes.createTimeOff', { period: formatPeriod(timeOff) }),
    details: [],
  }),
};

export const deleteTimeOffWrite: WriteDefinition<TimeOff> = {
  kind: 'timeOff.delete',
  resources: [],
  send: (api, { id }) => api.DELETE('/time-off/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => [updateQuery(timeOffQuery, (periods) => removeRow(periods, id))],
  describeInput: (timeOff) => ({
    title: i18next.t('scheduling:writes.deleteTimeOff', { period: formatPeriod(timeOff) }),
    details: [],
  }),
};
