import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Patient } from '@/features/patients/queries';
import { useClosingNoteOffer } from '@/features/records/useClosingNoteOffer';
import { archivePatientWrite, restorePatientWrite } from '@/features/scheduling/patientWrites';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

export function usePatientArchiving(
  patient: Patient,
): Record<'archivePatient' | 'restorePatient', () => Promise<void>> {
  const { t } = useTranslation('patientRecord');
  const outbox = useOutbox();
  const showToast = useToast();
  const { askQuestion } = useDialogs();
  const offerClosingNote = useClosingNoteOffer();
  const futureSessionCount = useUpcomingSummary(patient.id)?.session_count ?? 0;

  async function archivePatient(): Promise<void> {
    const cancelsFutureSessions = await askQuestion({
      title: t('archive.title', { name: getFirstName(patient.name) }),
      message: t('archive.message'),
      answers:
        futureSessionCount > 0
          ? [
              { value: true, label: t('archive.cancelSessions', { count: futureSessionCount }) },
              { value: false, label: t('archive.keepSessions') },
            ]
          : [{ value: false, label: t('menu.archive') }],
    });
    if (cancelsFutureSessions !== undefined) {
      await outbox.queueWrite(archivePatientWrite, { patientId: patient.id, cancelsFutureSessions });
      playCommitHaptic();
      await offerClosingNote(patient);
    }
  }

  async function restorePatient(): Promise<void> {
    await outbox.queueWrite(restorePatientWrite, { patientId: patient.id });
    showToast({ message: t('archive.restored') });
  }

  return { archivePatient, restorePatient };
}
