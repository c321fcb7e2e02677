export type SettingsRoutes = { Profile: { refusedItemId?: string } | undefined };
