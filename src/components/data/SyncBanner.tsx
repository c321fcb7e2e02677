import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { accountQuery } from '@/sync/accountQuery';
import { useIsConnected, useOutboxState } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { Banner } from '../ui/Banner';

/** Reports a missing connection and refused writes. It renders nothing when all is well. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const pendingCount = useOutboxState((state) => state.pendingItems.length);
  const refusedCount = useOutboxState((state) => state.items.length - state.pendingItems.length);
  const isRetrying = useOutboxState((state) => state.isConnected && state.failureCount > 0);
  // With a poor signal, the phone reports a connection while requests get no response.
  const accountError = useServerQuery(accountQuery, undefined, { isEnabled: false }).error;
  const isOffline = !isConnected || accountError instanceof NetworkError;
  return (
    <>
      {(isOffline || isRetrying) && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t(isRetrying ? 'sync.retrying' : 'sync.offline', { count: pendingCount })}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.refused', { count: refusedCount })}
          onPress={() => navigation.navigate('RefusedWrites')}
        />
      )}
    </>
  );
}
