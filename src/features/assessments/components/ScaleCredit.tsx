import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { FONT_FAMILY, SPACING } from '@/theme';

import type { Scale } from '../queries';

export function ScaleCredit({ scale }: { scale: Scale }): ReactNode {
  return (
    <Typography variant="caption" color="textSecondary" style={styles.credit}>
      {`${scale.name}. ${scale.credit}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: SPACING.xs, fontFamily: FONT_FAMILY.regular },
});
