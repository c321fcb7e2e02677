import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING, type Tone } from '@/theme';

type FactRowProps = { icon: IconName; tone?: Tone; title: string; text: string };

/** A row of a `RowGroup` whose text takes several lines, so its icon stays beside the title. */
export function FactRow({ icon, tone, title, text }: FactRowProps): ReactNode {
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
