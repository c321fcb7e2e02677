import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILY, TEXT_VARIANTS } from '@/theme';

import { Typography } from './Typography';

/** A translation marks the split with a bar, as in "New|session". Pass users' text as a pair. */
export type TitleText = string | readonly [string, string];

type SplitTitleProps = {
  text: TitleText;
  variant?: 'display' | 'title' | 'heading';
  separator?: string;
  isCentered?: boolean;
};

const SERIF_SCALE = 1.12;

export function SplitTitle({
  text,
  variant = 'title',
  separator = ' ',
  isCentered,
}: SplitTitleProps): ReactNode {
  const [sansPart, serifPart] = typeof text === 'string' ? text.split('|') : text;
  const serifStyle = {
    fontFamily: FONT_FAMILY.serifItalic,
    letterSpacing: -0.2,
    fontSize: TEXT_VARIANTS[variant].fontSize * SERIF_SCALE,
  };
  return (
    <Typography role="heading" variant={variant} isCentered={isCentered}>
      {sansPart}
      {serifPart ? <Text style={serifStyle}>{separator + serifPart}</Text> : null}
    </Typography>
  );
}
