import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, MAX_PINNED_FONT_SCALE, MaxFontScaleContext, SPACING } from '@/theme';

import { EdgeFade } from './EdgeFade';
import { useToastClearance } from '../overlays/toastClearance';

/** Pins the screen's main actions above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <View
      testID="screen-footer"
      onLayout={useToastClearance()}
      style={[useStyles().footer, { paddingBottom }]}
    >
      <EdgeFade />
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: palette.background,
  },
}));
