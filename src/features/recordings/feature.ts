import type { RecordingRoutes } from '@/routes/recordings';

import type { Feature } from '../Feature';

export const recordingsFeature: Feature<RecordingRoutes> = { screens: {}, writes: [] };
