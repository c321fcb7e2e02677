import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...stackProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
