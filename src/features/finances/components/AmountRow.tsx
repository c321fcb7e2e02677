import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { AmountLine } from '@/components/ui/AmountLine';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SIZE, SPACING, type Tone } from '@/theme';
import { formatCents } from '@/utils/money';

type AmountRowProps = {
  /** It is outside the pressable area, so it can be a button. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  cents: number;
  note?: { text: string; tone: Tone };
  /** Shows "pending sync" while a write to this id is in the outbox. */
  rowId?: string;
  onPress: () => void;
};

export function AmountRow({
  leading,
  title,
  subtitle,
  cents,
  note,
  rowId,
  onPress,
}: AmountRowProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Touchable onPress={() => onPress()} style={styles.content}>
        <AmountLine title={title} amountText={formatCents(cents)} />
        <Row wraps justify="space-between" style={styles.details}>
          <Typography variant="secondary">{subtitle}</Typography>
          {note && (
            <Typography variant="secondary" color={note.tone}>
              {note.text}
            </Typography>
          )}
        </Row>
        {rowId !== undefined && (
          <Column align="flex-start">
            <PendingSyncChip rowId={rowId} />
          </Column>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: 1,
    justifyContent: 'center',
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm + 2,
  },
  details: { columnGap: SPACING.sm },
});
