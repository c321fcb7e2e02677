import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/** FlashList's `CellRendererComponent`. FlashList throws on a layout event that arrives after its row was removed. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const isMounted = useRef(false);

  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportLayout(event: LayoutChangeEvent): void {
    if (isMounted.current) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
