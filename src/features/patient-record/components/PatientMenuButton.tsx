import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/overlays/MenuButton';
import { useToast } from '@/components/overlays/ToastProvider';
import { usePatientErasure } from '@/features/account-data/usePatientErasure';
import type { Patient } from '@/features/patients/queries';
import { updatePatientWrite } from '@/features/patients/writes';
import { useUnsentRecordings } from '@/features/recordings/useUnsentRecordings';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { formatDate } from '@/utils/dateFormatting';
import { formatPhone } from '@/utils/phone';
import type { PlainDate } from '@/utils/plainDates';

import { usePatientArchiving } from '../usePatientArchiving';

export function PatientMenuButton({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('patientRecord');
  const navigation = useNavigation();
  const outbox = useOutbox();
  const showToast = useToast();
  const { formatInstant, toLocal } = useAccountCalendar();
  const nextStart = useUpcomingSummary(patient.id)?.next_start;
  const { archivePatient, restorePatient } = usePatientArchiving(patient);
  const erasePatient = usePatientErasure();
  const { eraseRecordings } = useUnsentRecordings();
  const { id: patientId, recording_consent_date: consentDate } = patient;

  function setConsentDate(date: PlainDate | null): Promise<void> {
    return outbox.queueWrite(updatePatientWrite, { patientId, changes: { recording_consent_date: date } });
  }

  async function withdrawConsent(): Promise<void> {
    await setConsentDate(null);
    showToast({ message: t('menu.consentWithdrawn'), onUndo: () => setConsentDate(consentDate) });
  }

  async function eraseWithRecordings(): Promise<void> {
    if (await erasePatient(patient)) {
      await eraseRecordings(patientId);
    }
  }

  return (
    <MenuButton
      title={patient.name}
      items={[
        {
          icon: 'create-outline',
          label: t('menu.edit'),
          description: formatPhone(patient.phone),
          onPress: () => navigation.navigate('EditPatient', { patientId }),
        },
        nextStart !== undefined && {
          icon: 'time-outline',
          label: t('menu.showNextSession'),
          description: formatInstant(nextStart),
          onPress: () =>
            navigation.navigate(
              'Tabs',
              { screen: 'Agenda', params: { date: toLocal(nextStart).date } },
              { pop: true },
            ),
        },
        !patient.archived && {
          icon: 'calendar-clear-outline',
          label: t('menu.book'),
          onPress: () => navigation.navigate('NewSession', { patientId }),
        },
        consentDate !== null && {
          icon: 'mic-off-outline',
          label: t('menu.withdrawConsent'),
          description: t('menu.consentDate', { date: formatDate(consentDate, 'long') }),
          onPress: withdrawConsent,
        },
        patient.archived
          ? { icon: 'arrow-undo-outline', label: t('menu.restore'), onPress: restorePatient }
          : { icon: 'archive-outline', label: t('menu.archive'), onPress: archivePatient },
        {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('menu.erase'),
          onPress: eraseWithRecordings,
        },
      ]}
    />
  );
}
