import type { ReactNode } from 'react';

import type { Patient } from '@/features/patients/queries';

export function FormulationTab(_props: { patient: Patient }): ReactNode {
  return null;
}
