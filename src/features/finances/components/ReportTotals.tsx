import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { convertToCents, formatAmount } from '@/utils/money';

import { FigureCard } from './FigureCard';

type CategoryTotalsProps = { label: string; amount: string; categories: Schemas['CategoryTotal'][] };

function CategoryTotals({ label, amount, categories }: CategoryTotalsProps): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <>
      <DottedSeparator />
      <Row wraps gap="xs" justify="space-between">
        <Typography variant="rowTitle">{label}</Typography>
        <Typography variant="rowTitle">{formatAmount(amount)}</Typography>
      </Row>
      <DetailList
        details={categories.map((total) => ({
          label: t(`categories.${total.category}`),
          value: formatAmount(total.amount),
        }))}
      />
    </>
  );
}

export function ReportTotals({ totals }: { totals: Schemas['ReportTotals'] }): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <FigureCard label={t('reports.balance')} cents={convertToCents(totals.balance)}>
      <CategoryTotals
        label={t('cards.received')}
        amount={totals.income_amount}
        categories={totals.income_categories}
      />
      <CategoryTotals
        label={t('cards.expenses')}
        amount={totals.expense_amount}
        categories={totals.expense_categories}
      />
    </FigureCard>
  );
}
