import type { RecordRoutes } from '@/routes/records';

import type { Feature } from '../Feature';

export const recordsFeature: Feature<RecordRoutes> = { screens: {}, writes: [] };
