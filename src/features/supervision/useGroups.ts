import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { groupsQuery, type SupervisionGroup } from './queries';

/** Sorts by name, which the server cannot do with encrypted names. */
export function useGroups(): QueryResult<SupervisionGroup[]> {
  const query = useServerQuery(groupsQuery);
  const groups = query.data && [...query.data].sort((first, second) => first.name.localeCompare(second.name));
  return { ...query, data: groups };
}
