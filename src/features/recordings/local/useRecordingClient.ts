import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/utils/useRequiredContext';

import type { LocalRecording } from './LocalRecordingStore';
import type { RecorderState } from './Recorder';
import type { RecordingClient } from './RecordingClient';

export const RecordingClientContext = createContext<RecordingClient | null>(null);

export function useRecordingClient(): RecordingClient {
  return useRequiredContext(RecordingClientContext, 'RecordingClientContext');
}

export function useRecorderState<Selection>(select: (state: RecorderState) => Selection): Selection {
  return useStore(useRecordingClient().recorder.state, select);
}

export function useLocalRecording(recordingId: string | undefined): LocalRecording | undefined {
  return useStore(useRecordingClient().store.state, ({ recordings }) =>
    recordings.find(({ id }) => id === recordingId),
  );
}
