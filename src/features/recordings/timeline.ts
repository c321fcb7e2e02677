import type { Session } from '@/features/scheduling/queries';
import { MINUTE_MS } from '@/utils/instants';

export const MAX_DURATION_MS = 180 * MINUTE_MS;

const MIN_OVERRUN_MS = MINUTE_MS;

/** The length of the audio at `time`, in epoch milliseconds, when the recorder started or paused. */
export type Checkpoint = { time: number; durationMs: number; isRecording: boolean };

/** Relates clock times to positions in the audio, which pauses move apart. */
export type Timeline = [Checkpoint, ...Checkpoint[]];

export function getLastCheckpoint(timeline: Timeline): Checkpoint {
  return timeline.at(-1) ?? timeline[0];
}

export function computeDurationAt(timeline: Timeline, time: number): number {
  const checkpoint = timeline.findLast((candidate) => candidate.time <= time);
  if (!checkpoint) {
    return 0;
  }
  const elapsedMs = checkpoint.isRecording ? time - checkpoint.time : 0;
  return Math.min(checkpoint.durationMs + elapsedMs, MAX_DURATION_MS);
}

/** Makes the last checkpoint the end of the audio: `time`, or an earlier pause or duration limit. */
export function closeTimeline(timeline: Timeline, time: number): Timeline {
  const lastCheckpoint = getLastCheckpoint(timeline);
  if (!lastCheckpoint.isRecording) {
    return timeline;
  }
  const durationMs = computeDurationAt(timeline, Math.max(time, lastCheckpoint.time));
  const endTime = lastCheckpoint.time + durationMs - lastCheckpoint.durationMs;
  return [...timeline, { time: endTime, durationMs, isRecording: false }];
}

/** Adds an observed pause or resumption. */
export function appendCheckpoint(timeline: Timeline, checkpoint: Checkpoint): Timeline {
  if (checkpoint.isRecording) {
    return [...timeline, checkpoint];
  }
  // A suspended app observes a pause late, so the duration dates it. An ended capture reports a duration of 0.
  const { time, durationMs } = getLastCheckpoint(timeline);
  const pauseTime = checkpoint.durationMs > 0 ? time + checkpoint.durationMs - durationMs : checkpoint.time;
  return closeTimeline(timeline, pauseTime);
}

/** Returns the first session of another patient that began during the closed `timeline`. */
export function findOverrunSession(
  timeline: Timeline,
  patientId: string,
  sessions: Session[],
): Session | undefined {
  const { durationMs } = getLastCheckpoint(timeline);
  return sessions
    .filter(({ patient, status }) => patient !== patientId && status !== 'cancelled' && status !== 'missed')
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
    .find((session) => {
      const startTime = Date.parse(session.start);
      return (
        startTime > timeline[0].time && durationMs - computeDurationAt(timeline, startTime) >= MIN_OVERRUN_MS
      );
    });
}
