import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { usePalette } from '@/theme';

import { Row } from './Stack';

export const SEGMENT_COUNT = 34;

const SEGMENT_HEIGHT = 18;
const MIN_LEVEL_HEIGHT = 8;
const MAX_LEVEL_HEIGHT = 96;

type SegmentedProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Makes it a level meter: every segment is filled, and as tall as its level from 0 to 1. */
  levels?: number[];
};

export function SegmentedProgressBar({ label, progress, levels }: SegmentedProgressBarProps): ReactNode {
  const palette = usePalette();
  const filledCount = levels ? SEGMENT_COUNT : Math.round(progress * SEGMENT_COUNT);
  const getHeight = (index: number): number =>
    levels ? Math.max((levels[index] ?? 0) * MAX_LEVEL_HEIGHT, MIN_LEVEL_HEIGHT) : SEGMENT_HEIGHT;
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
      style={levels && styles.levelMeter}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { height: getHeight(index), backgroundColor: getColor(index) }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 4, borderRadius: 2 },
  levelMeter: { height: MAX_LEVEL_HEIGHT },
});
