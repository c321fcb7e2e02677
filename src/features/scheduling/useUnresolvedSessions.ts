import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { type Session, unresolvedSessionsQuery } from './queries';
import { isSessionOpen } from './sessionStatus';

/** A session that was just marked stays in the query's data, so that an offline undo lists it again. */
export function useUnresolvedSessions(): QueryResult<Session[]> & { totalCount: number } {
  const query = useServerQuery(unresolvedSessionsQuery);
  const { sessions = [], total_count: serverCount = 0 } = query.data ?? {};
  const openSessions = sessions.filter(isSessionOpen);
  return {
    ...query,
    data: query.data && openSessions,
    totalCount: serverCount - sessions.length + openSessions.length,
  };
}
