import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, type Palette, usePalette } from '@/theme';

type ScreenProps = {
  /** Warm is for sign-in and editors. */
  glow?: keyof Palette['glow'];
  children: ReactNode;
};

/** The background and top safe area. Compose it with `ScreenHeader`, `ScreenContent` or a list, and `ScreenFooter`. */
export function Screen({ glow = 'cool', children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <LinearGradient colors={[palette.glow[glow], palette.background]} style={styles.glow} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '36%' },
}));
