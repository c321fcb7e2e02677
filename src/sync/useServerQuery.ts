import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  buildQueryKey,
  type PaginatedQueryDefinition,
  type QueryDefinition,
  type QueryName,
  type ServerQueryKey,
} from './definitions';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';
import { useSyncClient } from './SyncClient';
import { useOutboxState } from './useOutbox';

const NO_ROWS: never[] = [];

export type QueryResult<Data> = {
  /** The server's data with the pending writes applied. It is undefined until the first load. */
  data: Data | undefined;
  /** True when the first load of a list failed, and `data` holds only the rows in the outbox. */
  hasOnlyUnsentRows?: boolean;
  /** The failure of the latest request. `data` keeps its previous value. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export type PaginatedQueryResult<Row> = QueryResult<Row[]> & {
  hasNextPage: boolean;
  fetchNextPage: () => void;
};

type QueryOptions = {
  isEnabled?: boolean;
  /** Keeps the data of the previous `params` while the new ones load. */
  keepsPreviousData?: boolean;
};

type SingleQueryOptions<Data> = QueryOptions & {
  /** Supplies data from other cached queries. It is called on each mount, and a request still follows. */
  getInitialData?: () => Data;
};

/** Applies the outbox's pending writes to `data`. With an empty `data`, it returns what exists only on the device. */
function usePendingUpdates<Data>(query: QueryName, params: unknown, data: Data): Data {
  const client = useSyncClient();
  const pendingItems = useOutboxState((state) => state.pendingItems);
  // Callers pass a new `params` object on each render; its hash is stable.
  const queryHash = hashKey(buildQueryKey(query, params));
  return useMemo(() => {
    const [, , stableParams] = JSON.parse(queryHash) as ServerQueryKey;
    const updates =
      data === undefined ? [] : pendingItems.flatMap((item) => client.getOptimisticUpdates(item));
    return updates
      .filter((update) => update.query === query)
      .reduce((result, update) => update.apply(result, stableParams) as Data, data);
  }, [client, data, pendingItems, query, queryHash]);
}

function useMergedData<Data>(
  query: QueryName,
  params: unknown,
  serverData: Data | undefined,
  isFailedList: boolean,
): Pick<QueryResult<Data>, 'data' | 'hasOnlyUnsentRows'> {
  const startsEmpty = isFailedList && serverData === undefined;
  const data = usePendingUpdates(query, params, startsEmpty ? (NO_ROWS as Data) : serverData);
  const hasOnlyUnsentRows = startsEmpty && (data as unknown[]).length > 0;
  return { data: startsEmpty && !hasOnlyUnsentRows ? undefined : data, hasOnlyUnsentRows };
}

export function useServerQuery<Data, Params = undefined>(
  query: QueryDefinition<Data, Params>,
  ...[params, options]: Params extends undefined
    ? [undefined?, SingleQueryOptions<Data>?]
    : [NoInfer<Params>, SingleQueryOptions<Data>?]
): QueryResult<Data> {
  const { api } = useSyncClient();
  const { data, error, refetch } = useQuery({
    ...(query.isPersisted && PERSISTED_QUERY_OPTIONS),
    ...(options?.getInitialData && {
      initialData: options.getInitialData,
      initialDataUpdatedAt: 0,
      gcTime: 0,
    }),
    queryKey: buildQueryKey(query, params),
    queryFn: () => query.fetchData(api, params as Params),
    meta: { isPersisted: query.isPersisted, sourceResources: query.sourceResources },
    enabled: options?.isEnabled,
    placeholderData: options?.keepsPreviousData ? keepPreviousData : undefined,
  });
  const isFailedList = query.listsUnsentRows === true && error !== null;
  return { ...useMergedData(query, params, data, isFailedList), error, refetch };
}

export function usePaginatedQuery<Row, Params = undefined>(
  query: PaginatedQueryDefinition<Row, Params>,
  ...[params, options]: Params extends undefined
    ? [undefined?, QueryOptions?]
    : [NoInfer<Params>, QueryOptions?]
): PaginatedQueryResult<Row> {
  const { api } = useSyncClient();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: buildQueryKey(query, params),
    queryFn: ({ pageParam }) => query.fetchPage(api, params as Params, pageParam),
    meta: { sourceResources: query.sourceResources },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    enabled: options?.isEnabled,
    placeholderData: options?.keepsPreviousData ? keepPreviousData : undefined,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.results), [data]);
  return {
    ...useMergedData(query, params, rows, error !== null),
    error,
    refetch,
    hasNextPage,
    fetchNextPage: () => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
