import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/theme';

import { Column, Row } from './Stack';
import { Typography } from './Typography';

const MAX_TITLE_LINE_COUNT = 3;

type AmountLineProps = { title: string; amountText: string };

/** A title with an amount at its right, or under it when the text is large. */
export function AmountLine({ title, amountText }: AmountLineProps): ReactNode {
  const texts = (
    <>
      <Typography variant="rowTitle" numberOfLines={MAX_TITLE_LINE_COUNT}>
        {title}
      </Typography>
      <Typography variant="rowTitle" style={styles.amount}>
        {amountText}
      </Typography>
    </>
  );
  return useIsLargeText() ? (
    <Column>{texts}</Column>
  ) : (
    <Row gap="sm" align="flex-start" justify="space-between">
      {texts}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
