import { NOTE_FIELD_NAMES, type NoteTexts } from '@/features/records/noteTexts';
import { i18next } from '@/i18n';
import { type OptimisticUpdate, updateQuery, type WriteDefinition } from '@/sync/definitions';
import { updateRow } from '@/utils/rows';

import { recordingOverviewQuery, recordingQuery } from './queries';

type RecordingReference = { recordingId: string; sessionId: string; patientId: string };

function buildClosingUpdates(recordingId: string, state: 'approved' | 'discarded'): OptimisticUpdate[] {
  const changes = { state, failure_reason: '' } as const;
  return [
    updateQuery(recordingOverviewQuery, (overview) => ({
      ...overview,
      recordings: updateRow(overview.recordings, recordingId, changes),
    })),
    updateQuery(recordingQuery, (recording) =>
      recording.id === recordingId ? { ...recording, ...changes, transcript: '', summary: null } : recording,
    ),
  ];
}

export const approveSummaryWrite: WriteDefinition<RecordingReference & { texts: NoteTexts }> = {
  kind: 'recording.approve',
  resources: ['recordings', 'notes'],
  send: (api, { recordingId, texts }) =>
    api.POST('/recordings/{id}/approval', { params: { path: { id: recordingId } }, body: texts }),
  getRowIds: ({ sessionId }) => [sessionId],
  getOptimisticUpdates: ({ recordingId }) => buildClosingUpdates(recordingId, 'approved'),
  describeInput: ({ patientId, texts }, { getPatientName }) => ({
    title: i18next.t('recordings:writes.approve', { name: getPatientName(patientId) }),
    details: NOTE_FIELD_NAMES.map((name) => ({
      label: i18next.t(`records:fields.${name}`),
      value: texts[name],
    })),
  }),
};

export const discardRecordingWrite: WriteDefinition<RecordingReference> = {
  kind: 'recording.discard',
  resources: ['recordings'],
  send: (api, { recordingId }) => api.DELETE('/recordings/{id}', { params: { path: { id: recordingId } } }),
  getRowIds: ({ sessionId }) => [sessionId],
  getOptimisticUpdates: ({ recordingId }) => buildClosingUpdates(recordingId, 'discarded'),
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('recordings:writes.discard', { name: getPatientName(patientId) }),
    details: [],
  }),
};
