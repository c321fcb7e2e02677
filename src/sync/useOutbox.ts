import { useState } from 'react';
import { useStore } from 'zustand';

import type { WriteDefinition } from './definitions';
import type { Outbox, OutboxState } from './Outbox';
import { useSyncClient } from './SyncClient';

export function useOutbox(): Outbox {
  return useSyncClient().outbox;
}

export function useOutboxState<Selection>(select: (state: OutboxState) => Selection): Selection {
  return useStore(useOutbox().state, select);
}

export function useIsConnected(): boolean {
  return useOutboxState((state) => state.isConnected);
}

export function useIsPendingSync(rowId: string): boolean {
  return useOutboxState((state) => state.pendingItems.some((item) => item.rowIds.includes(rowId)));
}

/** Returns the input of the flagged item that a form was opened to edit, if it is of `definition`'s kind. */
export function useRefusedInput<Input>(
  definition: WriteDefinition<Input>,
  itemId: string | undefined,
): Input | undefined {
  const outbox = useOutbox();
  const [item] = useState(() => outbox.state.getState().items.find(({ id }) => id === itemId));
  return item?.kind === definition.kind ? (item.input as Input) : undefined;
}
