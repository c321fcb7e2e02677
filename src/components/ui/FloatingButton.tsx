import type { ReactNode } from 'react';

import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + SPACING.xxl;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().button}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    borderRadius: RADIUS.full,
    backgroundColor: palette.primary,
    boxShadow: palette.shadow.raised,
  },
}));
