import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme';

import { type ForegroundColor, getForegroundColor } from './Typography';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ForegroundColor };

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(usePalette(), color)} />;
}
