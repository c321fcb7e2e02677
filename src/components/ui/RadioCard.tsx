import type { ReactNode } from 'react';

import { createStyleHook } from '@/theme';

import { Card } from './Card';
import { SelectionMark } from './SelectionMark';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

type RadioCardProps = {
  isSelected: boolean;
  onSelect: () => void;
  /** Takes the card's whole width, under `children`. */
  details?: ReactNode;
  children: ReactNode;
};

export function RadioCard({ isSelected, onSelect, details, children }: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <Card style={isSelected && styles.selected}>
        <Row gap="md">
          <SelectionMark isSelected={isSelected} />
          <Column isFlexible>{children}</Column>
        </Row>
        {details}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  selected: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
}));
