import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Row } from '@/components/ui/Stack';
import { convertToCents, formatAmount } from '@/utils/money';
import type { PlainMonth } from '@/utils/plainDates';
import { joinDetails } from '@/utils/text';

import { BalanceCard } from './BalanceCard';
import { FigureCard } from './FigureCard';
import { FigureNote, ReceivableNotes } from './FigureNotes';
import type { FinanceSummary } from '../queries';

export function SummaryCards({ summary, month }: { summary: FinanceSummary; month: PlainMonth }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const receivedCents = convertToCents(summary.received_amount);
  const projectedCents = convertToCents(summary.projected_amount);
  const progress = projectedCents > 0 ? receivedCents / projectedCents : 0;
  const progressText = t('cards.receivedShare', { percent: Math.round(progress * 100) });
  return (
    <>
      <FigureCard
        label={t('cards.projection')}
        cents={projectedCents}
        onPress={() => navigation.navigate('Projection', { month })}
      >
        <View aria-hidden>
          <SegmentedProgressBar label={progressText} progress={progress} />
        </View>
        <FigureNote
          text={joinDetails(
            progressText,
            t('cards.stillBooked', { amount: formatAmount(summary.open_session_amount) }),
          )}
        />
      </FigureCard>
      <Row wraps gap="md" align="stretch">
        <FigureCard
          isCompact
          label={t('cards.received')}
          cents={receivedCents}
          onPress={() => navigation.navigate('MonthFigure', { month, figure: 'received' })}
        >
          <FigureNote text={t('entryCount', { count: summary.received_entry_count })} />
        </FigureCard>
        <FigureCard
          isCompact
          label={t('cards.receivable')}
          cents={convertToCents(summary.receivable_amount)}
          onPress={() => navigation.navigate('Receivable', { month })}
        >
          <ReceivableNotes summary={summary} />
        </FigureCard>
      </Row>
      <BalanceCard summary={summary} month={month} />
    </>
  );
}
