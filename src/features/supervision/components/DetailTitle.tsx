import type { ReactNode } from 'react';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { SyncBanner } from '@/components/data/SyncBanner';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { splitWords } from '@/utils/text';

// A longer title would fill the first screen.
const MAX_LARGE_TITLE_LENGTH = 40;

type DetailTitleProps = { rowId: string; title: string; subtitle: string };

export function DetailTitle({ rowId, title, subtitle }: DetailTitleProps): ReactNode {
  const [firstWord = '', ...otherWords] = splitWords(title);
  return (
    <>
      <Column gap="xs">
        <SplitTitle
          text={[firstWord, otherWords.join(' ')]}
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        />
        <Row wraps gap="sm">
          <Typography variant="secondary">{subtitle}</Typography>
          <PendingSyncChip rowId={rowId} />
        </Row>
      </Column>
      <SyncBanner />
    </>
  );
}
