import type { ReactNode } from 'react';

export function ReconnectBanner(): ReactNode {
  return null;
}
