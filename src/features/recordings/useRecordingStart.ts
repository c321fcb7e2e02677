import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { type Patient, usePatient } from '@/features/patients/queries';
import { updatePatientWrite } from '@/features/patients/writes';
import type { Session } from '@/features/scheduling/queries';
import { useServices } from '@/services/Services';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';

import { useLocalRecording, useRecorderState, useRecordingClient } from './local/useRecordingClient';
import { useRecordingList } from './recordingList';

type RecordingStart = {
  label: string;
  /** Checks the permission and the consent, starts recording, and opens the recorder. */
  openRecorder: () => Promise<void>;
};

export function useRecordingStart(session: Session): RecordingStart {
  const { t } = useTranslation('recordings');
  const navigation = useNavigation();
  const { audioRecorder } = useServices();
  const { recorder } = useRecordingClient();
  const { isTranscriptionAvailable } = useRecordingList();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();
  const outbox = useOutbox();
  const { language } = useAccount();
  const { currentDate } = useAccountCalendar();
  const patient = usePatient(session.patient).data;
  const activeRecording = useLocalRecording(useRecorderState((state) => state.recordingId));
  const isRecordingSession = activeRecording?.session.id === session.id;

  async function obtainPermission(): Promise<boolean> {
    if (await audioRecorder.requestPermission()) {
      return true;
    }
    const opensSettings = await askConfirmation({
      title: t('permission.title'),
      message: t('permission.message'),
      confirmLabel: t('permission.openSettings'),
      cancelLabel: t('notNow'),
    });
    if (opensSettings) {
      await audioRecorder.openSettings();
    }
    return false;
  }

  async function obtainConsent({
    id,
    name,
    guardian_name: guardianName,
    ...fields
  }: Patient): Promise<boolean> {
    if (fields.recording_consent_date !== null) {
      return true;
    }
    const question = t(guardianName ? 'consent.guardianQuestion' : 'consent.question', {
      name,
      guardianName,
    });
    const hasConsent = await askConfirmation({
      title: t('consent.title'),
      message: `${question}\n\n${t('consent.details')}`,
      confirmLabel: t('consent.confirm'),
      cancelLabel: t('notNow'),
    });
    if (hasConsent) {
      await outbox.queueWrite(updatePatientWrite, {
        patientId: id,
        changes: { recording_consent_date: currentDate },
      });
    }
    return hasConsent;
  }

  function confirmSwitchToActiveRecording(): Promise<boolean> {
    return askConfirmation({
      title: t('busy.title'),
      message: t('busy.message'),
      confirmLabel: t('backToRecording'),
    });
  }

  async function startRecording(): Promise<void> {
    try {
      if (patient && (await obtainPermission()) && (await obtainConsent(patient))) {
        // iOS suppresses haptics while it records.
        playCommitHaptic();
        navigation.navigate('Recorder', { recordingId: await recorder.startRecording(session, language) });
      }
    } catch {
      showToast({ message: t('errors.microphone_unavailable'), isError: true });
    }
  }

  async function openRecorder(): Promise<void> {
    if (activeRecording) {
      if (isRecordingSession || (await confirmSwitchToActiveRecording())) {
        navigation.navigate('Recorder', { recordingId: activeRecording.id });
      }
    } else if (isTranscriptionAvailable) {
      await startRecording();
    } else {
      showToast({ message: t('errors.transcription_unavailable'), isError: true });
    }
  }

  return { label: t(isRecordingSession ? 'backToRecording' : 'start'), openRecorder };
}
