import { useEffect, useState } from 'react';

import { useSyncClient } from './SyncClient';

export type StoredDraft<Values> = {
  /** What was stored when the editor opened. */
  initialValues: Values | undefined;
  saveValues: (values: Values) => void;
  removeValues: () => Promise<void>;
};

/** Loads the encrypted draft called `name`. Returns undefined until it is loaded. */
export function useStoredDraft<Values>(name: string): StoredDraft<Values> | undefined {
  const { store } = useSyncClient();
  const [loaded, setLoaded] = useState<{ name: string; draft?: StoredDraft<Values>; error?: Error }>();

  useEffect(() => {
    store.readEntry<Values>('drafts', name).then(
      (initialValues) =>
        setLoaded({
          name,
          draft: {
            initialValues,
            // `useStorageError` reports a failure.
            saveValues: (values) => void store.writeEntry('drafts', name, values).catch(() => undefined),
            removeValues: () => store.removeEntry('drafts', name),
          },
        }),
      (cause: unknown) =>
        setLoaded({ name, error: new Error(`Draft name=${name} is unreadable`, { cause }) }),
    );
  }, [name, store]);

  if (loaded?.error) {
    throw loaded.error;
  }
  return loaded?.name === name ? loaded.draft : undefined;
}
