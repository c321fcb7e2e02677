import type { Patient } from '@/features/patients/queries';

export function useClosingNoteOffer(): (patient: Patient) => Promise<void> {
  return () => Promise.resolve();
}
