import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { computeBackoffDelay } from '@/api/backoff';
import type { ApiClient } from '@/api/client';
import { getAccessFailure, type HttpError } from '@/api/errors';

import type { WriteDefinition } from './definitions';
import type { EncryptedStore } from './EncryptedStore';
import { type GroupedItems, groupItems, isRefusal, type OutboxItem } from './outboxItems';

/** How long a form waits for the server before it leaves its write to the queue. */
export const ANSWER_TIMEOUT_MS = 5000;

export type OutboxState = GroupedItems & { items: OutboxItem[]; isConnected: boolean; failureCount: number };

type OutboxOptions = {
  api: ApiClient;
  store: EncryptedStore;
  definitions: WriteDefinition[];
  /** Called before the item leaves the queue. */
  onAccepted: (item: OutboxItem) => void;
};

type Waiter = { resolve: () => void; reject: (error: HttpError) => void; keepsRefusedItem: boolean };

/** The persistent queue of writes. It sends one item at a time, in order. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    items: [],
    ...groupItems([]),
    isConnected: true,
    failureCount: 0,
  }));

  private readonly waitersByItemId = new Map<string, Waiter>();
  private lastSequence = 0;
  private isSending = false;
  private isStopped = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: OutboxOptions) {}

  async loadItems(): Promise<void> {
    const { store } = this.options;
    const names = await store.listNames('outbox');
    const entries = await Promise.all(names.map((name) => store.readEntry<OutboxItem>('outbox', name)));
    this.setItems(entries.filter((entry) => entry !== undefined));
    this.lastSequence = this.state.getState().items.at(-1)?.sequence ?? 0;
  }

  getDefinition({ kind }: Pick<OutboxItem, 'kind'>): WriteDefinition {
    const definition = this.options.definitions.find((candidate) => candidate.kind === kind);
    if (!definition) {
      throw new Error(`No write definition is registered for kind=${kind}`);
    }
    return definition;
  }

  /** Resolves once the write is stored on the device. A refusal flags it for review. */
  async queueWrite<Input>(definition: WriteDefinition<Input>, input: NoInfer<Input>): Promise<void> {
    await this.saveItem(this.buildItem(definition, input));
    void this.sendPendingItems();
  }

  /**
   * Stores the write and, when online, waits for the server. A refusal in that time rejects with `HttpError`
   * and is not flagged, since the form still holds the input. `refusedItemId` replaces a flagged item.
   */
  async submitWrite<Input>(
    definition: WriteDefinition<Input>,
    input: NoInfer<Input>,
    refusedItemId?: string,
  ): Promise<void> {
    const refusedItem = this.state.getState().items.find(({ id }) => id === refusedItemId);
    const item = this.buildItem(definition, input, refusedItem);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const answer = new Promise<void>((resolve, reject) => {
      this.waitersByItemId.set(item.id, { resolve, reject, keepsRefusedItem: refusedItem !== undefined });
      timer = setTimeout(resolve, ANSWER_TIMEOUT_MS);
    });
    try {
      await this.saveItem(item);
      void this.sendPendingItems();
      await answer;
    } finally {
      clearTimeout(timer);
      this.waitersByItemId.delete(item.id);
    }
  }

  /** Removes a refused item and its dependents. */
  async discardRefusedItem(itemId: string): Promise<void> {
    const group = this.state.getState().refusedGroups.find(({ item }) => item.id === itemId);
    // Removing the refused item first would release its dependents for sending.
    for (const item of group ? [group.item, ...group.dependents].reverse() : []) {
      await this.removeItem(item);
    }
  }

  setConnected(isConnected: boolean): void {
    this.state.setState({ isConnected, failureCount: 0 });
    void this.sendPendingItems();
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  async sendPendingItems(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let item = this.getNextItem(); item; item = this.getNextItem()) {
        await this.sendItem(item);
        this.state.setState({ failureCount: 0 });
      }
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.isSending = false;
      this.waitersByItemId.forEach((waiter, itemId) => {
        if (this.state.getState().items.some(({ id, refusal }) => id === itemId && !refusal)) {
          waiter.resolve();
        }
      });
    }
  }

  private getNextItem(): OutboxItem | undefined {
    const { isConnected, pendingItems } = this.state.getState();
    return isConnected && !this.isStopped ? pendingItems[0] : undefined;
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    try {
      await this.getDefinition(item).send(this.options.api, item.input);
    } catch (error) {
      if (!isRefusal(error) || this.isStopped) {
        throw error;
      }
      await this.handleRefusal(item, error);
      return;
    }
    // After a sign-out the item stays stored; the next sign-in repeats it, which is safe.
    if (!this.isStopped) {
      this.options.onAccepted(item);
      await this.removeItem(item);
      this.waitersByItemId.get(item.id)?.resolve();
    }
  }

  private async handleRefusal(item: OutboxItem, error: HttpError): Promise<void> {
    const waiter = this.waitersByItemId.get(item.id);
    waiter?.reject(error);
    if (waiter && !waiter.keepsRefusedItem) {
      await this.removeItem(item);
    } else {
      await this.saveItem({ ...item, refusal: error.body });
    }
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped || getAccessFailure(error)) {
      this.stopSending();
      return;
    }
    const failureCount = this.state.getState().failureCount + 1;
    this.state.setState({ failureCount });
    this.retryTimer = setTimeout(() => void this.sendPendingItems(), computeBackoffDelay(failureCount));
  }

  private buildItem<Input>(
    { kind }: WriteDefinition<Input>,
    input: Input,
    replacedItem?: OutboxItem,
  ): OutboxItem {
    const definition = this.getDefinition({ kind });
    return {
      id: replacedItem?.id ?? randomUUID(),
      sequence: replacedItem?.sequence ?? ++this.lastSequence,
      kind,
      input,
      rowIds: definition.getRowIds(input),
      createdId: definition.getCreatedId?.(input),
    };
  }

  private async saveItem(item: OutboxItem): Promise<void> {
    await this.options.store.writeEntry('outbox', item.id, item);
    this.setItems([...this.getOtherItems(item), item]);
  }

  private async removeItem(item: OutboxItem): Promise<void> {
    await this.options.store.removeEntry('outbox', item.id);
    this.setItems(this.getOtherItems(item));
  }

  private getOtherItems(item: OutboxItem): OutboxItem[] {
    return this.state.getState().items.filter(({ id }) => id !== item.id);
  }

  private setItems(items: OutboxItem[]): void {
    items.sort((first, second) => first.sequence - second.sequence);
    this.state.setState({ items, ...groupItems(items) });
  }
}
