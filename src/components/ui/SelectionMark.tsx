import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** The mark of a checkbox row or a radio card. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'text' : 'textSecondary'}
    />
  );
}
