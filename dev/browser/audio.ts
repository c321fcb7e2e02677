import type { AudioFiles, FileLocation } from '@/services/audioFiles';
import type { AudioCapture, AudioRecorder, AudioCaptureOptions } from '@/services/audioRecorder';

const WRITE_INTERVAL_MS = 1000;

async function getFileHandle(
  { path }: FileLocation,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  return (await navigator.storage.getDirectory()).getFileHandle(path, options);
}

async function getFile(location: FileLocation): Promise<File> {
  return (await getFileHandle(location)).getFile();
}

/** Keeps files in the origin's private file system, which survives a reload. */
export const browserAudioFiles: AudioFiles = {
  getModificationTime: async (location) => (await getFile(location).catch(() => undefined))?.lastModified,
  readBytes: async (location, offset, byteCount) =>
    new Uint8Array(await (await getFile(location)).slice(offset, offset + byteCount).arrayBuffer()),
  async appendBytes(location, bytes) {
    const handle = await getFileHandle(location, { create: true });
    const position = (await handle.getFile()).size;
    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write({ type: 'write', position, data: bytes.slice() });
    await writer.close();
  },
  deleteFile: async ({ path }) =>
    (await navigator.storage.getDirectory()).removeEntry(path).catch(() => undefined),
};

function measureDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

async function prepareCapture({ maxDurationMs, onFinish }: AudioCaptureOptions): Promise<AudioCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 32_000 });
  const file: FileLocation = { directory: 'document', path: `${crypto.randomUUID()}.webm` };
  let pendingWrite = Promise.resolve();
  let pausedDurationMs = 0;
  let resumeTime = 0;

  const isRecording = (): boolean => recorder.state === 'recording';
  const getDurationMs = (): number => pausedDurationMs + (isRecording() ? Date.now() - resumeTime : 0);

  recorder.addEventListener('dataavailable', ({ data }) => {
    pendingWrite = pendingWrite.then(async () =>
      browserAudioFiles.appendBytes(file, new Uint8Array(await data.arrayBuffer())),
    );
    if (isRecording() && getDurationMs() >= maxDurationMs) {
      onFinish();
    }
  });

  return {
    file,
    record() {
      pausedDurationMs = getDurationMs();
      resumeTime = Date.now();
      if (recorder.state === 'inactive') {
        recorder.start(WRITE_INTERVAL_MS);
      }
      recorder.resume();
    },
    pause() {
      pausedDurationMs = getDurationMs();
      recorder.pause();
    },
    async stop() {
      await new Promise((resolve) => {
        recorder.addEventListener('stop', resolve);
        recorder.stop();
      });
      stream.getTracks().forEach((track) => track.stop());
      await Promise.all([pendingWrite, audioContext.close()]);
    },
    getStatus: () => ({
      isRecording: isRecording(),
      durationMs: getDurationMs(),
      decibels: measureDecibels(analyser),
    }),
  };
}

export const browserAudioRecorder: AudioRecorder = {
  async requestPermission() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => undefined);
    stream?.getTracks().forEach((track) => track.stop());
    return stream !== undefined;
  },
  openSettings() {
    window.alert('On a phone this opens the system settings. Here, use the browser’s site settings.');
    return Promise.resolve();
  },
  prepareCapture,
};
