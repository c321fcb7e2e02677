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

import { EntryDayList } from '../components/EntryDayList';
import { FigureCard } from '../components/FigureCard';
import { sumSignedCents } from '../entries';
import { type Entry, monthEntriesQuery } from '../queries';

const STATUSES_BY_FIGURE: Record<FinanceRoutes['MonthFigure']['figure'], Entry['status'][]> = {
  received: ['received'],
  expenses: ['paid'],
  balance: ['received', 'paid'],
};

/** Lists the settled entries that make up one of the month's cards. */
export function MonthFigureScreen({ route }: ScreenProps<'MonthFigure'>): ReactNode {
  const { t } = useTranslation('finances');
  const { month, figure } = route.params;
  const query = useServerQuery(monthEntriesQuery, month);
  const entries = query.data?.filter(({ status }) => STATUSES_BY_FIGURE[figure].includes(status));
  return (
    <Screen>
      <ScreenHeader title={t(`cards.${figure}`)} exit="back" />
      <EntryDayList
        query={{ ...query, data: entries }}
        header={
          entries && (
            <FigureCard label={formatMonth(month, 'monthYear')} cents={sumSignedCents(entries)}>
              <Typography variant="secondary">{t(`figures.${figure}`)}</Typography>
            </FigureCard>
          )
        }
        emptyState={
          <EmptyState icon="wallet" title={t('figures.emptyTitle')} message={t('figures.emptyMessage')} />
        }
      />
    </Screen>
  );
}
