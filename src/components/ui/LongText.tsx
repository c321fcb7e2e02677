import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Typography } from './Typography';

// Up to 3,000 characters that end at a line break, or failing that at a space.
const TEXT_BLOCK_PATTERN = /[^]{1,3000}(?:\n|$)|[^]{1,3000}\S*/g;

/** Selectable text of any length. iOS draws nothing for a very tall text view, so a long text takes several. */
export function LongText({ text }: { text: string }): ReactNode {
  return (
    <Column>
      {text.match(TEXT_BLOCK_PATTERN)?.map((block, index) => (
        <Typography key={index} selectable>
          {block.replace(/\n$/, '')}
        </Typography>
      ))}
    </Column>
  );
}
