export type CalendarSyncRoutes = { CalendarSync: undefined };
