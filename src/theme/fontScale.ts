import { useWindowDimensions } from 'react-native';

/** The font scale limit of titles and of controls that stay on screen, which must leave room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** True when the system's text is too large for two texts to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
