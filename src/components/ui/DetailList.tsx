import type { ReactNode } from 'react';

import { SPACING } from '@/theme';

import { Row } from './Stack';
import { Typography } from './Typography';

export type Detail = { label: string; value: string | null | undefined };

/** Labels with their values, for a card. A detail without a value is left out, and a long value takes its own line. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return details
    .filter(({ value }) => value)
    .map(({ label, value }) => (
      <Row key={label} wraps justify="space-between" style={{ columnGap: SPACING.md }}>
        <Typography variant="secondary">{label}</Typography>
        <Typography selectable>{value}</Typography>
      </Row>
    ));
}
