import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountLine } from '@/components/ui/AmountLine';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAX_PINNED_FONT_SCALE, SIZE, SPACING, type Tone } from '@/theme';
import { formatCents } from '@/utils/money';

export const ROW_ACTION_SIZE = { width: 76, height: 28 };

type AmountRowProps = {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  cents: number;
  note?: { text: string; tone: Tone };
  chip?: ReactNode;
  /** A button of `ROW_ACTION_SIZE`. It overlays the row under the amount, since buttons cannot nest. */
  action?: ReactElement;
  onPress: () => void;
};

export function AmountRow({
  leading,
  title,
  subtitle,
  cents,
  note,
  chip,
  action,
  onPress,
}: AmountRowProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_PINNED_FONT_SCALE);
  const actionWidth = ROW_ACTION_SIZE.width * fontScale;
  return (
    <View>
      <Touchable onPress={() => onPress()} style={styles.row}>
        {leading}
        <Column isFlexible style={styles.texts}>
          <AmountLine title={title} amountText={formatCents(cents)} />
          <Row wraps style={[styles.details, action && [styles.besideAction, { marginRight: actionWidth }]]}>
            <Typography variant="secondary">{subtitle}</Typography>
            {note && (
              <Typography variant="secondary" color={note.tone}>
                {note.text}
              </Typography>
            )}
            {chip}
          </Row>
        </Column>
      </Touchable>
      {action && <View style={[styles.action, { width: actionWidth }]}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { gap: 2 },
  details: { justifyContent: 'space-between', columnGap: SPACING.sm },
  besideAction: {
    justifyContent: 'flex-start',
    minHeight: ROW_ACTION_SIZE.height,
    alignContent: 'center',
    paddingRight: SPACING.xs,
  },
  action: { position: 'absolute', right: 0, bottom: 2 },
});
