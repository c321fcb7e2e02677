import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';

type AssessmentRowProps = { title: string; subtitle: string; chip: ReactNode; onPress?: () => void };

/** Unlike the trailing element of `ListRow`, the chip moves under the texts when they need the width. */
export function AssessmentRow({ title, subtitle, chip, onPress }: AssessmentRowProps): ReactNode {
  const content = (
    <>
      <Column style={styles.texts}>
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="secondary">{subtitle}</Typography>
      </Column>
      {chip}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 1 },
});
