import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, SIZE, SPACING, useIsLargeText } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isLargeText && styles.largePill, isSelected && styles.selectedPill]}>
              <Typography variant="control" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZE.touchTarget / 2,
    backgroundColor: palette.tones.neutral.fill,
  },
  segment: { flexGrow: 1, minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, padding: 3 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: SIZE.touchTarget / 2,
  },
  largePill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  selectedPill: { backgroundColor: palette.primary },
}));
