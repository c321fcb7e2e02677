import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import { useServerQuery } from '@/sync/useServerQuery';

import { unreadCountQuery } from '../queries';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useServerQuery(unreadCountQuery).data?.unread_count ?? 0;
  return (
    <CircleButton
      icon="notifications-outline"
      label={t('open', { count: unreadCount })}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
