export type SignedOutRoutes = { SignIn: undefined };
