import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CircleButton } from '@/components/ui/CircleButton';
import { formatMonth } from '@/utils/dateFormatting';
import { addMonths, getYear, type PlainMonth } from '@/utils/plainDates';
import { capitalizeText } from '@/utils/text';

type MonthHeaderProps = { month: PlainMonth; exit?: 'back'; onChange: (month: PlainMonth) => void };

export function MonthHeader({ month, exit, onChange }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <ScreenHeader
      title={t('monthTitle', { month: capitalizeText(formatMonth(month)), year: getYear(month) })}
      exit={exit}
    >
      <CircleButton
        icon="chevron-back"
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <CircleButton
        icon="chevron-forward"
        label={t('nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </ScreenHeader>
  );
}
