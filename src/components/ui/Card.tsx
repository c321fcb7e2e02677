import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

type CardProps = {
  children: ReactNode;
  label?: string;
  gap?: keyof typeof SPACING;
  isHighlighted?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, label, gap = 'sm', isHighlighted, onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: SPACING[gap] }, isHighlighted && styles.highlighted, style];
  const content = (
    <>
      {label !== undefined && (
        <Typography role="heading" variant="label">
          {label}
        </Typography>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
    boxShadow: palette.shadow.soft,
  },
  highlighted: { borderColor: palette.accentMark },
}));
