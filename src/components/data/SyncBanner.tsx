import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected, useOutboxState } from '@/sync/useOutbox';

import { Banner } from '../ui/Banner';

/** Reports a missing connection and refused writes. It renders nothing when all is well. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const pendingCount = useOutboxState((state) => state.pendingItems.length);
  const refusedCount = useOutboxState((state) => state.items.length - state.pendingItems.length);
  const isRetrying = useOutboxState((state) => state.failureCount > 0);
  return (
    <>
      {(!isConnected || isRetrying) && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t(isConnected ? 'sync.retrying' : 'sync.offline', { count: pendingCount })}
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
