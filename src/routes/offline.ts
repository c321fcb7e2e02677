export type OfflineRoutes = { RefusedWrites: undefined };
