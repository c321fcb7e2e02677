import type { AssessmentRoutes } from '@/routes/assessments';

import type { Feature } from '../Feature';

export const assessmentsFeature: Feature<AssessmentRoutes> = { screens: {}, writes: [] };
