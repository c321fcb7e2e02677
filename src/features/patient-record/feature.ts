import { createPatientWrite, updatePatientWrite } from '@/features/patients/writes';
import {
  archivePatientWrite,
  repriceSessionsWrite,
  restorePatientWrite,
} from '@/features/scheduling/patientWrites';
import type { PatientRecordRoutes } from '@/routes/patientRecord';

import type { Feature } from '../Feature';
import { EditPatientScreen } from './screens/EditPatientScreen';
import { NewPatientScreen } from './screens/NewPatientScreen';
import { PatientRecordScreen } from './screens/PatientRecordScreen';

export const patientRecordFeature: Feature<PatientRecordRoutes> = {
  screens: {
    EditPatient: { component: EditPatientScreen, isForm: true },
    NewPatient: { component: NewPatientScreen, isForm: true },
    PatientRecord: { component: PatientRecordScreen },
  },
  writes: [
    archivePatientWrite,
    createPatientWrite,
    repriceSessionsWrite,
    restorePatientWrite,
    updatePatientWrite,
  ],
};
