import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds the styles once per palette, and returns a hook that selects the current ones. */
export function createStyleHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(LIGHT_PALETTE), dark: buildStyles(DARK_PALETTE) };
  return function useStyles() {
    return stylesByScheme[usePalette().scheme];
  };
}
