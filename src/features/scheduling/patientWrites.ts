import { patientsQuery } from '@/features/patients/queries';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { updateRow } from '@/utils/rows';

import type { Session } from './queries';
import { SESSION_RESOURCES } from './resources';
import { describeSessionFields } from './sessionDescriptions';
import { isSessionOpen } from './sessionStatus';
import { updateCachedSessions, updateCachedStatuses } from './sessionUpdates';

function isFutureSessionOf(patientId: string, session: Session): boolean {
  return session.patient === patientId && isSessionOpen(session) && Date.parse(session.start) > Date.now();
}

export const archivePatientWrite: WriteDefinition<{ patientId: string; cancelsFutureSessions: boolean }> = {
  kind: 'patient.archive',
  resources: ['patients', ...SESSION_RESOURCES],
  send: (api, { patientId, cancelsFutureSessions }) =>
    api.POST('/patients/{id}/archive', {
      params: { path: { id: patientId } },
      body: { cancels_future_sessions: cancelsFutureSessions },
    }),
  getRowIds: ({ patientId }) => [patientId],
  getOptimisticUpdates: ({ patientId, cancelsFutureSessions }) => [
    updateQuery(patientsQuery, (patients) => updateRow(patients, patientId, { archived: true })),
    ...updateCachedStatuses(
      'cancelled',
      (session) => cancelsFutureSessions && isFutureSessionOf(patientId, session),
    ),
  ],
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('scheduling:writes.archivePatient', { name: getPatientName(patientId) }),
    details: [],
  }),
};

export const restorePatientWrite: WriteDefinition<{ patientId: string }> = {
  kind: 'patient.restore',
  resources: ['patients'],
  send: (api, { patientId }) => api.POST('/patients/{id}/restore', { params: { path: { id: patientId } } }),
  getRowIds: ({ patientId }) => [patientId],
  getOptimisticUpdates: ({ patientId }) => [
    updateQuery(patientsQuery, (patients) => updateRow(patients, patientId, { archived: false })),
  ],
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('scheduling:writes.restorePatient', { name: getPatientName(patientId) }),
    details: [],
  }),
};

export const repriceSessionsWrite: WriteDefinition<{ patientId: string; price: string }> = {
  kind: 'patient.reprice',
  resources: SESSION_RESOURCES,
  send: (api, { patientId, price }) =>
    api.POST('/patients/{id}/reprice', { params: { path: { id: patientId } }, body: { price } }),
  getRowIds: ({ patientId }) => [patientId],
  getOptimisticUpdates: ({ patientId, price }) =>
    updateCachedSessions((session) =>
      isFutureSessionOf(patientId, session) && session.price !== null ? { ...session, price } : session,
    ),
  describeInput: ({ patientId, price }, { getPatientName, timeZone }) => ({
    title: i18next.t('scheduling:writes.repriceSessions', { name: getPatientName(patientId) }),
    details: describeSessionFields({ price }, timeZone),
  }),
};
