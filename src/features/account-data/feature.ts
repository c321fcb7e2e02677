import type { AccountDataRoutes } from '@/routes/accountData';

import type { Feature } from '../Feature';

export const accountDataFeature: Feature<AccountDataRoutes> = { screens: {}, writes: [] };
