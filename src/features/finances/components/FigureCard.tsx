import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';
import { formatCents } from '@/utils/money';

const MIN_COMPACT_WIDTH = 150;

type FigureCardProps = {
  label: string;
  cents: number;
  /** Compact cards share a wrapping `Row`. */
  isCompact?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

export function FigureCard({ label, cents, isCompact, onPress, children }: FigureCardProps): ReactNode {
  const flexBasis = MIN_COMPACT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card onPress={onPress} style={isCompact && [styles.compact, { flexBasis }]}>
      <Column style={styles.figure}>
        <Typography variant="label">{label}</Typography>
        <Typography variant={isCompact ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(cents)}
        </Typography>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { flexGrow: 1, flexShrink: 1, gap: 1, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  figure: { gap: 2 },
});
