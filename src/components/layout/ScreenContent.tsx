import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { useRefreshControl } from './useRefreshControl';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';

type ScreenContentProps = { onRefresh?: () => Promise<unknown>; children: ReactNode };

export function ScreenContent({ onRefresh, children }: ScreenContentProps): ReactNode {
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
