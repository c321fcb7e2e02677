import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TextVariant } from './tokens';

const LARGE_FONT_SCALE = 1.4;

/** Titles grow less than body text: at the full system scale, one word or amount would not fit a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
};

/** The limit for text that does not scroll, which must leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;

/** The font scale limit of every `Typography` below. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** True when the system's text is too large for two texts to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
