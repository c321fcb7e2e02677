import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, usePalette } from '@/theme';

/** Fades scrolling content out above the bar that contains it. */
export function EdgeFade(): ReactNode {
  const { background } = usePalette();
  return <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -SPACING.md,
    left: 0,
    right: 0,
    height: SPACING.md,
    pointerEvents: 'none',
  },
});
