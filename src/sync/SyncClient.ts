import { type Query, QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { AppState } from 'react-native';

import { type ApiClient, createApiClient } from '@/api/client';
import type { AccessFailure } from '@/api/errors';
import { LiveUpdates } from '@/api/LiveUpdates';
import type { Services } from '@/services/Services';
import { createBatcher } from '@/utils/batcher';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { type Account, accountQuery } from './accountQuery';
import {
  buildQueryKey,
  type OptimisticUpdate,
  type QueryName,
  type ServerQueryKey,
  type WriteDefinition,
} from './definitions';
import { EncryptedStore } from './EncryptedStore';
import { commitOptimisticUpdate } from './optimisticUpdates';
import { Outbox } from './Outbox';
import type { OutboxItem } from './outboxItems';
import { PERSISTED_QUERY_OPTIONS, restoreQueries, startPersistingQueries } from './queryPersistence';

const ACCOUNT_QUERY_KEY = buildQueryKey(accountQuery, undefined);
const INVALIDATION_DELAY_MS = 100;
// The WebSocket invalidates changed data. This bounds staleness while it cannot deliver.
const STALE_TIME_MS = 30_000;

export type Credentials = { accountId: string; token: string };

type SyncClientOptions = {
  services: Services;
  credentials: Credentials;
  writeDefinitions: WriteDefinition[];
  onAccessFailure: (failure: AccessFailure) => void;
};

function listResources({ queryKey, meta }: Query): string[] {
  const [resource] = queryKey as ServerQueryKey;
  return [resource, ...((meta?.sourceResources as QueryName['sourceResources']) ?? [])];
}

/**
 * One sign-in's connection to the server, with its cache and outbox. Nothing is shared between instances,
 * so a response that arrives after a sign-out cannot reach the next account.
 */
export class SyncClient {
  readonly api: ApiClient;
  readonly credentials: Credentials;
  readonly outbox: Outbox;
  readonly queryClient = new QueryClient({
    // Offline, a query fails at once instead of pausing, so that the screen can say why it has no data.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  private readonly liveUpdates: LiveUpdates;
  private stopFunctions: (() => void)[] = [];
  private readonly invalidationBatcher = createBatcher<string>(INVALIDATION_DELAY_MS, (resources) => {
    void this.refetchQueries((query) => listResources(query).some((name) => resources.includes(name)));
  });

  private constructor(
    private readonly options: SyncClientOptions,
    readonly store: EncryptedStore,
  ) {
    const { services, credentials } = options;
    this.credentials = credentials;
    this.api = createApiClient(services.network, {
      token: credentials.token,
      onAccessFailure: (failure) => {
        if (this.stopFunctions.length > 0) {
          options.onAccessFailure(failure);
        }
      },
    });
    this.outbox = new Outbox({
      api: this.api,
      store,
      definitions: options.writeDefinitions,
      onAccepted: (item) => this.commitAcceptedItem(item),
    });
    this.liveUpdates = new LiveUpdates({
      network: services.network,
      token: credentials.token,
      onReady: () => void this.refetchQueries(),
      onInvalidate: (resources) => this.invalidateResources(resources),
    });
  }

  /** Loads the stored cache and outbox. It sends no request. */
  static async open(options: SyncClientOptions): Promise<SyncClient> {
    const client = new SyncClient(
      options,
      await EncryptedStore.open(options.services, options.credentials.accountId),
    );
    await Promise.all([restoreQueries(client.queryClient, client.store), client.outbox.loadItems()]);
    return client;
  }

  startSyncing(): void {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        this.resumeSyncing();
      }
    });
    this.stopFunctions = [
      startPersistingQueries(this.queryClient, this.store),
      this.options.services.network.subscribeToConnection((isConnected) => this.setConnected(isConnected)),
      () => appStateSubscription.remove(),
    ];
    this.resumeSyncing();
  }

  stopSyncing(): void {
    this.stopFunctions.splice(0).forEach((stop) => stop());
    this.invalidationBatcher.cancel();
    this.liveUpdates.disconnect();
    this.outbox.stopSending();
  }

  /** Caches the account that a sign-in returned. */
  setAccount(account: Account): void {
    this.queryClient.setQueryDefaults(ACCOUNT_QUERY_KEY, PERSISTED_QUERY_OPTIONS);
    this.queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  }

  invalidateResources(resources: string[]): void {
    resources.forEach((resource) => this.invalidationBatcher.add(resource));
  }

  getOptimisticUpdates(item: OutboxItem): OptimisticUpdate[] {
    const account = this.queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    return account
      ? this.outbox.getDefinition(item).getOptimisticUpdates(item.input, { timeZone: account.time_zone })
      : [];
  }

  private commitAcceptedItem(item: OutboxItem): void {
    const updates = this.getOptimisticUpdates(item);
    updates.forEach((update) => commitOptimisticUpdate(this.queryClient, update));
    this.invalidateResources([
      ...this.outbox.getDefinition(item).resources,
      ...updates.map(({ query }) => query.resource),
    ]);
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected !== this.outbox.state.getState().isConnected) {
      this.outbox.setConnected(isConnected);
      this.resumeSyncing();
    }
  }

  private resumeSyncing(): void {
    if (this.outbox.state.getState().isConnected) {
      this.liveUpdates.connect();
      void this.outbox.sendPendingItems();
      void this.refetchQueries();
    }
  }

  private async refetchQueries(predicate?: (query: Query) => boolean): Promise<void> {
    // Invalidation alone keeps a first load that is in flight, whose response may predate the change.
    await this.queryClient.cancelQueries({ predicate, type: 'active' });
    await this.queryClient.invalidateQueries({ predicate });
  }
}

export const SyncClientContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  return useRequiredContext(SyncClientContext, 'SyncClientContext');
}
