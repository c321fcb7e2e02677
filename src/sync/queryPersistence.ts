import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { createBatcher } from '@/utils/batcher';

import type { EncryptedStore } from './EncryptedStore';

// Entries that no screen has refreshed for this long, such as past agenda months, are dropped.
const MAX_ENTRY_AGE_MS = 45 * 24 * 60 * 60_000;
// A replay changes the same query once per item; the delay turns those changes into one write.
const WRITE_DELAY_MS = 200;

export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

type CacheEntry = { queryKey: QueryKey; data: unknown; updatedAt: number };

export async function restoreQueries(queryClient: QueryClient, store: EncryptedStore): Promise<void> {
  for (const name of await store.listNames('cache')) {
    // An unreadable entry is dropped: the server still has its data.
    const entry = await store.readEntry<CacheEntry>('cache', name).catch(() => undefined);
    if (entry && Date.now() - entry.updatedAt < MAX_ENTRY_AGE_MS) {
      queryClient.setQueryDefaults(entry.queryKey, PERSISTED_QUERY_OPTIONS);
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    } else {
      await store.removeEntry('cache', name);
    }
  }
}

/** Stores each change of a persisted query. Returns the function that stops doing so. */
export function startPersistingQueries(queryClient: QueryClient, store: EncryptedStore): () => void {
  const batcher = createBatcher<Query>(WRITE_DELAY_MS, (queries) => {
    for (const { queryKey, state } of queries) {
      const entry: CacheEntry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
      void store.writeEntry('cache', hashKey(queryKey), entry);
    }
  });
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.isPersisted) {
      batcher.add(event.query as Query);
    }
  });
  return () => {
    unsubscribe();
    batcher.cancel();
  };
}
