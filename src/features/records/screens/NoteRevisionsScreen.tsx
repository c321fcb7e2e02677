import type { ReactNode } from 'react';

import type { ScreenProps } from '@/routes';
import { useRowById } from '@/sync/useRowById';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { RevisionList } from '../components/RevisionList';
import { noteByIdQuery, noteRevisionsQuery } from '../queries';
import { NOTE_REVISION_FIELD_NAMES } from '../textFields';

export function NoteRevisionsScreen({ route: { params } }: ScreenProps<'NoteRevisions'>): ReactNode {
  const note = useRowById(noteByIdQuery, params.noteId).data;
  const query = usePaginatedQuery(noteRevisionsQuery, params.noteId);
  return <RevisionList fieldNames={NOTE_REVISION_FIELD_NAMES} currentRevision={note} query={query} />;
}
