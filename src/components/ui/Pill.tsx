import type { ReactNode } from 'react';

import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type PillProps = Pick<TouchableProps, 'onLayout'> & {
  label: string;
  onPress: () => void;
  role?: 'tab' | 'button';
  icon?: IconName;
  isSelected?: boolean;
  /** Fills an action as a selected tab is filled. */
  isPrimary?: boolean;
};

/** A filter, a sub-tab or a compact action. */
export function Pill({
  label,
  onPress,
  onLayout,
  role = 'tab',
  icon,
  isSelected = false,
  isPrimary = isSelected,
}: PillProps): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isPrimary && styles.primary]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography variant="control" color={color}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { justifyContent: 'center', minHeight: SIZE.touchTarget, maxWidth: '100%' },
  pill: {
    minHeight: 38,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  primary: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
