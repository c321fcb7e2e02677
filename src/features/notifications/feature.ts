import type { NotificationRoutes } from '@/routes/notifications';

import type { Feature } from '../Feature';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsFeature: Feature<NotificationRoutes> = {
  screens: { Notifications: { component: NotificationsScreen } },
  writes: [],
};
