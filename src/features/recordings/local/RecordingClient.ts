import type { Services } from '@/services/Services';
import type { SyncClient } from '@/sync/SyncClient';

import { LocalRecordingStore } from './LocalRecordingStore';
import { Recorder } from './Recorder';
import { Uploader } from './Uploader';

// A client must not restore a recording that the previous one is still encrypting.
let lastShutdown: Promise<unknown> = Promise.resolve();

/** One sign-in's recordings on this phone. */
export class RecordingClient {
  readonly store: LocalRecordingStore;
  readonly recorder: Recorder;
  readonly uploader: Uploader;

  constructor(services: Services, syncClient: SyncClient) {
    this.store = new LocalRecordingStore(services, syncClient.store);
    this.recorder = new Recorder(services.audioRecorder, this.store);
    this.uploader = new Uploader(syncClient, this.store);
  }

  async startClient(): Promise<void> {
    this.uploader.startSending();
    await lastShutdown;
    await this.store.restoreRecordings();
  }

  /** A recording in progress is ended, encrypted and kept for the account's next sign-in. */
  async stopClient(): Promise<void> {
    this.uploader.stopSending();
    lastShutdown = Promise.allSettled([lastShutdown, this.recorder.stopRecording('unconfirmed')]);
    await lastShutdown;
  }

  /** Erases every unsent recording, or those of one patient. */
  async eraseRecordings(patientId?: string): Promise<void> {
    for (const recording of this.store.state.getState().recordings) {
      if (patientId === undefined || recording.session.patient === patientId) {
        await this.recorder.discardRecording(recording);
      }
    }
  }
}
