import type { CalendarSyncRoutes } from '@/routes/calendarSync';

import type { Feature } from '../Feature';
import { CalendarSyncScreen } from './screens/CalendarSyncScreen';

export const calendarSyncFeature: Feature<CalendarSyncRoutes> = {
  screens: { CalendarSync: { component: CalendarSyncScreen } },
  writes: [],
};
