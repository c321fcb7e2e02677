import type { ReactNode } from 'react';

import type { Session } from '@/features/scheduling/queries';

export function RecordSessionButton(_props: { session: Session }): ReactNode {
  return null;
}
