import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlays/OverlayProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { PatientPickerSheet } from '@/features/patients/components/PatientPickerSheet';
import type { Patient } from '@/features/patients/queries';
import { renameDraft } from '@/sync/drafts';
import { useSyncClient } from '@/sync/SyncClient';
import { playCommitHaptic } from '@/utils/haptics';

import { getNoteDraftName } from './draftNames';
import type { Note } from './queries';
import { moveNoteWrite } from './writes';

/** Returns a function that asks for a patient, moves `note` to that patient's record and leaves the screen. */
export function useNoteMove(note: Note): () => Promise<void> {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { outbox, store } = useSyncClient();
  const openOverlay = useOverlay();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();

  function confirmMove({ name }: Patient): Promise<boolean> {
    return askConfirmation({
      title: t('move.question'),
      message: t(note.session ? 'move.sessionMessage' : 'move.message', { name }),
      confirmLabel: t('move.confirm'),
    });
  }

  return async () => {
    const patient = await openOverlay<Patient>((close) => (
      <PatientPickerSheet onSelect={close} onDismiss={close} />
    ));
    if (!patient || patient.id === note.patient || !(await confirmMove(patient))) {
      return;
    }
    const { transcript, ...listedNote } = note;
    const movedNote = { ...listedNote, patient: patient.id, session: null };
    navigation.goBack();
    await outbox.queueWrite(moveNoteWrite, movedNote);
    await renameDraft(store, getNoteDraftName(note), getNoteDraftName(movedNote));
    playCommitHaptic();
    showToast({ message: t('move.done', { name: patient.name }) });
  };
}
