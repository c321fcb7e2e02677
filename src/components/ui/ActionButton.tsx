import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyleHook, SIZE, SPACING, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ForegroundColor, getForegroundColor, Typography } from './Typography';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'link';

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  plain: 'text',
  link: 'accentText',
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator color={getForegroundColor(palette, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Typography variant="rowTitle" color={color} isCentered={variant !== 'link'}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SIZE.button / 2,
  },
  primary: { backgroundColor: palette.primary },
  secondary: {
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderWidth: 1,
    boxShadow: palette.shadow.soft,
  },
  danger: { backgroundColor: palette.tones.danger.fill },
  plain: { minHeight: SIZE.touchTarget },
  link: { alignSelf: 'flex-start', minHeight: SIZE.touchTarget, paddingHorizontal: 0 },
}));
