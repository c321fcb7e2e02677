import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { NotificationRow } from '../components/NotificationRow';
import { notificationsQuery } from '../queries';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation('notifications');
  const client = useSyncClient();
  const patientsById = usePatientsById();
  const query = usePaginatedQuery(notificationsQuery);

  const markAsRead = useEffectEvent(() => {
    const newestUnread = query.data?.find((notification) => notification.read_at === null);
    if (newestUnread) {
      client.api.POST('/notifications/mark-read', { body: { created_until: newestUnread.created_at } }).then(
        () => client.invalidateResources(['notifications']),
        // After a failure they stay unread until the next visit.
        () => undefined,
      );
    }
  });
  // Marking them on leaving keeps the new ones highlighted during the visit.
  useEffect(() => () => markAsRead(), []);

  return (
    <Screen>
      <ScreenHeader title={t('title')} exit="back" />
      <QueryList
        query={query}
        layout="grouped"
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            patient={patientsById.get(notification.patient_id ?? '')}
            isNew={notification.read_at === null}
          />
        )}
        emptyState={
          <EmptyState icon="notifications" title={t('empty.title')} message={t('empty.message')}>
            <ActionButton variant="secondary" label={t('empty.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
