import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import type { FinanceRoutes } from '@/routes/finances';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatMonth } from '@/utils/dateFormatting';
import { sumCents } from '@/utils/money';

import { EntryDayList } from '../components/EntryDayList';
import { FigureCard } from '../components/FigureCard';
import { isPayable, sumSignedCents } from '../entries';
import { type Entry, monthEntriesQuery } from '../queries';

const PREDICATES_BY_FIGURE: Record<FinanceRoutes['MonthFigure']['figure'], (entry: Entry) => boolean> = {
  received: ({ status }) => status === 'received',
  expenses: ({ status }) => status === 'paid',
  payable: isPayable,
  balance: ({ status }) => status !== 'pending',
};

/** Lists the entries that one of the month's figures sums. */
export function MonthFigureScreen({ route }: ScreenProps<'MonthFigure'>): ReactNode {
  const { t } = useTranslation('finances');
  const { month, figure } = route.params;
  const query = useServerQuery(monthEntriesQuery, month);
  const entries = query.data?.filter(PREDICATES_BY_FIGURE[figure]);
  const sumEntries = figure === 'balance' ? sumSignedCents : sumCents;
  return (
    <Screen>
      <ScreenHeader title={t(`cards.${figure}`)} exit="back" />
      <EntryDayList
        query={{ ...query, data: entries }}
        header={
          entries && (
            <FigureCard label={formatMonth(month, 'monthYear')} cents={sumEntries(entries)}>
              <Typography variant="secondary">{t(`figures.${figure}`)}</Typography>
            </FigureCard>
          )
        }
        emptyState={
          <EmptyState
            icon="wallet"
            title={t('figures.emptyTitle')}
            message={t(figure === 'payable' ? 'figures.nothingPayable' : 'figures.nothingSettled')}
          />
        }
      />
    </Screen>
  );
}
