import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import { Row } from '@/components/ui/Stack';
import { addMonths, type PlainMonth } from '@/utils/plainDates';

type MonthButtonsProps = { month: PlainMonth; onChange: (month: PlainMonth) => void };

export function MonthButtons({ month, onChange }: MonthButtonsProps): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <Row gap="sm">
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
    </Row>
  );
}
