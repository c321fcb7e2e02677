import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SIZE, SPACING } from '@/theme';
import { formatAmount } from '@/utils/money';
import type { PlainMonth } from '@/utils/plainDates';

import type { FinanceSummary } from '../queries';

/** The month's expenses and balance on one line, which leaves the first entries in view. */
export function BalanceCard({ summary, month }: { summary: FinanceSummary; month: PlainMonth }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const figures = [
    { figure: 'expenses', amount: summary.paid_expense_amount },
    { figure: 'payable', amount: summary.pending_expense_amount },
    { figure: 'balance', amount: summary.balance },
  ] as const;
  return (
    <Card style={styles.card}>
      {figures.map(({ figure, amount }) => (
        <Touchable
          key={figure}
          onPress={() => navigation.navigate('MonthFigure', { month, figure })}
          style={styles.figure}
        >
          <Typography variant="label">{t(`cards.${figure}`)}</Typography>
          <Typography variant="rowTitle" style={styles.amount}>
            {formatAmount(amount)}
          </Typography>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACING.sm - 2 },
  figure: { flexGrow: 1, justifyContent: 'center', minHeight: SIZE.touchTarget },
  amount: { fontSize: 15 },
});
