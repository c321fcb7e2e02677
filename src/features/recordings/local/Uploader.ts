import { createStore } from 'zustand';

import { computeBackoffDelay } from '@/api/backoff';
import { buildBinaryBody, readBody } from '@/api/client';
import { buildQueryKey, updateQuery } from '@/sync/definitions';
import { commitOptimisticUpdate } from '@/sync/optimisticUpdates';
import type { OutboxState } from '@/sync/Outbox';
import { isRefusal } from '@/sync/outboxItems';
import type { SyncClient } from '@/sync/SyncClient';
import { removeRow } from '@/utils/rows';

import { AudioReadError, type LocalRecording, type LocalRecordingStore } from './LocalRecordingStore';
import { type Recording, recordingOverviewQuery, recordingQuery } from '../queries';

export type UploaderState = {
  /** From 0 to 1. */
  progressByRecordingId: Partial<Record<string, number>>;
  failureCount: number;
};

/** The outbox goes first: it can hold the session, the patient and the consent date. */
function isOutboxDrained({ isConnected, pendingItems }: OutboxState): boolean {
  return isConnected && pendingItems.length === 0;
}

/** Returns undefined for a failure that a later attempt can overcome. */
function getPermanentErrorCode(error: unknown): string | undefined {
  if (isRefusal(error)) {
    const code = error.body.field_errors[0]?.code ?? error.body.code;
    return code === 'does_not_exist' ? 'recorded_session_missing' : code;
  }
  return error instanceof AudioReadError ? 'audio_storage_failed' : undefined;
}

/** Sends the queued recordings, one chunk in memory at a time. The server's answer says where to resume. */
export class Uploader {
  readonly state = createStore<UploaderState>(() => ({ progressByRecordingId: {}, failureCount: 0 }));

  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    private readonly client: SyncClient,
    private readonly store: LocalRecordingStore,
  ) {}

  startSending(): void {
    this.unsubscribeFunctions = [
      this.store.state.subscribe(() => void this.sendQueuedRecordings()),
      this.client.outbox.state.subscribe((state, previousState) => {
        if (isOutboxDrained(state) && !isOutboxDrained(previousState)) {
          void this.sendQueuedRecordings();
        }
      }),
    ];
  }

  stopSending(): void {
    this.unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.retryTimer);
  }

  private async sendQueuedRecordings(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let recording = this.getNextRecording(); recording; recording = this.getNextRecording()) {
        await this.sendRecording(recording);
      }
    } catch {
      const failureCount = this.state.getState().failureCount + 1;
      this.state.setState({ failureCount });
      this.retryTimer = setTimeout(() => void this.sendQueuedRecordings(), computeBackoffDelay(failureCount));
    } finally {
      this.isSending = false;
    }
  }

  private getNextRecording(): LocalRecording | undefined {
    const canSend =
      this.unsubscribeFunctions.length > 0 && isOutboxDrained(this.client.outbox.state.getState());
    const { recordings } = this.store.state.getState();
    return canSend
      ? recordings.find(({ stage, byteCount, errorCode }) => stage === 'queued' && byteCount && !errorCode)
      : undefined;
  }

  private async sendRecording(localRecording: LocalRecording): Promise<void> {
    try {
      const recording = await this.sendChunks(localRecording);
      if (recording.state !== 'uploading') {
        this.cacheRecording(recording, localRecording);
        await this.store.removeRecording(localRecording);
      }
    } catch (error) {
      const errorCode = getPermanentErrorCode(error);
      if (errorCode === undefined) {
        throw error;
      }
      await this.store.updateRecording(localRecording.id, { errorCode });
    }
  }

  /** Returns early if the recording is discarded, the connection drops or the user signs out. */
  private async sendChunks({
    id,
    session,
    language,
    byteCount = 0,
    cutSeconds,
  }: LocalRecording): Promise<Recording> {
    const { api } = this.client;
    let recording = await readBody(
      api.POST('/recordings', {
        body: { id, session: session.id, language, byte_count: byteCount, cut_seconds: cutSeconds },
      }),
    );
    while (recording.state === 'uploading' && this.getNextRecording()?.id === id) {
      const offset = recording.received_byte_count;
      const chunk = await this.store.readChunk(id, offset);
      recording = await readBody(
        api.PUT('/recordings/{id}/audio', {
          params: { path: { id }, query: { offset } },
          ...buildBinaryBody(chunk),
        }),
      );
      const progress = recording.received_byte_count / byteCount;
      this.state.setState((state) => ({
        progressByRecordingId: { ...state.progressByRecordingId, [id]: progress },
        failureCount: 0,
      }));
    }
    return recording;
  }

  /** Screens switch from the local copy to the server's without waiting for a request. */
  private cacheRecording(recording: Recording, { session }: LocalRecording): void {
    const { id, state, failure_reason, duration_seconds } = recording;
    const sessionFields = { session: session.id, patient: session.patient, session_start: session.start };
    const status = { id, state, failure_reason, duration_seconds, ...sessionFields };
    this.client.queryClient.setQueryData(buildQueryKey(recordingQuery, id), recording);
    commitOptimisticUpdate(
      this.client.queryClient,
      updateQuery(recordingOverviewQuery, (overview) => ({
        ...overview,
        recordings: [status, ...removeRow(overview.recordings, id)],
      })),
    );
    this.client.invalidateResources(['recordings']);
  }
}
