import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/theme';

// iOS draws a dotted border only when all four sides have one, so the line is an SVG.
export function DottedSeparator({ isVertical }: { isVertical?: boolean }): ReactNode {
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={1}
          y1={1}
          x2={isVertical ? 1 : '100%'}
          y2={isVertical ? '100%' : 1}
          stroke={usePalette().separator}
          strokeWidth={1.5}
          strokeDasharray="0.1 4"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: 2 },
  vertical: { alignSelf: 'stretch', width: 2 },
});
