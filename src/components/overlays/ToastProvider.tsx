import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// Clears the tab bar with its floating button, and a footer of two buttons.
const BOTTOM_OFFSET = 144;

type Toast = { message: string; isError?: boolean; onUndo?: () => void };

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    toast?.onUndo?.();
    setToast(undefined);
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          pointerEvents="box-none"
          entering={FadeInDown.duration(180)}
          style={[styles.toast, { bottom }]}
        >
          <Row isFlexible gap="sm" style={styles.message}>
            <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
            <Typography variant="control" color="onPrimary">
              {toast.message}
            </Typography>
          </Row>
          {toast.onUndo && (
            <Touchable onPress={undoAction} style={styles.undoButton}>
              <Typography variant="rowTitle" color="onPrimary">
                {t('actions.undo')}
              </Typography>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    minHeight: SIZE.field,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primary,
    boxShadow: palette.shadow.raised,
  },
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, pointerEvents: 'none' },
  undoButton: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
