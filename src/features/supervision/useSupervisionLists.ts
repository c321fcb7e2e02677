import type { QueryName } from '@/sync/definitions';
import {
  type PaginatedQueryResult,
  type QueryResult,
  usePaginatedQuery,
  usePendingUpdates,
  useServerQuery,
} from '@/sync/useServerQuery';

import {
  casesQuery,
  groupsQuery,
  type Meeting,
  meetingsQuery,
  type Opinion,
  opinionsQuery,
  type SupervisionCase,
  type SupervisionGroup,
  upcomingMeetingsQuery,
} from './queries';

const NO_ROWS: never[] = [];

/** Supervision text is not stored for use offline, so a list that failed to load shows its unsent rows. */
function useUnsentRowsFallback<Result extends QueryResult<unknown[]>>(
  query: QueryName,
  params: unknown,
  result: Result,
): Result {
  const unsentRows = usePendingUpdates<unknown[]>(query, params, NO_ROWS);
  const hasFailedToLoad = result.data === undefined && result.error !== null;
  return hasFailedToLoad && unsentRows.length > 0 ? { ...result, data: unsentRows } : result;
}

export function useCases(): PaginatedQueryResult<SupervisionCase> {
  return useUnsentRowsFallback(casesQuery, undefined, usePaginatedQuery(casesQuery));
}

export function useOpinions(filters: { case?: string }): PaginatedQueryResult<Opinion> {
  return useUnsentRowsFallback(opinionsQuery, filters, usePaginatedQuery(opinionsQuery, filters));
}

export function useMeetings(filters: { group?: string }): PaginatedQueryResult<Meeting> {
  return useUnsentRowsFallback(meetingsQuery, filters, usePaginatedQuery(meetingsQuery, filters));
}

export function useUpcomingMeetings(): QueryResult<Meeting[]> {
  return useUnsentRowsFallback(upcomingMeetingsQuery, undefined, useServerQuery(upcomingMeetingsQuery));
}

/** Sorts by name, which the server cannot do with encrypted names. */
export function useGroups(): QueryResult<SupervisionGroup[]> {
  const query = useUnsentRowsFallback(groupsQuery, undefined, useServerQuery(groupsQuery));
  const groups = query.data && [...query.data].sort((first, second) => first.name.localeCompare(second.name));
  return { ...query, data: groups };
}
