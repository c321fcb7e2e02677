import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { OptimisticUpdate, Page } from './definitions';

/** Puts the updated rows on the first page. The cursors stay valid, and the refetch that follows re-pages. */
function updatePages(data: InfiniteData<Page<unknown>>, updateRows: (rows: unknown[]) => unknown): unknown {
  const rows = updateRows(data.pages.flatMap((page) => page.results));
  return { ...data, pages: data.pages.map((page, index) => ({ ...page, results: index === 0 ? rows : [] })) };
}

/** Writes an accepted update into the cache, so that it stays visible between leaving the outbox and the refetch. */
export function commitOptimisticUpdate(queryClient: QueryClient, update: OptimisticUpdate): void {
  const filters = { queryKey: [update.query.resource, update.query.name] };
  // A response that is in flight may predate the write.
  void queryClient.cancelQueries(filters);
  for (const [queryKey, data] of queryClient.getQueriesData(filters)) {
    const applyUpdate = (value: unknown): unknown => update.apply(value, queryKey[2]);
    if (data !== undefined) {
      const pages = data as InfiniteData<Page<unknown>>;
      queryClient.setQueryData(
        queryKey,
        update.isPaginated ? updatePages(pages, applyUpdate) : applyUpdate(data),
      );
    }
  }
}
