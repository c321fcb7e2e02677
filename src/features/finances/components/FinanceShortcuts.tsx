import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import type { PlainMonth } from '@/utils/plainDates';

export function FinanceShortcuts({ month }: { month: PlainMonth }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  return (
    <>
      <CircleButton
        showsLabel
        icon="albums-outline"
        label={t('shortcuts.packages')}
        onPress={() => navigation.navigate('Packages')}
      />
      <CircleButton
        showsLabel
        icon="receipt-outline"
        label={t('shortcuts.invoices')}
        onPress={() => navigation.navigate('Invoices')}
      />
      <CircleButton
        showsLabel
        icon="document-text-outline"
        label={t('shortcuts.reports')}
        onPress={() => navigation.navigate('FinanceReports', { month })}
      />
    </>
  );
}
