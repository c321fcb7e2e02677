import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme';

/** A psi inside two frame corners. */
export function BrandMark(): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={72}
      height={72}
      viewBox="0 0 64 64"
      fill="none"
      strokeWidth={5}
      strokeLinecap="round"
    >
      <Path stroke={palette.text} d="M4 26V14A10 10 0 0 1 14 4h12M60 38v12a10 10 0 0 1-10 10H38" />
      <Path stroke={palette.accentMark} d="M32 16v32M20 22v5a12 12 0 0 0 24 0v-5" />
    </Svg>
  );
}
