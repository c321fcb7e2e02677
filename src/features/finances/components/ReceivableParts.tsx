import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { convertToCents } from '@/utils/money';
import type { PlainMonth } from '@/utils/plainDates';

import { OverdueNote } from './OverdueNote';
import { formatAmount, formatMonth } from '../entryTexts';
import type { FinanceSummary } from '../queries';

export function ReceivableParts({
  summary,
  month,
}: {
  summary: FinanceSummary;
  month: PlainMonth;
}): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <Column>
      <OverdueNote cents={convertToCents(summary.overdue_amount)} />
      {convertToCents(summary.later_months_amount) > 0 && (
        <Typography variant="secondary">
          {t('cards.laterMonths', {
            amount: formatAmount(summary.later_months_amount),
            month: formatMonth(month),
          })}
        </Typography>
      )}
    </Column>
  );
}
