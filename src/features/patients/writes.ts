import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition, type WriteDescription } from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { appendRow, updateRow } from '@/utils/rows';

import { convertToFormValues, PATIENT_TEXT_FIELDS } from './patientFormValues';
import { type Patient, patientsQuery } from './queries';

function buildPendingPatient(request: Schemas['PatientRequest']): Patient {
  return {
    ...convertToFormValues({}),
    archived: false,
    default_price: null,
    recording_consent_date: null,
    created_at: new Date().toISOString(),
    ...request,
  };
}

function describeFields(fields: Schemas['PatchedPatientRequest']): WriteDescription['details'] {
  const texts = {
    ...convertToFormValues(fields),
    birth_date: fields.birth_date && formatDate(fields.birth_date, 'long'),
  };
  return PATIENT_TEXT_FIELDS.map((name) => ({
    label: i18next.t(`patients:fields.${name}`),
    value: texts[name],
  }));
}

export const createPatientWrite: WriteDefinition<Schemas['PatientRequest']> = {
  kind: 'patient.create',
  resources: ['patients'],
  send: (api, body) => api.POST('/patients', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (request) => [
    updateQuery(patientsQuery, (patients) => appendRow(patients, buildPendingPatient(request))),
  ],
  describeInput: (request) => ({
    title: i18next.t('patients:writes.create', { name: request.name }),
    details: describeFields(request),
  }),
  getEditRoute: (_, refusedItemId) => ({ name: 'NewPatient', params: { refusedItemId } }),
};

export const updatePatientWrite: WriteDefinition<{
  patientId: string;
  changes: Schemas['PatchedPatientRequest'];
}> = {
  kind: 'patient.update',
  resources: ['patients'],
  send: (api, { patientId, changes }) =>
    api.PATCH('/patients/{id}', { params: { path: { id: patientId } }, body: changes }),
  getRowIds: ({ patientId }) => [patientId],
  getOptimisticUpdates: ({ patientId, changes }) => [
    updateQuery(patientsQuery, (patients) => updateRow(patients, patientId, changes)),
  ],
  describeInput: ({ patientId, changes }, { getPatientName }) => ({
    title: i18next.t('patients:writes.update', { name: getPatientName(patientId) }),
    details: describeFields(changes),
  }),
  getEditRoute: ({ patientId }, refusedItemId) => ({
    name: 'EditPatient',
    params: { patientId, refusedItemId },
  }),
};
