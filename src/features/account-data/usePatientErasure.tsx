import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlays/OverlayProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import type { Patient } from '@/features/patients/queries';
import { removeDraftsOfRow } from '@/sync/drafts';
import { type SyncClient, useSyncClient } from '@/sync/SyncClient';
import { playCommitHaptic } from '@/utils/haptics';

import { PatientErasureSheet } from './components/PatientErasureSheet';
import { erasePatientWrite } from './writes';

/** Removes the patient's drafts and refused writes. */
async function removeUnsentWork({ store, outbox }: SyncClient, patientId: string): Promise<void> {
  await removeDraftsOfRow(store, patientId);
  for (const { item } of outbox.state.getState().refusedGroups) {
    if (JSON.stringify(item.input).includes(patientId)) {
      await outbox.discardRefusedItem(item.id);
    }
  }
}

/** Returns a function that warns, erases the patient and leaves the record. It resolves to whether it did. */
export function usePatientErasure(): (patient: Patient) => Promise<boolean> {
  const { t } = useTranslation('accountData');
  const navigation = useNavigation();
  const client = useSyncClient();
  const openOverlay = useOverlay();
  const showToast = useToast();

  return async (patient) => {
    if (!(await openOverlay<boolean>((close) => <PatientErasureSheet patient={patient} onClose={close} />))) {
      return false;
    }
    // Screens under the record, such as a session, can show the same patient.
    navigation.dispatch(StackActions.popToTop());
    await removeUnsentWork(client, patient.id);
    await client.outbox.queueWrite(erasePatientWrite, { patientId: patient.id });
    playCommitHaptic();
    showToast({ message: t(client.outbox.state.getState().isConnected ? 'erasure.done' : 'erasure.queued') });
    return true;
  };
}
