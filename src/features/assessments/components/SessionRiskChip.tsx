import type { ReactNode } from 'react';

import type { Session } from '@/features/scheduling/queries';

export function SessionRiskChip(_props: { session: Session }): ReactNode {
  return null;
}
