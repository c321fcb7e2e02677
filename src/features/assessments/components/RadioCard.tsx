import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme';

type RadioCardProps = { isSelected: boolean; onSelect: () => void; children: ReactNode };

export function RadioCard({ isSelected, onSelect, children }: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <Card style={isSelected && styles.selected}>
        <Row gap="md">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'text' : 'textSecondary'}
          />
          <Column isFlexible>{children}</Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  selected: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
}));
