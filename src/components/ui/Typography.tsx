import { type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALES,
  MaxFontScaleContext,
  type Palette,
  TEXT_VARIANTS,
  type TextVariant,
  type Tone,
  usePalette,
} from '@/theme';

export type ForegroundColor = 'text' | 'textSecondary' | 'accentText' | 'onPrimary' | Tone;

type TypographyProps = TextProps & { variant?: TextVariant; color?: ForegroundColor; isCentered?: boolean };

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  return color in palette.tones
    ? palette.tones[color as Tone].text
    : palette[color as Exclude<ForegroundColor, Tone>];
}

export function Typography({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';
  const textColor = getForegroundColor(usePalette(), color ?? defaultColor);
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant]}
      style={[
        TEXT_VARIANTS[variant],
        { color: textColor, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
