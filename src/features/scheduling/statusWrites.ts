import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import type { WriteDefinition } from '@/sync/definitions';

import type { Session } from './queries';
import { SESSION_RESOURCES } from './resources';
import { describeSessionFields } from './sessionDescriptions';
import { isSessionOpen } from './sessionStatus';
import { isLaterInSeries, updateCachedSessions, updateCachedStatuses } from './sessionUpdates';

export type ManualStatus = Schemas['StatusChangeRequest']['status'];

export const changeStatusWrite: WriteDefinition<{
  session: Session;
  status: ManualStatus;
  includesFollowing?: boolean;
}> = {
  kind: 'session.changeStatus',
  resources: SESSION_RESOURCES,
  send: (api, { session, status, includesFollowing }) =>
    api.POST('/sessions/{id}/status', {
      params: { path: { id: session.id } },
      body: { status, includes_following: includesFollowing },
    }),
  getRowIds: ({ session }) => [session.id],
  getOptimisticUpdates: ({ session, status, includesFollowing = false }) =>
    updateCachedStatuses(
      status,
      (candidate) =>
        candidate.id === session.id || (includesFollowing && isLaterInSeries(candidate, session)),
    ),
  describeInput: ({ session, status }, { getPatientName, timeZone }) => ({
    title: i18next.t('scheduling:writes.changeStatus', {
      name: getPatientName(session.patient),
      status: i18next.t(`scheduling:statuses.${status}`),
    }),
    details: describeSessionFields({ start: session.start }, timeZone),
  }),
};

export const cancelSessionsWrite: WriteDefinition<{ sessionIds: string[] }> = {
  kind: 'sessions.cancel',
  resources: SESSION_RESOURCES,
  send: (api, { sessionIds }) => api.POST('/sessions/cancel', { body: { session_ids: sessionIds } }),
  getRowIds: ({ sessionIds }) => sessionIds,
  getOptimisticUpdates: ({ sessionIds }) =>
    updateCachedStatuses('cancelled', ({ id }) => sessionIds.includes(id)),
  describeInput: ({ sessionIds }) => ({
    title: i18next.t('scheduling:writes.cancelSessions', { count: sessionIds.length }),
    details: [],
  }),
};

/** Undoes done, missed or cancelled. */
export const reopenSessionsWrite: WriteDefinition<{ sessionIds: string[] }> = {
  kind: 'sessions.reopen',
  resources: SESSION_RESOURCES,
  send: (api, { sessionIds }) => api.POST('/sessions/reopen', { body: { session_ids: sessionIds } }),
  getRowIds: ({ sessionIds }) => sessionIds,
  getOptimisticUpdates: ({ sessionIds }) =>
    updateCachedSessions((session) =>
      sessionIds.includes(session.id) && !isSessionOpen(session)
        ? { ...session, status: session.previous_status }
        : session,
    ),
  describeInput: ({ sessionIds }) => ({
    title: i18next.t('scheduling:writes.reopenSessions', { count: sessionIds.length }),
    details: [],
  }),
};
