import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useToastClearance } from '../overlays/toastClearance';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + SPACING.xxl;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View onLayout={useToastClearance()} style={styles.container}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name="add" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { position: 'absolute', right: SPACING.lg, bottom: 0, paddingBottom: SPACING.md },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    borderRadius: RADIUS.full,
    backgroundColor: palette.primary,
    boxShadow: palette.shadow.raised,
  },
}));
