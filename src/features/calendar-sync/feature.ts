import type { CalendarSyncRoutes } from '@/routes/calendarSync';

import type { Feature } from '../Feature';

export const calendarSyncFeature: Feature<CalendarSyncRoutes> = { screens: {}, writes: [] };
