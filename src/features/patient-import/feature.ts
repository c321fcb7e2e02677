import type { PatientImportRoutes } from '@/routes/patientImport';

import type { Feature } from '../Feature';

export const patientImportFeature: Feature<PatientImportRoutes> = { screens: {}, writes: [] };
