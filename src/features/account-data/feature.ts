import type { AccountDataRoutes } from '@/routes/accountData';

import type { Feature } from '../Feature';
import { AccountDeletionScreen } from './screens/AccountDeletionScreen';
import { AccountExportScreen } from './screens/AccountExportScreen';
import { PasswordChangeScreen } from './screens/PasswordChangeScreen';
import { PrivacyOverviewScreen } from './screens/PrivacyOverviewScreen';
import { erasePatientWrite } from './writes';

export const accountDataFeature: Feature<AccountDataRoutes> = {
  screens: {
    AccountDeletion: { component: AccountDeletionScreen },
    AccountExport: { component: AccountExportScreen },
    ChangePassword: { component: PasswordChangeScreen, isForm: true },
    Privacy: { component: PrivacyOverviewScreen },
  },
  writes: [erasePatientWrite],
};
