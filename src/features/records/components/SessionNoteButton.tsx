import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import type { Session } from '@/features/scheduling/queries';
import { useHasDraft } from '@/sync/drafts';

import { getNewNoteDraftName } from '../draftNames';
import { useSessionNoteId } from '../useSessionNoteId';

export function SessionNoteButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const noteId = useSessionNoteId(session);
  const newNoteParams = { patientId: session.patient, sessionId: session.id };
  const hasDraft = useHasDraft(getNewNoteDraftName(newNoteParams));

  // A draft stays reachable even if a summary or another device has since given the session a note.
  if (noteId && !hasDraft) {
    return (
      <ActionButton
        variant="secondary"
        icon="reader-outline"
        label={t('notes.open')}
        onPress={() => navigation.navigate('NoteDetail', { noteId })}
      />
    );
  }
  return (
    <ActionButton
      variant={session.status === 'done' ? 'primary' : 'secondary'}
      icon="create-outline"
      label={t(hasDraft ? 'common:drafts.continue' : 'notes.write')}
      onPress={() => navigation.navigate('WriteNote', newNoteParams)}
    />
  );
}
