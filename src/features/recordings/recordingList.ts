import { createContext } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { RouteTarget } from '@/routes';
import type { Tone } from '@/theme';
import { useRequiredContext } from '@/utils/useRequiredContext';

import type { LocalRecording } from './local/LocalRecordingStore';
import type { RecordingStatus } from './queries';
import { getLastCheckpoint } from './timeline';

export const STATE_APPEARANCES = {
  recording: { icon: 'ellipse', tone: 'danger' },
  unconfirmed: { icon: 'mic-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  upload_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  transcribing: { icon: 'document-text-outline', tone: 'info' },
  transcription_failed: { icon: 'time-outline', tone: 'warning' },
  summarizing: { icon: 'sparkles-outline', tone: 'info' },
  summary_failed: { icon: 'alert-circle-outline', tone: 'warning' },
  ready: { icon: 'sparkles-outline', tone: 'success' },
  approved: { icon: 'checkmark', tone: 'success' },
  discarded: { icon: 'trash-outline', tone: 'neutral' },
  no_speech: { icon: 'mic-off-outline', tone: 'neutral' },
  lost: { icon: 'alert-circle-outline', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type DisplayState = keyof typeof STATE_APPEARANCES;

/** A recording on this phone or on the server. */
export type RecordingListItem = {
  id: string;
  sessionId: string;
  patientId: string;
  sessionStart: string;
  durationMs: number;
  state: DisplayState;
};

export type RecordingList = { items: RecordingListItem[]; isTranscriptionAvailable: boolean };

export function getLocalDisplayState({ stage, errorCode }: LocalRecording): DisplayState {
  if (errorCode !== undefined) {
    return 'upload_failed';
  }
  return stage === 'queued' ? 'uploading' : stage;
}

export function getServerDisplayState({
  state,
  failure_reason: failureReason,
}: Pick<RecordingStatus, 'state' | 'failure_reason'>): DisplayState {
  if (state === 'failed') {
    return failureReason === 'summary_failed' ? failureReason : 'transcription_failed';
  }
  if (state === 'discarded' && failureReason !== '') {
    return failureReason === 'no_speech' ? failureReason : 'lost';
  }
  return state;
}

export function getLocalDurationMs({ cutSeconds, timeline }: LocalRecording): number {
  return cutSeconds === undefined ? getLastCheckpoint(timeline).durationMs : cutSeconds * 1000;
}

export function buildListItems(
  localRecordings: LocalRecording[],
  statuses: RecordingStatus[],
): RecordingListItem[] {
  const localItems = localRecordings.map((recording) => ({
    id: recording.id,
    sessionId: recording.session.id,
    patientId: recording.session.patient,
    sessionStart: recording.session.start,
    durationMs: getLocalDurationMs(recording),
    state: getLocalDisplayState(recording),
  }));
  const serverItems = statuses
    .filter((status) => status.state !== 'approved' && !localItems.some(({ id }) => id === status.id))
    .map((status) => ({
      id: status.id,
      sessionId: status.session,
      patientId: status.patient,
      sessionStart: status.session_start,
      durationMs: status.duration_seconds * 1000,
      state: getServerDisplayState(status),
    }));
  return [...localItems, ...serverItems];
}

export function isDiscarded({ state }: RecordingListItem): boolean {
  return state === 'discarded' || state === 'no_speech' || state === 'lost';
}

export function getItemRoute({ id, state }: RecordingListItem): RouteTarget {
  return { name: state === 'recording' ? 'Recorder' : 'SummaryReview', params: { recordingId: id } };
}

/** One shared list, so that a session card starts no request. */
export const RecordingListContext = createContext<RecordingList | null>(null);

export function useRecordingList(): RecordingList {
  return useRequiredContext(RecordingListContext, 'RecordingListContext');
}

export function useSessionRecordings(sessionId: string): RecordingListItem[] {
  return useRecordingList().items.filter((item) => item.sessionId === sessionId);
}
