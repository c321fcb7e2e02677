import type { RecordingRoutes } from '@/routes/recordings';

import type { Feature } from '../Feature';
import { PendingRecordingsScreen } from './screens/PendingRecordingsScreen';
import { RecorderScreen } from './screens/RecorderScreen';
import { SummaryReviewScreen } from './screens/SummaryReviewScreen';
import { approveSummaryWrite, discardRecordingWrite } from './writes';

export const recordingsFeature: Feature<RecordingRoutes> = {
  screens: {
    Recorder: { component: RecorderScreen, isForm: true },
    SummaryReview: { component: SummaryReviewScreen },
    PendingRecordings: { component: PendingRecordingsScreen },
  },
  writes: [approveSummaryWrite, discardRecordingWrite],
};
