import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, createStyleHook, RADIUS, SPACING } from '@/theme';

import { CircleButton } from '../ui/CircleButton';
import { Row } from '../ui/Stack';
import { Typography } from '../ui/Typography';

type BottomSheetProps = {
  title: string;
  onDismiss: () => void;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/** Open it through `useOverlay`. */
export function BottomSheet({ title, onDismiss, isFullHeight, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden onPress={() => onDismiss()} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onDismiss()}
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.sheet, isFullHeight && styles.fullHeight]}
        >
          <Row gap="md" justify="space-between" style={styles.header}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            <CircleButton icon="close" label={t('actions.close')} onPress={onDismiss} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.sheet,
  },
  fullHeight: { flex: 1 },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
