import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';

/** The calls to action of an account that has no patient. */
export function FirstPatientActions(): ReactNode {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  return (
    <>
      <ActionButton label={t('addFirst')} onPress={() => navigation.navigate('NewPatient', {})} />
      <ActionButton
        variant="secondary"
        label={t('import')}
        onPress={() => navigation.navigate('PatientImport')}
      />
    </>
  );
}
