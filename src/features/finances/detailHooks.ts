// Each hook starts from the cached lists and the outbox, so its screen opens at once and works offline.
import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/client';
import type { Session } from '@/features/scheduling/queries';
import { buildQueryKey } from '@/sync/definitions';
import { useSyncClient } from '@/sync/SyncClient';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { isUnattended } from './entries';
import {
  type Entry,
  entryByIdQuery,
  monthEntriesQuery,
  openPackagesQuery,
  owedEntriesQuery,
  type Package,
  packageByIdQuery,
  packageEntriesQuery,
  paymentEntriesQuery,
  sessionChargeQuery,
} from './queries';

/** Returns the newest cached copy of each entry. */
function listCachedEntries(queryClient: QueryClient): Entry[] {
  const entries = [monthEntriesQuery, owedEntriesQuery, packageEntriesQuery, paymentEntriesQuery]
    .flatMap(({ resource, name }) => queryClient.getQueryCache().findAll({ queryKey: [resource, name] }))
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as Entry[] | undefined) ?? []);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

function listCachedOpenPackages(queryClient: QueryClient): Package[] {
  return queryClient.getQueryData<Package[]>(buildQueryKey(openPackagesQuery, undefined)) ?? [];
}

/** The package is the one that marking the session done uses. */
export function findCachedSessionCharge(
  queryClient: QueryClient,
  session: Session,
): Schemas['SessionCharge'] {
  const entry = listCachedEntries(queryClient).find((candidate) => candidate.session === session.id) ?? null;
  const openPackage = listCachedOpenPackages(queryClient).find(({ patient }) => patient === session.patient);
  const usesPackage = !entry && session.price !== null && !isUnattended(session);
  return { entry, package: usesPackage ? (openPackage ?? null) : null };
}

export function useEntry(entryId: string): QueryResult<Entry> {
  const { queryClient } = useSyncClient();
  const query = useServerQuery(entryByIdQuery, entryId, {
    getInitialData: () => listCachedEntries(queryClient).filter(({ id }) => id === entryId),
  });
  return { ...query, data: query.data?.[0] };
}

export function usePaymentEntries(paymentId: string): QueryResult<Entry[]> {
  const { queryClient } = useSyncClient();
  return useServerQuery(paymentEntriesQuery, paymentId, {
    getInitialData: () => listCachedEntries(queryClient).filter(({ payment }) => payment?.id === paymentId),
  });
}

export function usePackage(packageId: string): QueryResult<Package> {
  const { queryClient } = useSyncClient();
  const query = useServerQuery(packageByIdQuery, packageId, {
    getInitialData: () => listCachedOpenPackages(queryClient).filter(({ id }) => id === packageId),
  });
  return { ...query, data: query.data?.[0] };
}

export function useSessionCharge(session: Session): Schemas['SessionCharge'] | undefined {
  const { queryClient } = useSyncClient();
  return useServerQuery(sessionChargeQuery, session.id, {
    getInitialData: () => findCachedSessionCharge(queryClient, session),
  }).data;
}
