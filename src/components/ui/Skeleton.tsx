import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

/** The outline of a list card. `leading` replaces its grey circle. */
export function SkeletonRow({ leading }: { leading?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md">
      {leading ?? <View style={[styles.shape, styles.circle]} />}
      <Column isFlexible gap="sm">
        <View style={[styles.shape, styles.longLine]} />
        <View style={[styles.shape, styles.shortLine]} />
      </Column>
    </Row>
  );
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <SkeletonRow />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  shape: { borderRadius: RADIUS.full, backgroundColor: palette.tones.neutral.fill },
  circle: { width: 42, height: 42 },
  longLine: { width: '72%', height: 10, backgroundColor: palette.track },
  shortLine: { width: '44%', height: 10 },
}));
