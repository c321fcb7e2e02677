import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { IconAvatar } from './Avatar';
import type { IconName } from './Icon';
import { Column, Row } from './Stack';
import { Typography } from './Typography';

type InfoRowProps = { icon: IconName; tone?: Tone; title: string; text: string };

/** An explanation in a `RowGroup`. Its text takes several lines, so its icon stays beside the title. */
export function InfoRow({ icon, tone, title, text }: InfoRowProps): ReactNode {
  return (
    <Row accessible align="flex-start" gap="md" style={styles.row}>
      <IconAvatar icon={icon} tone={tone} />
      <Column isFlexible>
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="secondary">{text}</Typography>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
