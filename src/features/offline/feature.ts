import type { OfflineRoutes } from '@/routes/offline';

import type { Feature } from '../Feature';
import { RefusedWritesScreen } from './screens/RefusedWritesScreen';

export const offlineFeature: Feature<OfflineRoutes> = {
  screens: { RefusedWrites: { component: RefusedWritesScreen } },
  writes: [],
};
