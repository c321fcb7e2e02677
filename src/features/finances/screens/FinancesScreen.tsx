import type { ReactNode } from 'react';

export function FinancesScreen(): ReactNode {
  return null;
}
