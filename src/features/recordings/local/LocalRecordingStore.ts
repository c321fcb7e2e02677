import { createStore } from 'zustand';

import type { Session } from '@/features/scheduling/queries';
import type { Language } from '@/i18n';
import type { FileLocation } from '@/services/audioFiles';
import { CIPHER_OVERHEAD_BYTE_COUNT } from '@/services/cipher';
import type { Services } from '@/services/Services';
import type { EncryptedStore } from '@/sync/EncryptedStore';
import { appendRow, removeRow, updateRow } from '@/utils/rows';

import { closeTimeline, type Timeline } from '../timeline';

/** The unit of encryption and of upload. Stored files depend on it, so it is a format. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

/** A recording that the server does not have yet. */
export type LocalRecording = {
  id: string;
  session: Session;
  language: Language;
  /** An unconfirmed recording waits for the user to send, cut or discard it. */
  stage: 'recording' | 'unconfirmed' | 'queued';
  timeline: Timeline;
  plainFile: FileLocation;
  /** The size of the plain audio. It is set once the encrypted file is complete. */
  byteCount?: number;
  cutSeconds?: number;
  /** Why the encryption or the upload failed. It stays until the user tries again. */
  errorCode?: string;
};

export class AudioReadError extends Error {}

function getEncryptedFile(recordingId: string): FileLocation {
  return { directory: 'document', path: `recording-${recordingId}.encrypted` };
}

/** One account's unsent recordings, and their audio files. */
export class LocalRecordingStore {
  readonly state = createStore<{ recordings: LocalRecording[] }>(() => ({ recordings: [] }));

  private lastEncryption: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'audioFiles' | 'cipher'>,
    private readonly entries: EncryptedStore,
  ) {}

  /** Loads the stored recordings, and completes the steps that a crash interrupted. */
  async restoreRecordings(): Promise<void> {
    for (const name of await this.entries.listNames('recordings')) {
      const recording = await this.entries.readEntry<LocalRecording>('recordings', name);
      if (recording) {
        await this.addRecording(await this.closeInterruptedRecording(recording));
        await this.encryptAudio(recording.id);
      }
    }
  }

  findRecording(id: string): LocalRecording | undefined {
    return this.state.getState().recordings.find((recording) => recording.id === id);
  }

  async addRecording(recording: LocalRecording): Promise<void> {
    this.state.setState(({ recordings }) => ({ recordings: appendRow(recordings, recording) }));
    await this.entries.writeEntry('recordings', recording.id, recording);
  }

  /** Does nothing for a recording that was removed. */
  async updateRecording(id: string, changes: Partial<LocalRecording>): Promise<void> {
    this.state.setState(({ recordings }) => ({ recordings: updateRow(recordings, id, changes) }));
    const recording = this.findRecording(id);
    if (recording) {
      await this.entries.writeEntry('recordings', id, recording);
    }
  }

  async removeRecording({ id, plainFile }: LocalRecording): Promise<void> {
    this.state.setState(({ recordings }) => ({
      recordings: removeRow(recordings, id),
    }));
    await this.lastEncryption;
    await this.services.audioFiles.deleteFile(plainFile);
    await this.services.audioFiles.deleteFile(getEncryptedFile(id));
    await this.entries.removeEntry('recordings', id);
  }

  async retryRecording(id: string): Promise<void> {
    await this.updateRecording(id, { errorCode: undefined });
    await this.encryptAudio(id);
  }

  /** Replaces the plain file with an encrypted one. A failure keeps the plain file and sets `errorCode`. */
  async encryptAudio(id: string): Promise<void> {
    const encryption = this.lastEncryption.then(() => this.replacePlainFile(id));
    this.lastEncryption = encryption.catch(() => undefined);
    await encryption.catch(() => this.updateRecording(id, { errorCode: 'audio_storage_failed' }));
  }

  /** `offset` is a position in the plain audio, and a multiple of CHUNK_BYTE_COUNT. */
  async readChunk(id: string, offset: number): Promise<Uint8Array> {
    const { audioFiles, cipher } = this.services;
    const byteCount = CHUNK_BYTE_COUNT + CIPHER_OVERHEAD_BYTE_COUNT;
    const chunkIndex = offset / CHUNK_BYTE_COUNT;
    try {
      const ciphertext = await audioFiles.readBytes(getEncryptedFile(id), chunkIndex * byteCount, byteCount);
      return await cipher.decryptBytes(this.entries.encryptionKey, ciphertext);
    } catch (cause) {
      throw new AudioReadError(`Recording id=${id} is unreadable at offset=${offset}`, { cause });
    }
  }

  private async closeInterruptedRecording(recording: LocalRecording): Promise<LocalRecording> {
    if (recording.stage !== 'recording') {
      return recording;
    }
    const endTime = await this.services.audioFiles.getModificationTime(recording.plainFile);
    return { ...recording, stage: 'unconfirmed', timeline: closeTimeline(recording.timeline, endTime ?? 0) };
  }

  private async replacePlainFile(id: string): Promise<void> {
    const recording = this.findRecording(id);
    if (recording) {
      const byteCount = recording.byteCount ?? (await this.writeEncryptedFile(recording));
      await this.updateRecording(id, byteCount > 0 ? { byteCount } : { byteCount, errorCode: 'audio_empty' });
      await this.services.audioFiles.deleteFile(recording.plainFile);
    }
  }

  /** Returns the size of the plain audio. */
  private async writeEncryptedFile({ id, plainFile }: LocalRecording): Promise<number> {
    const { audioFiles, cipher } = this.services;
    const encryptedFile = getEncryptedFile(id);
    await audioFiles.deleteFile(encryptedFile);
    let byteCount = 0;
    let chunk = await audioFiles.readBytes(plainFile, 0, CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      await audioFiles.appendBytes(
        encryptedFile,
        await cipher.encryptBytes(this.entries.encryptionKey, chunk),
      );
      byteCount += chunk.length;
      chunk = await audioFiles.readBytes(plainFile, byteCount, CHUNK_BYTE_COUNT);
    }
    return byteCount;
  }
}
