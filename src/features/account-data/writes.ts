import { patientsQuery } from '@/features/patients/queries';
import { sessionMonthQuery, unresolvedSessionsQuery } from '@/features/scheduling/queries';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { removeRow } from '@/utils/rows';

/** In the outbox it follows the patient's unsent writes, which would otherwise recreate the patient. */
export const erasePatientWrite: WriteDefinition<{ patientId: string }> = {
  kind: 'patient.erase',
  resources: ['patients', 'sessions'],
  send: (api, { patientId }) =>
    api.DELETE('/patients/{patient_id}/data', { params: { path: { patient_id: patientId } } }),
  getRowIds: ({ patientId }) => [patientId],
  getOptimisticUpdates: ({ patientId }) => [
    updateQuery(patientsQuery, (patients) => removeRow(patients, patientId)),
    updateQuery(sessionMonthQuery, (sessions) => sessions.filter(({ patient }) => patient !== patientId)),
    updateQuery(unresolvedSessionsQuery, ({ sessions, total_count }) => {
      const keptSessions = sessions.filter(({ patient }) => patient !== patientId);
      return { sessions: keptSessions, total_count: total_count - (sessions.length - keptSessions.length) };
    }),
  ],
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('accountData:erasure.write', { name: getPatientName(patientId) }),
    details: [],
  }),
};
