import type { FinanceRoutes } from '@/routes/finances';

import type { Feature } from '../Feature';

export const financesFeature: Feature<FinanceRoutes> = { screens: {}, writes: [] };
