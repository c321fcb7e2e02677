import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { usePatientsById } from '@/features/patients/queries';
import { createPatientWrite } from '@/features/patients/writes';
import type { WriteDescription } from '@/sync/definitions';
import type { OutboxItem } from '@/sync/outboxItems';
import { useAccount } from '@/sync/useAccount';
import { useOutbox, useOutboxState } from '@/sync/useOutbox';

export function useWriteDescriber(): (item: OutboxItem) => WriteDescription {
  const { t } = useTranslation('offline');
  const outbox = useOutbox();
  const timeZone = useAccount().time_zone;
  const patientsById = usePatientsById();
  // A patient whose creation was refused is named only in the outbox.
  const unsentPatients = useOutboxState((state) => state.items)
    .filter(({ kind }) => kind === createPatientWrite.kind)
    .map(({ input }) => input as Schemas['PatientRequest']);

  function getPatientName(patientId: string): string {
    return (
      (patientsById.get(patientId) ?? unsentPatients.find(({ id }) => id === patientId))?.name ??
      t('unknownPatient')
    );
  }

  return (item) => outbox.getDefinition(item).describeInput(item.input, { timeZone, getPatientName });
}
