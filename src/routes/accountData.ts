export type AccountDataRoutes = {
  AccountDeletion: undefined;
  AccountExport: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
};
