import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Page, QueryName, RowByIdQueryDefinition } from './definitions';
import { useSyncClient } from './SyncClient';
import { type QueryResult, useServerQuery } from './useServerQuery';

/** Returns the cached rows of `listQueries`, from the most recently updated list. */
export function listCachedRows<Row>(queryClient: QueryClient, listQueries: QueryName[]): Row[] {
  return listQueries
    .flatMap(({ resource, name }) => queryClient.getQueryCache().findAll({ queryKey: [resource, name] }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ state }) => (state.data ?? []) as Row[] | InfiniteData<Page<Row>>)
    .flatMap((data) => (Array.isArray(data) ? data : data.pages.flatMap((page) => page.results)));
}

/** Starts from the cached lists and the outbox, so a listed or unsent row opens at once, also offline. */
export function useRowById<Row extends { id: string }>(
  query: RowByIdQueryDefinition<Row>,
  rowId: string,
): QueryResult<Row> {
  const { queryClient } = useSyncClient();
  const result = useServerQuery(query, rowId, {
    getInitialData: () =>
      listCachedRows<Row>(queryClient, query.listQueries)
        .filter(({ id }) => id === rowId)
        .slice(0, 1),
  });
  return { ...result, data: result.data?.[0] };
}
