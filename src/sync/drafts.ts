// A draft's name contains the id of each row that it belongs to, such as its patient.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { EncryptedStore } from './EncryptedStore';
import { useSyncClient } from './SyncClient';

export async function removeDraftsOfRow(store: EncryptedStore, rowId: string): Promise<void> {
  const names = (await store.listNames('drafts')).filter((name) => name.includes(rowId));
  await Promise.all(names.map((name) => store.removeEntry('drafts', name)));
}

export async function renameDraft(store: EncryptedStore, oldName: string, newName: string): Promise<void> {
  const values = await store.readEntry('drafts', oldName);
  if (values !== undefined) {
    await store.writeEntry('drafts', newName, values);
    await store.removeEntry('drafts', oldName);
  }
}

/** Reads the store again each time the screen gains focus, as it does when an editor closes. */
export function useDraftNames(): string[] {
  const { store } = useSyncClient();
  const [names, setNames] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      void store.listNames('drafts').then(setNames);
    }, [store]),
  );
  return names;
}

export function useHasDraft(name: string): boolean {
  return useDraftNames().includes(name);
}
