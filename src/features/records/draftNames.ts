import type { RecordRoutes } from '@/routes/records';

import type { Note } from './queries';

type NewNoteParams = RecordRoutes['WriteNote'];

function getSessionDraftPrefix(patientId: string): string {
  return `session-note/${patientId}/`;
}

export function getNewNoteDraftName({
  patientId,
  sessionId,
  isClosing,
  refusedItemId,
}: NewNoteParams): string {
  return sessionId
    ? getSessionDraftPrefix(patientId) + sessionId
    : `new-note/${patientId}/${refusedItemId ?? (isClosing ? 'closing' : 'standalone')}`;
}

/** Returns the route params that reopen each draft of a new note of the patient. */
export function findNewNoteDrafts(draftNames: string[], patientId: string): NewNoteParams[] {
  const prefix = getSessionDraftPrefix(patientId);
  const sessionDrafts = draftNames
    .filter((name) => name.startsWith(prefix))
    .map((name) => ({ patientId, sessionId: name.slice(prefix.length) }));
  const otherDrafts = [false, true]
    .map((isClosing) => ({ patientId, isClosing }))
    .filter((params) => draftNames.includes(getNewNoteDraftName(params)));
  return [...sessionDrafts, ...otherDrafts];
}

export function getNoteDraftName(note: Pick<Note, 'id' | 'patient'>): string {
  return `note/${note.patient}/${note.id}`;
}

export function getFormulationDraftName(patientId: string): string {
  return `formulation/${patientId}`;
}
