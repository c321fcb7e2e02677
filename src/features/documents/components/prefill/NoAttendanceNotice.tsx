import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PersonCard } from '@/components/ui/PersonCard';

/** Replaces the form of a declaration that would list no session. */
export function NoAttendanceNotice({ patientName }: { patientName: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return (
    <Screen glow="warm">
      <ScreenHeader title={t('templates.declaration.newTitle')} exit="close" />
      <ScreenContent>
        <PersonCard name={patientName} />
        <EmptyState icon="calendar" title={t('noAttendance.title')} message={t('noAttendance.message')}>
          <ActionButton
            label={t('noAttendance.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true })}
          />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
