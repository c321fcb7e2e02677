export type SignedOutRoutes = { SignIn: undefined; PasswordReset: { email: string } };
