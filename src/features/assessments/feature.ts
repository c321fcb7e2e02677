import type { AssessmentRoutes } from '@/routes/assessments';

import type { Feature } from '../Feature';
import { AssessmentResultScreen } from './screens/AssessmentResultScreen';
import { InPersonAssessmentScreen } from './screens/InPersonAssessmentScreen';
import { ScalePickerScreen } from './screens/ScalePickerScreen';
import { acknowledgeRiskFlagWrite, createResultWrite } from './writes';

export const assessmentsFeature: Feature<AssessmentRoutes> = {
  screens: {
    AssessmentResult: { component: AssessmentResultScreen },
    InPersonAssessment: { component: InPersonAssessmentScreen, isForm: true },
    ScalePicker: { component: ScalePickerScreen, isForm: true },
  },
  writes: [acknowledgeRiskFlagWrite, createResultWrite],
};
