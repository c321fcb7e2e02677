import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/sync/definitions';
import { useSyncClient } from '@/sync/SyncClient';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { type Note, noteByIdQuery, patientNotesQuery } from './queries';

/** Starts from the loaded lists and the outbox, so a listed or pending note opens at once, also offline. */
export function useNote(noteId: string): QueryResult<Note> {
  const { queryClient } = useSyncClient();
  const query = useServerQuery(noteByIdQuery, noteId, {
    getInitialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Note>>>({
          queryKey: [patientNotesQuery.resource, patientNotesQuery.name],
        })
        .flatMap(([, data]) => data?.pages.flatMap((page) => page.results) ?? [])
        .filter(({ id }) => id === noteId),
  });
  return { ...query, data: query.data?.[0] };
}
