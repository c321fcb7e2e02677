import type { ReactNode } from 'react';

import type { Patient } from '@/features/patients/queries';

export function ExportRecordButton(_props: { patient: Patient }): ReactNode {
  return null;
}
