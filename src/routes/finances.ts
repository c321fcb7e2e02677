export type FinanceRoutes = { FinanceSettings: undefined };
