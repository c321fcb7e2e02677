import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { usePalette } from '@/theme';

import { Row } from './Stack';

const SEGMENT_COUNT = 34;

type SegmentedProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function SegmentedProgressBar({ label, progress }: SegmentedProgressBarProps): ReactNode {
  const palette = usePalette();
  const filledCount = Math.round(progress * SEGMENT_COUNT);
  const getColor = (index: number): string =>
    index < filledCount
      ? interpolateColor(index, [0, filledCount], [...palette.progressGradient])
      : palette.track;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      justify="space-between"
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getColor(index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { width: 4, height: 18, borderRadius: 2 } });
