import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/theme';
import { convertToCents, formatCents } from '@/utils/money';

import type { FinanceSummary } from '../queries';

/** A line under the figure of a `FigureCard`, small enough for a compact one. */
export function FigureNote({ text, tone }: { text: string; tone?: Tone }): ReactNode {
  return (
    <Typography variant="secondary" color={tone} style={styles.note}>
      {text}
    </Typography>
  );
}

export function OverdueNote({ cents }: { cents: number }): ReactNode {
  const { t } = useTranslation('finances');
  return cents > 0 ? (
    <FigureNote text={t('cards.overdue', { amount: formatCents(cents) })} tone="danger" />
  ) : (
    <FigureNote text={t('cards.nothingOverdue')} />
  );
}

export function ReceivableNotes({ summary }: { summary: FinanceSummary }): ReactNode {
  const { t } = useTranslation('finances');
  const laterCents = convertToCents(summary.later_months_amount);
  return (
    <Column>
      <OverdueNote cents={convertToCents(summary.overdue_amount)} />
      {laterCents > 0 && <FigureNote text={t('cards.laterMonths', { amount: formatCents(laterCents) })} />}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { fontSize: 13 } });
