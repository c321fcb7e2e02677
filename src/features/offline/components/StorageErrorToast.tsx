import { type ReactNode, useEffect } from 'react';

import { useToast } from '@/components/overlays/ToastProvider';
import { i18next } from '@/i18n';
import { useStorageError } from '@/sync/useStorageError';

/** Reports each outbox item, draft or recording that could not be stored, whichever screen wrote it. */
export function StorageErrorToast(): ReactNode {
  const showToast = useToast();
  const storageError = useStorageError();
  useEffect(() => {
    if (storageError) {
      showToast({ message: i18next.t('sync.storageFailed'), isError: true });
    }
  }, [showToast, storageError]);
  return null;
}
