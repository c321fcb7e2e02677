import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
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
        <Row gap="sm" align="flex-start" justify="space-between">
          <Typography variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          <Typography variant="rowTitle" style={styles.amount}>
            {formatCents(cents)}
          </Typography>
        </Row>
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
  title: { flex: 1, minWidth: 0 },
  details: { columnGap: SPACING.sm },
  amount: { flexShrink: 0, maxWidth: '65%', textAlign: 'right' },
});
