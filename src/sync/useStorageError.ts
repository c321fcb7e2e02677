import { useStore } from 'zustand';

import { useSyncClient } from './SyncClient';

/** Returns the error of the latest attempt to store unsent work on the device, if that attempt failed. */
export function useStorageError(): Error | undefined {
  return useStore(useSyncClient().store.state, (state) => state.writeError);
}
