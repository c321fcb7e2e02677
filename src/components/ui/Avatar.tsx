import type { ReactNode } from 'react';

import { RADIUS, type Tone, usePalette } from '@/theme';
import { splitWords } from '@/utils/text';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Typography } from './Typography';

const DEFAULT_SIZE = 42;
const AVATAR_TONES: Tone[] = ['info', 'success', 'warning', 'danger'];

type ToneCircleProps = { tone: Tone; size: number; children: ReactNode };

function ToneCircle({ tone, size, children }: ToneCircleProps): ReactNode {
  const style = {
    width: size,
    height: size,
    borderRadius: RADIUS.full,
    backgroundColor: usePalette().tones[tone].fill,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      {children}
    </Column>
  );
}

function getInitials(name: string): string {
  const initials = splitWords(name).map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }): ReactNode {
  const tone =
    AVATAR_TONES[
      Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0) % AVATAR_TONES.length
    ] ?? 'neutral';
  return (
    <ToneCircle tone={tone} size={size}>
      <Typography variant="rowTitle" color={tone} allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {getInitials(name)}
      </Typography>
    </ToneCircle>
  );
}

export function IconAvatar({
  icon,
  tone = 'neutral',
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <ToneCircle tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </ToneCircle>
  );
}
