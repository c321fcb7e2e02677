import { type ErrorBody, getAccessFailure, HttpError } from '@/api/errors';

export type OutboxItem = {
  id: string;
  sequence: number;
  kind: string;
  input: unknown;
  rowIds: string[];
  createdId?: string;
  refusal?: ErrorBody;
};

/** A refused item, with the later items that refer to a row that it would have created. */
export type RefusedGroup = { item: OutboxItem; refusal: ErrorBody; dependents: OutboxItem[] };

export type GroupedItems = { pendingItems: OutboxItem[]; refusedGroups: RefusedGroup[] };

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Returns whether the server refused the item itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is HttpError {
  return (
    error instanceof HttpError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    !getAccessFailure(error)
  );
}

function dependsOnGroup(item: OutboxItem, group: RefusedGroup): boolean {
  const serializedInput = JSON.stringify(item.input);
  return [group.item, ...group.dependents].some(
    ({ createdId }) => createdId && serializedInput.includes(createdId),
  );
}

/** Groups `items`, which are in sequence order. */
export function groupItems(items: OutboxItem[]): GroupedItems {
  const pendingItems: OutboxItem[] = [];
  const refusedGroups: RefusedGroup[] = [];
  for (const item of items) {
    const group = refusedGroups.find((candidate) => dependsOnGroup(item, candidate));
    if (item.refusal) {
      refusedGroups.push({ item, refusal: item.refusal, dependents: [] });
    } else {
      (group?.dependents ?? pendingItems).push(item);
    }
  }
  return { pendingItems, refusedGroups };
}
