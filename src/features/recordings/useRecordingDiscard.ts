import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Session } from '@/features/scheduling/queries';
import { useSyncClient } from '@/sync/SyncClient';

import { useRecordingClient } from './local/useRecordingClient';
import { getDraftName } from './useSummaryForm';
import { discardRecordingWrite } from './writes';

/** Returns a function that asks, erases the recording wherever it is by then, and leaves the screen. */
export function useRecordingDiscard(recordingId: string, session: Session): () => Promise<void> {
  const { t } = useTranslation(['recordings', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();
  const syncClient = useSyncClient();
  const { recorder, store } = useRecordingClient();

  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    navigation.goBack();
    const localRecording = store.findRecording(recordingId);
    if (localRecording) {
      await recorder.discardRecording(localRecording);
    }
    if (!localRecording || localRecording.stage === 'queued') {
      await syncClient.outbox.queueWrite(discardRecordingWrite, {
        recordingId,
        sessionId: session.id,
        patientId: session.patient,
      });
    }
    await syncClient.store.removeEntry('drafts', getDraftName(recordingId, session));
    showToast({ message: t('states.discarded') });
  };
}
