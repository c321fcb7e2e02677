import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Linking, Platform } from 'react-native';

import type { FileLocation } from './audioFiles';

/** `decibels` is at most 0, and -Infinity for a microphone that delivers only zeros. */
export type CaptureStatus = { isRecording: boolean; durationMs: number; decibels: number };

/** The recording of one file. It starts paused. */
export type AudioCapture = {
  file: FileLocation;
  record(): void;
  pause(): void;
  /** Closes the file and releases the microphone. Call it once, also after `onFinish`. */
  stop(): Promise<void>;
  /** The system pauses and resumes for a call without an event, so poll this. */
  getStatus(): CaptureStatus;
};

export type AudioCaptureOptions = {
  maxDurationMs: number;
  /** The system ended the capture: at `maxDurationMs`, from Android's notification, or on an error. */
  onFinish: () => void;
};

export type AudioRecorder = {
  /** Prompts if the system allows it, and returns whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  prepareCapture(options: AudioCaptureOptions): Promise<AudioCapture>;
};

const MIN_METERING = -160;
// iCloud backs up the document directory, where plain audio must not be. Android backs up nothing of this
// app, and can empty its cache directory at any time.
const CAPTURE_DIRECTORY = Platform.OS === 'ios' ? 'cache' : 'document';

/** The native constructor reads the platform's options from the top level. */
function buildRecordingOptions(): Partial<RecordingOptions> {
  // No `fileName`: after a reset of its media services, iOS would overwrite a file of that name.
  return {
    directory: CAPTURE_DIRECTORY,
    // ADTS has no index at its end, so the file stays decodable if the process is killed.
    extension: '.aac',
    sampleRate: 16_000,
    numberOfChannels: 1,
    bitRate: 32_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
  };
}

async function prepareCapture({ maxDurationMs, onFinish }: AudioCaptureOptions): Promise<AudioCapture> {
  // Android reads `allowsBackgroundRecording` when the recorder is constructed.
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: true,
    playsInSilentMode: true,
  });
  const recorder = new AudioModule.AudioRecorder(buildRecordingOptions());
  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    recorder.release();
    throw error;
  }
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) {
      onFinish();
    }
  });
  // expo-audio records into one subdirectory of its own.
  const path = String(recorder.uri).split('/').slice(-2).join('/');
  return {
    file: { directory: CAPTURE_DIRECTORY, path },
    record() {
      // A second start would reset the duration on iOS and throw on Android.
      if (recorder.getStatus().isRecording) {
        return;
      }
      recorder.record({ forDuration: maxDurationMs / 1000 });
      // During a call, iOS refuses to start while `getStatus` reports a recording. `isRecording` is correct.
      if (!recorder.isRecording) {
        recorder.pause();
      }
    },
    pause: () => recorder.pause(),
    async stop() {
      subscription.remove();
      await recorder.stop().finally(() => recorder.release());
      await setAudioModeAsync({ allowsRecording: false });
    },
    getStatus() {
      const { isRecording, durationMillis, metering = MIN_METERING } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        decibels: metering > MIN_METERING ? metering : -Infinity,
      };
    },
  };
}

export const deviceAudioRecorder: AudioRecorder = {
  async requestPermission() {
    // On Android, even a request that shows no prompt pauses the activity, which engages the app lock.
    if ((await getRecordingPermissionsAsync()).granted) {
      return true;
    }
    const { granted } = await requestRecordingPermissionsAsync();
    if (granted && Platform.OS === 'android') {
      // Shows the foreground service's notification. Recording works without it.
      await requestNotificationPermissionsAsync();
    }
    return granted;
  },
  openSettings: () => Linking.openSettings(),
  prepareCapture,
};
