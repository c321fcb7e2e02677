import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { DottedSeparator } from './DottedSeparator';
import { Column } from './Stack';
import { Typography } from './Typography';

type GroupedRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a shared card, for virtualized lists. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <DottedSeparator />}
      {children}
    </View>
  );
}

export function SectionLabel({ text }: { text: string }): ReactNode {
  return (
    <Typography role="heading" variant="label" style={useStyles().label}>
      {text}
    </Typography>
  );
}

/** A card of rows with a separator between each two. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel text={label} />}
      <GroupedRow isFirst isLast>
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <DottedSeparator />}
            {child}
          </Fragment>
        ))}
      </GroupedRow>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  label: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
  slice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  first: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
