import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '@/theme';

import { EdgeFade } from './EdgeFade';

/** Pins the screen's main actions above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <View style={[useStyles().footer, { paddingBottom }]}>
      <EdgeFade />
      {children}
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
