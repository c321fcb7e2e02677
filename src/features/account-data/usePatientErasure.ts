import type { Patient } from '@/features/patients/queries';

export function usePatientErasure(): (patient: Patient) => Promise<void> {
  return () => Promise.resolve();
}
