import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import type { Patient } from '@/features/patients/queries';

export function ExportRecordButton({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <CircleButton
      icon="share-outline"
      label={t('export.open')}
      onPress={() => navigation.navigate('ExportRecord', { patientId: patient.id })}
    />
  );
}
