import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { removeRow } from '@/utils/rows';

import { documentQuery, documentsQuery, documentTemplatesQuery, type PatientDocument } from './queries';

export type DraftText = Schemas['DocumentText'];
type DraftReference = { documentId: string; patientId: string };

/** Headings and an added recording clause appear once the server has laid the text out. */
function applyDraftText(document: PatientDocument, text: DraftText): PatientDocument {
  const lines = text.body.split('\n').filter((line) => line.trim());
  const content = {
    ...document.content,
    paragraphs: lines.map((line) => ({ text: line, is_heading: false })),
    recording_clause: text.has_recording_clause ? document.content.recording_clause : [],
  };
  return { ...document, ...text, content };
}

export const updateDraftWrite: WriteDefinition<DraftReference & { text: DraftText }> = {
  kind: 'document.update',
  resources: ['documents'],
  send: (api, { documentId, text }) =>
    api.PATCH('/documents/{id}', { params: { path: { id: documentId } }, body: text }),
  getRowIds: ({ documentId }) => [documentId],
  getOptimisticUpdates: ({ documentId, text }) => [
    updateQuery(documentQuery, (document) =>
      document.id === documentId && document.state === 'draft' ? applyDraftText(document, text) : document,
    ),
  ],
  describeInput: ({ patientId, text }, { getPatientName }) => ({
    title: i18next.t('documents:writes.updateDraft', { name: getPatientName(patientId) }),
    details: [{ label: i18next.t('documents:editor.body'), value: text.body }],
  }),
};

export const deleteDraftWrite: WriteDefinition<DraftReference> = {
  kind: 'document.delete',
  resources: ['documents'],
  send: (api, { documentId }) => api.DELETE('/documents/{id}', { params: { path: { id: documentId } } }),
  getRowIds: ({ documentId }) => [documentId],
  getOptimisticUpdates: ({ documentId }) => [
    updateQuery(documentsQuery, (documents) => removeRow(documents, documentId)),
  ],
  describeInput: ({ patientId }, { getPatientName }) => ({
    title: i18next.t('documents:writes.deleteDraft', { name: getPatientName(patientId) }),
    details: [],
  }),
};

export const saveWordingWrite: WriteDefinition<Schemas['DocumentTemplateRequest']> = {
  kind: 'documentTemplate.save',
  resources: ['document-templates'],
  send: (api, body) => api.PUT('/document-templates', { body }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ template, text }) => [
    updateQuery(documentTemplatesQuery, (wordings) =>
      wordings.map((wording) => (wording.template === template ? { ...wording, text } : wording)),
    ),
  ],
  describeInput: ({ template, text }) => ({
    title: i18next.t('documents:writes.saveWording'),
    details: [{ label: i18next.t(`documents:templates.${template}.name`), value: text }],
  }),
  getEditRoute: ({ template }, refusedItemId) => ({
    name: 'EditDocumentTemplate',
    params: { template, refusedItemId },
  }),
};
