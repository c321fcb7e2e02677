import type { SupervisionRoutes } from '@/routes/supervision';

import type { Feature } from '../Feature';

export const supervisionFeature: Feature<SupervisionRoutes> = { screens: {}, writes: [] };
