import type { Schemas } from '@/api/client';
import { type OptimisticUpdate, updateQuery, type WriteContext } from '@/sync/definitions';
import { convertToLocal } from '@/utils/instants';
import { getMonth } from '@/utils/plainDates';
import { appendRow } from '@/utils/rows';

import {
  type Session,
  sessionByIdQuery,
  sessionMonthQuery,
  sessionRangeQuery,
  unresolvedSessionsQuery,
  upcomingSummariesQuery,
} from './queries';
import { isSessionOpen } from './sessionStatus';

export function isLaterInSeries(candidate: Session, session: Session): boolean {
  return (
    candidate.series === session.series && Number(candidate.series_position) > Number(session.series_position)
  );
}

/** Applies `updateSession` to each session of each query. */
export function updateCachedSessions(updateSession: (session: Session) => Session): OptimisticUpdate[] {
  const updateList = (sessions: Session[]): Session[] => sessions.map(updateSession);
  return [
    updateQuery(sessionMonthQuery, updateList),
    updateQuery(sessionRangeQuery, updateList),
    updateQuery(sessionByIdQuery, updateList),
    updateQuery(unresolvedSessionsQuery, (data) => ({ ...data, sessions: updateList(data.sessions) })),
  ];
}

/** Sets `status` on the open sessions that `isAffected` selects. */
export function updateCachedStatuses(
  status: Session['status'],
  isAffected: (session: Session) => boolean,
): OptimisticUpdate[] {
  return updateCachedSessions((session) =>
    isAffected(session) && isSessionOpen(session)
      ? { ...session, status, previous_status: session.status }
      : session,
  );
}

/** Puts `session` in the month of its start, and takes it out of any other month. */
export function insertCachedSession(session: Session, { timeZone }: WriteContext): OptimisticUpdate[] {
  const sessionMonth = getMonth(convertToLocal(session.start, timeZone).date);
  return [
    updateQuery(sessionMonthQuery, (sessions, month) =>
      month === sessionMonth ? appendRow(sessions, session) : sessions.filter(({ id }) => id !== session.id),
    ),
    updateQuery(sessionByIdQuery, (sessions, id) =>
      id === session.id ? appendRow(sessions, session) : sessions,
    ),
  ];
}

/** Makes `session` the next one of a patient who had no future session. */
export function insertUpcomingSummary(session: Session): OptimisticUpdate {
  return updateQuery(upcomingSummariesQuery, (summaries) =>
    Date.parse(session.start) < Date.now() || summaries.some(({ patient }) => patient === session.patient)
      ? summaries
      : [
          ...summaries,
          {
            patient: session.patient,
            next_start: session.start,
            session_count: session.series_session_count ?? 1,
          },
        ],
  );
}

export function buildPendingSession(request: Schemas['SessionRequest']): Session {
  return {
    ...request,
    status: 'scheduled',
    previous_status: 'scheduled',
    series: null,
    series_position: null,
    series_session_count: null,
    reminder_state: null,
    reminder_sent_at: null,
  };
}
