import type { ReactNode } from 'react';

import type { ScreenProps } from '@/routes';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { RevisionList } from '../components/RevisionList';
import { noteRevisionsQuery } from '../queries';
import { NOTE_REVISION_FIELD_NAMES } from '../textFields';
import { useNote } from '../useNote';

export function NoteRevisionsScreen({ route: { params } }: ScreenProps<'NoteRevisions'>): ReactNode {
  const note = useNote(params.noteId).data;
  const query = usePaginatedQuery(noteRevisionsQuery, params.noteId);
  return <RevisionList fieldNames={NOTE_REVISION_FIELD_NAMES} currentRevision={note} query={query} />;
}
