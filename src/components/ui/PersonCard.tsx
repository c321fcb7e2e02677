import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

type PersonCardProps = { name: string; subtitle?: ReactNode; onPress?: () => void };

/** Names the person whom a screen is about. */
export function PersonCard({ name, subtitle, onPress }: PersonCardProps): ReactNode {
  return (
    <RowGroup>
      <ListRow title={name} subtitle={subtitle} leading={<Avatar name={name} />} onPress={onPress} />
    </RowGroup>
  );
}
