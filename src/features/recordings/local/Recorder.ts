import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { SEGMENT_COUNT } from '@/components/ui/SegmentedProgressBar';
import type { Session } from '@/features/scheduling/queries';
import type { Language } from '@/i18n';
import type { AudioCapture, AudioRecorder } from '@/services/audioRecorder';

import type { LocalRecording, LocalRecordingStore } from './LocalRecordingStore';
import { appendCheckpoint, closeTimeline, getLastCheckpoint, MAX_DURATION_MS } from '../timeline';

const POLL_INTERVAL_MS = 125;
const METER_FLOOR_DECIBELS = -60;
// Android does not pause for a call: it delivers zeros until the microphone is free.
const MUTED_TIMEOUT_MS = 3000;

export type RecorderState = {
  /** The recording in progress. */
  recordingId: string | undefined;
  isRecording: boolean;
  /** A call or another app took the microphone. */
  isInterrupted: boolean;
  /** The user left the recorder screen. */
  isMinimized: boolean;
  durationMs: number;
  /** The latest levels from 0 to 1, oldest first. */
  levels: number[];
};

/** Runs one capture at a time, independently of any screen. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({
    recordingId: undefined,
    isRecording: false,
    isInterrupted: false,
    isMinimized: false,
    durationMs: 0,
    levels: Array<number>(SEGMENT_COUNT).fill(0),
  }));

  private capture?: AudioCapture;
  private pendingStart?: Promise<string>;
  private pollTimer?: ReturnType<typeof setInterval>;
  private isPausedByUser = false;
  private mutedMs = 0;

  constructor(
    private readonly audioRecorder: AudioRecorder,
    private readonly store: LocalRecordingStore,
  ) {}

  /** Returns the id of the recording in progress, which is a new one only if there was none. */
  async startRecording(session: Session, language: Language): Promise<string> {
    const { recordingId } = this.state.getState();
    if (recordingId !== undefined) {
      return recordingId;
    }
    this.pendingStart ??= this.startCapture(session, language).finally(() => (this.pendingStart = undefined));
    return this.pendingStart;
  }

  pauseRecording(): void {
    this.isPausedByUser = true;
    this.capture?.pause();
    this.pollStatus();
  }

  resumeRecording(): void {
    this.isPausedByUser = false;
    this.capture?.record();
    this.pollStatus();
  }

  setMinimized(isMinimized: boolean): void {
    this.state.setState({ isMinimized });
  }

  async stopRecording(nextStage: 'unconfirmed' | 'queued'): Promise<void> {
    await Promise.allSettled([this.pendingStart]);
    const recording = this.getActiveRecording();
    if (recording) {
      const timeline = closeTimeline(recording.timeline, Date.now());
      await Promise.allSettled([
        this.store.updateRecording(recording.id, { stage: nextStage, timeline }),
        // After a failed stop, the file still holds everything that was recorded.
        this.stopCapture(),
      ]);
      await this.store.encryptAudio(recording.id);
    }
  }

  /** Stops `recording` if it is in progress, and deletes its audio. */
  async discardRecording(recording: LocalRecording): Promise<void> {
    if (recording.id === this.state.getState().recordingId) {
      await Promise.allSettled([this.stopCapture()]);
    }
    await this.store.removeRecording(recording);
  }

  private async startCapture(session: Session, language: Language): Promise<string> {
    const capture = await this.audioRecorder.prepareCapture({
      maxDurationMs: MAX_DURATION_MS,
      onFinish: () => this.stopRecording('unconfirmed'),
    });
    const recording: LocalRecording = {
      id: randomUUID(),
      session,
      language,
      stage: 'recording',
      timeline: [{ time: Date.now(), durationMs: 0, isRecording: true }],
      plainFile: capture.file,
    };
    this.capture = capture;
    this.mutedMs = 0;
    this.state.setState({ ...this.state.getInitialState(), recordingId: recording.id });
    try {
      // Stored before any audio exists, so that the next start finds the file after a crash.
      await this.store.addRecording(recording);
      this.resumeRecording();
    } catch (error) {
      await this.discardRecording(recording);
      throw error;
    }
    this.pollTimer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
    return recording.id;
  }

  private async stopCapture(): Promise<void> {
    const { capture } = this;
    this.capture = undefined;
    clearInterval(this.pollTimer);
    this.state.setState({ recordingId: undefined });
    await capture?.stop();
  }

  private getActiveRecording(): LocalRecording | undefined {
    const { recordingId } = this.state.getState();
    return recordingId === undefined ? undefined : this.store.findRecording(recordingId);
  }

  private pollStatus(): void {
    const recording = this.getActiveRecording();
    if (!this.capture || !recording) {
      return;
    }
    const { isRecording, durationMs, decibels } = this.capture.getStatus();
    const checkpoint = { time: Date.now(), durationMs, isRecording };
    if (isRecording !== getLastCheckpoint(recording.timeline).isRecording) {
      void this.store.updateRecording(recording.id, {
        timeline: appendCheckpoint(recording.timeline, checkpoint),
      });
    }
    this.mutedMs = isRecording && decibels === -Infinity ? this.mutedMs + POLL_INTERVAL_MS : 0;
    const level = Math.min(Math.max(1 - decibels / METER_FLOOR_DECIBELS, 0), 1);
    this.state.setState(({ levels }) => ({
      isRecording,
      isInterrupted: isRecording ? this.mutedMs >= MUTED_TIMEOUT_MS : !this.isPausedByUser,
      durationMs,
      levels: isRecording ? [...levels.slice(1), level] : levels,
    }));
  }
}
