import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, SPACING } from '@/theme';
import { splitWords } from '@/utils/text';

function Paragraphs({ paragraphs }: { paragraphs: Schemas['DocumentParagraph'][] }): ReactNode {
  const styles = useStyles();
  return paragraphs.map(({ text, is_heading }, index) =>
    is_heading ? (
      <Typography key={index} role="heading" variant="label" color="text" style={styles.heading}>
        {text}
      </Typography>
    ) : (
      <Typography key={index} selectable>
        {text}
      </Typography>
    ),
  );
}

/** The text as the signer reads it. */
export function DocumentPreview({ content }: { content: Schemas['DocumentContent'] }): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const [firstWord = '', ...otherWords] = splitWords(content.title);
  return (
    <Card gap="md" style={styles.page}>
      <SplitTitle text={[firstWord, otherWords.join(' ')]} variant="heading" />
      <Paragraphs paragraphs={content.paragraphs} />
      {content.recording_clause.length > 0 && (
        <Column gap="md" style={styles.clause}>
          <Paragraphs paragraphs={content.recording_clause} />
        </Column>
      )}
      <Typography>{content.dateline}</Typography>
      <DottedSeparator />
      <Column gap="xs">
        <Typography variant="rowTitle" isCentered>
          {content.author_name}
        </Typography>
        <Typography isCentered>{content.author_registration}</Typography>
        <Typography variant="secondary" isCentered>
          {content.signature_statement || t('preview.unsigned')}
        </Typography>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { paddingVertical: SPACING.xl },
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  clause: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderColor: palette.accentMark },
}));
