import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import type { WriteDefinition } from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';

type TimeOff = Schemas['TimeOffRequest'];

function formatPeriod({ start_date, end_date }: TimeOff): string {
  return `${formatDate(start_date, 'dayMonth')} – ${formatDate(end_date, 'dayMonth')}`;
}

/** Applies to later series renewals. `cancelSessionsWrite` cancels the existing sessions. */
export const createTimeOffWrite: WriteDefinition<TimeOff> = {
  kind: 'timeOff.create',
  resources: [],
  send: (api, body) => api.POST('/time-off', { body }),
  getRowIds: () => [],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: () => [],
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
  getOptimisticUpdates: () => [],
  describeInput: (timeOff) => ({
    title: i18next.t('scheduling:writes.deleteTimeOff', { period: formatPeriod(timeOff) }),
    details: [],
  }),
};
