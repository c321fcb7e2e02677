import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';
import { type ForegroundColor, Typography } from './Typography';

type ListRowProps = {
  title: string;
  titleColor?: ForegroundColor;
  /** Text, or an element such as a chip. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A pressable row defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column isFlexible align="flex-start" style={styles.texts}>
        <Typography variant="rowTitle" color={titleColor}>
          {title}
        </Typography>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <Typography variant="secondary">{subtitle}</Typography>
          : subtitle}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { gap: 1 },
});
