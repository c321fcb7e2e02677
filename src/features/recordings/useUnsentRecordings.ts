import { useStore } from 'zustand';

import { useRecordingClient } from './local/useRecordingClient';

type UnsentRecordings = {
  /** Includes a recording in progress. */
  recordingCount: number;
  /** Erases them all, or those of one patient. */
  eraseRecordings: (patientId?: string) => Promise<void>;
};

export function useUnsentRecordings(): UnsentRecordings {
  const client = useRecordingClient();
  return {
    recordingCount: useStore(client.store.state, ({ recordings }) => recordings.length),
    eraseRecordings: (patientId) => client.eraseRecordings(patientId),
  };
}
