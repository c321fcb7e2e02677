import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { convertToInstant, convertToLocal } from '@/utils/instants';

import { seriesQuery, type Session } from './queries';
import { SESSION_RESOURCES } from './resources';
import { describeSessionFields } from './sessionDescriptions';
import { isSessionOpen } from './sessionStatus';
import {
  buildPendingSession,
  insertCachedSession,
  insertUpcomingSummary,
  isLaterInSeries,
  updateCachedSessions,
} from './sessionUpdates';

export const createSessionWrite: WriteDefinition<Schemas['SessionRequest']> = {
  kind: 'session.create',
  resources: SESSION_RESOURCES,
  send: (api, body) => api.POST('/sessions', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates(request, context) {
    const session = buildPendingSession(request);
    return [...insertCachedSession(session, context), insertUpcomingSummary(session)];
  },
  describeInput: (request, { getPatientName, timeZone }) => ({
    title: i18next.t('scheduling:writes.createSession', { name: getPatientName(request.patient) }),
    details: describeSessionFields(request, timeZone),
  }),
  getEditRoute: (_, refusedItemId) => ({ name: 'NewSession', params: { refusedItemId } }),
};

/** The server expands a series, so a pending one shows as its first session, which has the series' id. */
export const createSeriesWrite: WriteDefinition<{ series: Schemas['SeriesRequest']; sessionCount: number }> =
  {
    kind: 'series.create',
    resources: SESSION_RESOURCES,
    send: (api, { series }) => api.POST('/series', { body: series }),
    getRowIds: ({ series }) => [series.id],
    getCreatedId: ({ series }) => series.id,
    getOptimisticUpdates({ series, sessionCount }, context) {
      const session = {
        ...buildPendingSession(series),
        series: series.id,
        series_position: 1,
        series_session_count: sessionCount,
      };
      return [...insertCachedSession(session, context), insertUpcomingSummary(session)];
    },
    describeInput: ({ series, sessionCount }, { getPatientName, timeZone }) => ({
      title: i18next.t('scheduling:writes.createSeries', {
        name: getPatientName(series.patient),
        count: sessionCount,
      }),
      details: [
        ...describeSessionFields(series, timeZone),
        { label: i18next.t('scheduling:fields.rule'), value: i18next.t(`scheduling:rules.${series.rule}`) },
      ],
    }),
    getEditRoute: (_, refusedItemId) => ({ name: 'NewSession', params: { refusedItemId } }),
  };

type SessionChanges = Schemas['PatchedSessionEditRequest'];
type SessionEdit = { session: Session; changes: SessionChanges };

function applyChanges(session: Session, { start, ...terms }: SessionChanges): Session {
  return { ...session, ...terms, ...(start && { start, status: 'scheduled', reminder_state: null }) };
}

/** Returns undefined unless the edit changes only the time of day: the server computes new dates by the rule. */
function getFollowingStart(
  followingSession: Session,
  { session, changes }: SessionEdit,
  timeZone: string,
): string | undefined {
  const newStart = changes.start && convertToLocal(changes.start, timeZone);
  if (!newStart || newStart.date !== convertToLocal(session.start, timeZone).date) {
    return undefined;
  }
  const { date } = convertToLocal(followingSession.start, timeZone);
  return convertToInstant({ date, time: newStart.time }, timeZone);
}

export const editSessionWrite: WriteDefinition<SessionEdit> = {
  kind: 'session.edit',
  resources: SESSION_RESOURCES,
  send: (api, { session, changes }) =>
    api.PATCH('/sessions/{id}', { params: { path: { id: session.id } }, body: changes }),
  getRowIds: ({ session }) => [session.id],
  getOptimisticUpdates(edit, context) {
    const { session, changes } = edit;
    return [
      ...insertCachedSession(applyChanges(session, changes), context),
      ...updateCachedSessions((candidate) => {
        if (changes.includes_following && isSessionOpen(candidate) && isLaterInSeries(candidate, session)) {
          const start = getFollowingStart(candidate, edit, context.timeZone);
          return applyChanges(candidate, { ...changes, start });
        }
        return candidate.id === session.id ? applyChanges(candidate, changes) : candidate;
      }),
    ];
  },
  describeInput: ({ session, changes }, { getPatientName, timeZone }) => ({
    title: i18next.t('scheduling:writes.editSession', { name: getPatientName(session.patient) }),
    details: describeSessionFields({ start: session.start, ...changes }, timeZone),
  }),
  getEditRoute: ({ session }, refusedItemId) => ({
    name: 'EditSession',
    params: { sessionId: session.id, refusedItemId },
  }),
};

export const setRenewalWrite: WriteDefinition<{
  seriesId: string;
  patientId: string;
  renewsAutomatically: boolean;
}> = {
  kind: 'series.setRenewal',
  resources: SESSION_RESOURCES,
  send: (api, { seriesId, renewsAutomatically }) =>
    api.POST('/series/{id}/renewal', {
      params: { path: { id: seriesId } },
      body: { renews_automatically: renewsAutomatically },
    }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ seriesId, renewsAutomatically }) => [
    updateQuery(seriesQuery, (series) =>
      series.id === seriesId ? { ...series, renews_automatically: renewsAutomatically } : series,
    ),
  ],
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('scheduling:writes.setRenewal', { name: getPatientName(patientId) }),
    details: [],
  }),
};
