import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** The total height of the views that are pinned to the bottom of the focused screen. */
export const usePinnedHeight = create(() => 0);

/** Keeps toasts above a view that is pinned to the bottom. Returns that view's `onLayout`. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      usePinnedHeight.setState((total) => total + height);
      return () => usePinnedHeight.setState((total) => total - height);
    }, [height]),
  );
  return (event) => setHeight(Math.round(event.nativeEvent.layout.height));
}
