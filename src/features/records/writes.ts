import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition, type WriteDescription } from '@/sync/definitions';
import { prependRow, removeRow, updateRow } from '@/utils/rows';

import { formulationQuery, type Note, noteByIdQuery, patientNotesQuery, sessionNotesQuery } from './queries';
import { formatFieldValue, NOTE_REVISION_FIELD_NAMES, type RevisionMetadata } from './textFields';

type EditRequest = Schemas['NoteEditRequest'] | Schemas['FormulationEditRequest'];

function buildPendingNote(request: Schemas['ProgressNoteRequest']): Note {
  const currentInstant = new Date().toISOString();
  return {
    ...request,
    session: request.session ?? null,
    is_closing: request.is_closing ?? false,
    ai_generated: false,
    revision_id: request.id,
    revision_number: 1,
    created_at: currentInstant,
    updated_at: currentInstant,
  };
}

function applyEdit<Text extends RevisionMetadata>(text: Text, edit: EditRequest): Text {
  const { base_revision_id: baseRevisionId, conflicting_text: conflictingText, ...changes } = edit;
  if (text.revision_id !== baseRevisionId) {
    return text;
  }
  const revisionNumber = text.revision_number + (conflictingText ? 2 : 1);
  return { ...text, ...changes, revision_number: revisionNumber, updated_at: new Date().toISOString() };
}

function sortNotes(notes: Note[]): Note[] {
  return [...notes].sort((first, second) => second.clinical_date.localeCompare(first.clinical_date));
}

function describeNoteText(text: Schemas['NoteTextRequest']): WriteDescription['details'] {
  return NOTE_REVISION_FIELD_NAMES.map((name) => ({
    label: i18next.t(`records:fields.${name}`),
    value: formatFieldValue(name, text[name]),
  }));
}

export const createNoteWrite: WriteDefinition<Schemas['ProgressNoteRequest']> = {
  kind: 'note.create',
  resources: ['notes'],
  send: (api, body) => api.POST('/notes', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates(request) {
    const note = buildPendingNote(request);
    return [
      updateQuery(patientNotesQuery, (notes, patientId) =>
        patientId === note.patient ? sortNotes(prependRow(notes, note)) : notes,
      ),
      updateQuery(noteByIdQuery, (notes, noteId) => (noteId === note.id ? prependRow(notes, note) : notes)),
      // The session's month is unknown here. Entries are looked up by session, so other months are unaffected.
      updateQuery(sessionNotesQuery, (entries) =>
        note.session
          ? [
              ...entries.filter(({ session }) => session !== note.session),
              { session: note.session, note: note.id },
            ]
          : entries,
      ),
    ];
  },
  describeInput: (request, { getPatientName }) => ({
    title: i18next.t('records:writes.createNote', { name: getPatientName(request.patient) }),
    details: describeNoteText(request),
  }),
  getEditRoute: (note, refusedItemId) => ({
    name: 'WriteNote',
    params: { patientId: note.patient, isClosing: note.is_closing, refusedItemId },
  }),
};

export const editNoteWrite: WriteDefinition<{
  noteId: string;
  patientId: string;
  edit: Schemas['NoteEditRequest'];
}> = {
  kind: 'note.edit',
  resources: ['notes'],
  send: (api, { noteId, edit }) => api.PUT('/notes/{id}', { params: { path: { id: noteId } }, body: edit }),
  getRowIds: ({ noteId }) => [noteId],
  getOptimisticUpdates({ noteId, edit }) {
    const updateNotes = (notes: Note[]): Note[] =>
      sortNotes(notes.map((note) => (note.id === noteId ? applyEdit(note, edit) : note)));
    return [updateQuery(patientNotesQuery, updateNotes), updateQuery(noteByIdQuery, updateNotes)];
  },
  describeInput: ({ patientId, edit }, { getPatientName }) => ({
    title: i18next.t('records:writes.editNote', { name: getPatientName(patientId) }),
    details: describeNoteText(edit.conflicting_text ?? edit),
  }),
  // A refused resolution starts again from this device's own text, which is stored nowhere else.
  getEditRoute: ({ noteId, edit }, refusedItemId) => ({
    name: 'NoteConflict',
    params: { noteId, localText: edit.conflicting_text ?? edit, refusedItemId },
  }),
};

/** The input is the note as it is after the move, so that its new record lists it before it syncs. */
export const moveNoteWrite: WriteDefinition<Schemas['ProgressNote']> = {
  kind: 'note.move',
  resources: ['notes'],
  send: (api, { id, patient }) =>
    api.POST('/notes/{id}/move', { params: { path: { id } }, body: { patient } }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: (note) => [
    updateQuery(patientNotesQuery, (notes, patientId) =>
      patientId === note.patient ? sortNotes(prependRow(notes, note)) : removeRow(notes, note.id),
    ),
    updateQuery(noteByIdQuery, (notes, noteId) =>
      noteId === note.id
        ? updateRow(prependRow(notes, note), noteId, { patient: note.patient, session: null })
        : notes,
    ),
    updateQuery(sessionNotesQuery, (entries) => entries.filter((entry) => entry.note !== note.id)),
  ],
  describeInput: ({ patient }, { getPatientName }) => ({
    title: i18next.t('records:move.done', { name: getPatientName(patient) }),
    details: [],
  }),
};

/** The patient's own id would also show "pending sync" on the patient. */
export function getFormulationRowId(patientId: string): string {
  return `formulation/${patientId}`;
}

export const editFormulationWrite: WriteDefinition<{
  patientId: string;
  edit: Schemas['FormulationEditRequest'];
}> = {
  kind: 'formulation.edit',
  resources: ['formulations'],
  send: (api, { patientId, edit }) =>
    api.PUT('/formulations/{id}', { params: { path: { id: patientId } }, body: edit }),
  getRowIds: ({ patientId }) => [getFormulationRowId(patientId)],
  getOptimisticUpdates: ({ patientId, edit }) => [
    updateQuery(formulationQuery, (formulation, id) =>
      id === patientId ? applyEdit(formulation, edit) : formulation,
    ),
  ],
  describeInput: ({ patientId, edit }, { getPatientName }) => ({
    title: i18next.t('records:writes.editFormulation', { name: getPatientName(patientId) }),
    details: [{ label: i18next.t('records:fields.body'), value: (edit.conflicting_text ?? edit).body }],
  }),
  getEditRoute: ({ patientId, edit }, refusedItemId) => ({
    name: 'FormulationConflict',
    params: { patientId, localText: edit.conflicting_text ?? edit, refusedItemId },
  }),
};
