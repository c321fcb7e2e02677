import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme';

import { SelectionMark } from './SelectionMark';
import { Column } from './Stack';
import { Touchable } from './Touchable';

type CheckboxRowProps = { isSelected: boolean; onToggle: () => void; children: ReactNode };

export function CheckboxRow({ isSelected, onToggle, children }: CheckboxRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle()} style={styles.row}>
      <SelectionMark isSelected={isSelected} />
      <Column isFlexible>{children}</Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.md,
  },
});
