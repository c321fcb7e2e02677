export type ReminderRoutes = { ReminderTemplate: undefined };
