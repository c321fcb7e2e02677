import { useSyncClient } from '@/sync/SyncClient';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { type Session, sessionByIdQuery, sessionMonthQuery } from './queries';

/** Starts from the cached agenda and the outbox, so it works offline. */
export function useSession(sessionId: string): QueryResult<Session> {
  const { queryClient } = useSyncClient();
  const query = useServerQuery(sessionByIdQuery, sessionId, {
    getInitialData: () =>
      queryClient
        .getQueriesData<Session[]>({ queryKey: [sessionMonthQuery.resource, sessionMonthQuery.name] })
        .flatMap(([, sessions = []]) => sessions.filter(({ id }) => id === sessionId)),
  });
  return { ...query, data: query.data?.[0] };
}
