import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/sync/definitions';
import { useSyncClient } from '@/sync/SyncClient';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import type { RowByIdQuery } from './queries';

/** Starts from the loaded lists of the row's resource and from the outbox, so it waits for no request. */
export function useRowById<Row extends { id: string }>(
  query: RowByIdQuery<Row>,
  rowId: string,
): QueryResult<Row> {
  const { queryClient } = useSyncClient();
  const result = useServerQuery(query, rowId, {
    getInitialData: () =>
      queryClient
        .getQueriesData<Row[] | InfiniteData<Page<Row>>>({ queryKey: [query.resource], type: 'active' })
        .flatMap(([, data = []]) => (Array.isArray(data) ? data : data.pages.flatMap((page) => page.results)))
        .filter(({ id }) => id === rowId),
  });
  return { ...result, data: result.data?.[0] };
}
