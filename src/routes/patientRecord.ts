export type RecordTabName =
  'notes' | 'anamnesis' | 'formulation' | 'assessments' | 'finances' | 'documents' | 'history';

export type PatientRecordRoutes = {
  /** A caller that passes `patientId` can select the patient once she exists. */
  NewPatient: { patientId?: string; name?: string; refusedItemId?: string };
  EditPatient: { patientId: string; refusedItemId?: string };
  PatientRecord: { patientId: string; tab?: RecordTabName };
};
