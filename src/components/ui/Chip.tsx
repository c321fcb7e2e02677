import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Typography } from './Typography';

type ChipProps = { label: string; icon: IconName; tone: Tone };

export function Chip({ label, icon, tone }: ChipProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: usePalette().tones[tone].fill }]}>
      <Icon name={icon} size={14} color={tone} />
      <Typography variant="caption" color={tone}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
