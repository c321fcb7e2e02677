import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  createStyleHook,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
} from '@/theme';

import { usePinnedHeight } from './toastClearance';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export type Toast = { message: string; isError?: boolean; onUndo?: () => void };

export function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = Math.max(usePinnedHeight(), useSafeAreaInsets().bottom, SPACING.sm) + SPACING.sm;

  function undoAction(): void {
    onHide();
    toast.onUndo?.();
  }

  return (
    <KeyboardStickyView
      testID="toast"
      role="status"
      pointerEvents="box-none"
      style={[styles.container, { bottom }]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={styles.toast}
      >
        <Row gap="sm" style={styles.message}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
          <Typography variant="control" color="onPrimary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {toast.message}
          </Typography>
        </Row>
        {toast.onUndo && (
          <Touchable onPress={undoAction} style={styles.undoButton}>
            <Typography variant="rowTitle" color="onPrimary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {t('actions.undo')}
            </Typography>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  // It is only as wide as its text, which tells it from a primary button under it.
  toast: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    backgroundColor: palette.primary,
    boxShadow: palette.shadow.raised,
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  undoButton: { justifyContent: 'center', minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
}));
