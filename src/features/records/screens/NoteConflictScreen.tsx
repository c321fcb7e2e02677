import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { useServerQuery } from '@/sync/useServerQuery';

import { ConflictForm } from '../components/ConflictForm';
import { getNoteDraftName } from '../draftNames';
import { conflictingNoteQuery } from '../queries';
import { NOTE_REVISION_FIELD_NAMES } from '../textFields';
import { editNoteWrite } from '../writes';

export function NoteConflictScreen({ route }: ScreenProps<'NoteConflict'>): ReactNode {
  const { noteId, localText, refusedItemId } = route.params;
  const { outbox, store } = useSyncClient();
  const query = useServerQuery(conflictingNoteQuery, { id: noteId, routeKey: route.key });
  const note = query.data;

  if (!note) {
    return <FallbackScreen query={query} />;
  }
  return (
    <ConflictForm
      fieldNames={NOTE_REVISION_FIELD_NAMES}
      localText={localText}
      remoteText={note}
      refetchRemoteText={query.refetch}
      saveResolution={async (edit) => {
        await outbox.submitWrite(editNoteWrite, { noteId, patientId: note.patient, edit }, refusedItemId);
        // With a refused item, a stored draft is a later edit than `localText`.
        if (!refusedItemId) {
          await store.removeEntry('drafts', getNoteDraftName(note));
        }
      }}
    />
  );
}
