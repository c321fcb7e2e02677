import type { PatientImportRoutes } from '@/routes/patientImport';

import type { Feature } from '../Feature';
import { PatientImportScreen } from './screens/PatientImportScreen';

export const patientImportFeature: Feature<PatientImportRoutes> = {
  screens: { PatientImport: { component: PatientImportScreen } },
  writes: [],
};
