import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';

export type ImportOutcome = { importedCount: number; invalidCount: number; hasReminderConsent: boolean };

export function ResultStep({ outcome }: { outcome: ImportOutcome }): ReactNode {
  const { t } = useTranslation('patientImport');
  const navigation = useNavigation();
  const { importedCount, invalidCount, hasReminderConsent } = outcome;
  const reminderMessage = t(hasReminderConsent ? 'result.remindersOn' : 'result.remindersOff');
  return (
    <>
      <ScreenContent>
        <EmptyState
          icon="checkmark"
          title={t('result.title', { count: importedCount })}
          message={importedCount > 0 ? reminderMessage : t('result.alreadyImported')}
        >
          {invalidCount > 0 && (
            <Banner tone="warning" message={t('result.invalid', { count: invalidCount })} />
          )}
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        <ActionButton
          label={t('result.showPatients')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Patients' }, { pop: true })}
        />
      </ScreenFooter>
    </>
  );
}
