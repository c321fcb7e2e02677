import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { TextVariant } from '@/theme';
import { splitWords } from '@/utils/text';

// A screen reader reads hidden lines too, so the text is also cut by length.
const MAX_LENGTH = 240;

type ExcerptProps = { text: string; variant: TextVariant; lineCount: number };

export function Excerpt({ text, variant, lineCount }: ExcerptProps): ReactNode {
  return (
    text !== '' && (
      <Typography variant={variant} numberOfLines={lineCount} style={styles.excerpt}>
        {splitWords(text.slice(0, MAX_LENGTH)).join(' ')}
      </Typography>
    )
  );
}

const styles = StyleSheet.create({ excerpt: { alignSelf: 'stretch' } });
