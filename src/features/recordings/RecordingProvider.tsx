import type { ReactNode } from 'react';

export function RecordingProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
