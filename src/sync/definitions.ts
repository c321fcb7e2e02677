import type { ApiClient } from '@/api/client';
import type { RouteTarget } from '@/routes';

export type QueryName = {
  /** The first segment of the API path. The server and the outbox invalidate queries by this name. */
  resource: string;
  /** Distinguishes the queries of one resource. */
  name: string;
  /** Other resources that the server derives this query from. Invalidating one of them refetches it. */
  sourceResources?: string[];
};

export type QueryDefinition<Data, Params = undefined> = QueryName & {
  fetchData: (api: ApiClient, params: Params) => Promise<Data>;
  /** Keeps the result, encrypted, for use offline. Never set it for clinical text. */
  isPersisted?: boolean;
  /** For a list: if it cannot load, `data` holds the rows in the outbox. A paginated query always does this. */
  listsUnsentRows?: boolean;
};

/** Holds a list of at most one row, so that a pending create can add to it. Read it with `useRowById`. */
export type RowByIdQueryDefinition<Row> = QueryDefinition<Row[], string> & {
  /** The lists that can supply the row before its own request ends. */
  listQueries: QueryName[];
};

export type Page<Row> = { results: Row[]; next_cursor: string | null };

export type PaginatedQueryDefinition<Row, Params = undefined> = QueryName & {
  fetchPage: (api: ApiClient, params: Params, cursor: string | undefined) => Promise<Page<Row>>;
};

export type ServerQueryKey = readonly [resource: string, name: string, params: unknown];

export function buildQueryKey({ resource, name }: QueryName, params: unknown): ServerQueryKey {
  return [resource, name, params ?? null];
}

export type OptimisticUpdate = {
  query: QueryName;
  isPaginated: boolean;
  apply: (data: unknown, params: unknown) => unknown;
};

/**
 * Describes how a write changes a query's data; for a paginated query, its loaded rows. `apply` must be
 * idempotent, since a refetch can already include a write that is still in the outbox.
 */
export function updateQuery<Data, Params>(
  query: QueryDefinition<Data, Params>,
  apply: (data: NoInfer<Data>, params: Params) => NoInfer<Data>,
): OptimisticUpdate;
export function updateQuery<Row, Params>(
  query: PaginatedQueryDefinition<Row, Params>,
  apply: (rows: NoInfer<Row>[], params: Params) => NoInfer<Row>[],
): OptimisticUpdate;
export function updateQuery(
  query: QueryName,
  apply: (data: never, params: never) => unknown,
): OptimisticUpdate {
  return { query, isPaginated: 'fetchPage' in query, apply: apply as OptimisticUpdate['apply'] };
}

export type WriteContext = { timeZone: string };

export type DescriptionContext = WriteContext & { getPatientName: (patientId: string) => string };

export type WriteDescription = {
  title: string;
  /** What the user entered. Entries without a value are not shown. */
  details: { label: string; value: string | null | undefined }[];
};

/** One kind of outbox item. `kind` and the shape of `Input` are stored on the device, so both are a format. */
export type WriteDefinition<Input = unknown> = {
  kind: string;
  /** The resources to refetch once the server has the write. */
  resources: string[];
  /** Must be safe to repeat. */
  send(api: ApiClient, input: Input): Promise<unknown>;
  /** The rows that show "pending sync". */
  getRowIds(input: Input): string[];
  /** Set for a create. If it is refused, later items whose input contains this id are flagged with it. */
  getCreatedId?(input: Input): string;
  getOptimisticUpdates(input: Input, context: WriteContext): OptimisticUpdate[];
  /** For the review screen, after a refusal. */
  describeInput(input: Input, context: DescriptionContext): WriteDescription;
  /** The form that edits a refused item. It reads the input with `useRefusedInput`. */
  getEditRoute?(input: Input, refusedItemId: string): RouteTarget;
};
