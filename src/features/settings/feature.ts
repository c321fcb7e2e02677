import { updateAccountWrite } from '@/features/accounts/writes';
import type { SettingsRoutes } from '@/routes/settings';

import type { Feature } from '../Feature';
import { ProfileScreen } from './screens/ProfileScreen';

export const settingsFeature: Feature<SettingsRoutes> = {
  screens: { Profile: { component: ProfileScreen, isForm: true } },
  writes: [updateAccountWrite],
};
