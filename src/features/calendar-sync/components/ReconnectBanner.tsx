import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServerQuery } from '@/sync/useServerQuery';

import { calendarStatusQuery, isConnectionLost } from '../queries';

export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation('calendarSync');
  const navigation = useNavigation();
  return (
    isConnectionLost(useServerQuery(calendarStatusQuery).data?.status) && (
      <Banner
        tone="warning"
        icon="unlink-outline"
        message={t('reconnectBanner')}
        onPress={() => navigation.navigate('CalendarSync')}
      />
    )
  );
}
