import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { RecordRoutes } from '@/routes/records';
import { useSyncClient } from '@/sync/SyncClient';

import type { Note } from './queries';

// Each name contains the patient's id, by which erasing a patient finds her drafts.

export function getNewNoteDraftName({
  patientId,
  sessionId,
  isClosing,
  refusedItemId,
}: RecordRoutes['WriteNote']): string {
  return `new-note/${patientId}/${refusedItemId ?? sessionId ?? (isClosing ? 'closing' : 'standalone')}`;
}

export function getNoteDraftName(note: Note): string {
  return `note/${note.patient}/${note.id}`;
}

export function getFormulationDraftName(patientId: string): string {
  return `formulation/${patientId}`;
}

/** Checks again each time the screen gains focus, as it does when an editor closes. */
export function useHasDraft(name: string): boolean {
  const { store } = useSyncClient();
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void store.listNames('drafts').then((names) => setHasDraft(names.includes(name)));
    }, [name, store]),
  );
  return hasDraft;
}
