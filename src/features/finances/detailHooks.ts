// Each hook starts from the cached lists and the outbox, so its screen opens at once and works offline.
import type { QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '@/api/client';
import type { Session } from '@/features/scheduling/queries';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { useSyncClient } from '@/sync/SyncClient';
import { useIsPendingSync } from '@/sync/useOutbox';
import { listCachedRows } from '@/sync/useRowById';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { isUnattended } from './entries';
import {
  type Entry,
  entryByIdQuery,
  openPackagesQuery,
  type Package,
  paymentEntriesQuery,
  sessionChargeQuery,
} from './queries';

type SessionCharge = Schemas['SessionCharge'];

/** Returns the newest cached copy of each entry. */
function listCachedEntries(queryClient: QueryClient): Entry[] {
  const oldestFirst = listCachedRows<Entry>(queryClient, entryByIdQuery.listQueries).reverse();
  return [...new Map(oldestFirst.map((entry) => [entry.id, entry])).values()];
}

/** The package is the one that marking the session done uses. */
export function findCachedSessionCharge(queryClient: QueryClient, session: Session): SessionCharge {
  const entry = listCachedEntries(queryClient).find((candidate) => candidate.session === session.id) ?? null;
  const openPackages = listCachedRows<Package>(queryClient, [openPackagesQuery]);
  const openPackage = openPackages.find(({ patient }) => patient === session.patient) ?? null;
  const usesPackage = !entry && session.price !== null && !isUnattended(session);
  return { entry, package: usesPackage ? openPackage : null };
}

export function usePaymentEntries(paymentId: string): QueryResult<Entry[]> {
  const { queryClient } = useSyncClient();
  return useServerQuery(paymentEntriesQuery, paymentId, {
    getInitialData: () => listCachedEntries(queryClient).filter(({ payment }) => payment?.id === paymentId),
  });
}

export function useSessionCharge(session: Session): SessionCharge | undefined {
  const { queryClient } = useSyncClient();
  const isPendingSync = useIsPendingSync(session.id);
  const [cachedCharge] = useState(() => findCachedSessionCharge(queryClient, session));
  // A session that the server closed may have a payment or a package that is not cached.
  const isCacheSufficient = isSessionOpen(session) || isPendingSync || cachedCharge.entry !== null;
  return useServerQuery(sessionChargeQuery, session.id, {
    getInitialData: isCacheSufficient ? () => cachedCharge : undefined,
  }).data;
}
