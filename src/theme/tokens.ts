import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 14, card: 18, sheet: 26, full: 999 } as const;
export const SIZE = { touchTarget: 44, field: 50, button: 52, floatingButton: 58 } as const;

export const ANIMATION_DURATION_MS = 180;

export const FONT_FAMILY = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
  serifItalic: 'InstrumentSerif_400Regular_Italic',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 50, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
