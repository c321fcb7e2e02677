import type { AudioFiles, FileLocation } from '@/services/audioFiles';
import type { AudioRecorder, AudioCaptureOptions } from '@/services/audioRecorder';

export class FakeAudioFiles implements AudioFiles {
  readonly files = new Map<string, { content: Buffer; modificationTime: number }>();

  async getModificationTime({ path }: FileLocation) {
    return this.files.get(path)?.modificationTime;
  }

  async readBytes({ path }: FileLocation, offset: number, byteCount: number) {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`path=${path} does not exist`);
    }
    return file.content.subarray(offset, offset + byteCount);
  }

  async appendBytes({ path }: FileLocation, bytes: Uint8Array) {
    const content = Buffer.concat([this.files.get(path)?.content ?? Buffer.alloc(0), bytes]);
    this.files.set(path, { content, modificationTime: Date.now() });
  }

  async deleteFile({ path }: FileLocation) {
    this.files.delete(path);
  }
}

/** Each capture holds `audio`, and its duration follows the clock. */
export class FakeAudioRecorder implements AudioRecorder {
  audio = Buffer.from('recorded speech');
  decibels = -20;
  hasPermission = true;
  state: 'idle' | 'paused' | 'recording' = 'idle';
  options?: AudioCaptureOptions;
  readonly openSettings = jest.fn(async () => undefined);
  private durationMs = 0;
  private stateChangeTime = 0;

  constructor(private readonly audioFiles: AudioFiles) {}

  async requestPermission() {
    return this.hasPermission;
  }

  async prepareCapture(options: AudioCaptureOptions) {
    const file: FileLocation = { directory: 'cache', path: 'capture.aac' };
    await this.audioFiles.appendBytes(file, this.audio);
    this.options = options;
    this.durationMs = 0;
    return {
      file,
      record: () => this.setState('recording'),
      pause: () => this.setState('paused'),
      stop: async () => this.setState('idle'),
      getStatus: () => ({
        isRecording: this.state === 'recording',
        durationMs: this.getDurationMs(),
        decibels: this.decibels,
      }),
    };
  }

  setState(state: FakeAudioRecorder['state']) {
    this.durationMs = this.getDurationMs();
    this.stateChangeTime = Date.now();
    this.state = state;
  }

  private getDurationMs() {
    return this.durationMs + (this.state === 'recording' ? Date.now() - this.stateChangeTime : 0);
  }
}
