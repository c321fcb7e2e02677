import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import type { Patient } from '@/features/patients/queries';
import { getFirstName } from '@/utils/text';

export function useClosingNoteOffer(): (patient: Patient) => Promise<void> {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();

  return async (patient) => {
    const isAccepted = await askConfirmation({
      title: t('closing.question'),
      message: t('closing.message', { name: getFirstName(patient.name) }),
      confirmLabel: t('closing.write'),
      cancelLabel: t('closing.decline'),
    });
    if (isAccepted) {
      navigation.navigate('WriteNote', { patientId: patient.id, isClosing: true });
    }
  };
}
