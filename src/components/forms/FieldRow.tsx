import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../ui/Stack';

const DEFAULT_MIN_WIDTH = 130;

type FieldRowProps = { minWidths?: number[]; children: ReactNode };

/** Puts fields side by side, and stacks them when the screen is narrow or the text is large. */
export function FieldRow({ minWidths = [], children }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wraps gap="md" align="flex-start">
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View
              style={{
                flexGrow: 1,
                flexShrink: 1,
                flexBasis: (minWidths[index] ?? DEFAULT_MIN_WIDTH) * fontScale,
              }}
            >
              {child}
            </View>
          ),
      )}
    </Row>
  );
}
