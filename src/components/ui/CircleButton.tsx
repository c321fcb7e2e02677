import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SIZE, SPACING, useIsLargeText } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type CircleButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  hasBadge?: boolean;
  /** Prints the label under the circle. Such buttons share a `Row` equally. */
  showsLabel?: boolean;
};

export function CircleButton({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
  hasBadge,
  showsLabel,
}: CircleButtonProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={showsLabel && [styles.labeled, isLargeText && styles.largeLabeled]}
    >
      <View style={[styles.circle, isPrimary && styles.primary]}>
        <Icon name={icon} color={isPrimary ? 'onPrimary' : 'text'} />
        {hasBadge && <View style={styles.badge} />}
      </View>
      {showsLabel && (
        <Typography variant="control" isCentered style={styles.label}>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  labeled: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  label: { fontSize: 12.5 },
  largeLabeled: { padding: SPACING.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
    boxShadow: palette.shadow.soft,
  },
  primary: { borderWidth: 0, backgroundColor: palette.primary },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 11,
    height: 11,
    borderRadius: RADIUS.full,
    backgroundColor: palette.accentMark,
  },
}));
