import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { deviceAudioRecorder } from '../audioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 0x60 },
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestNotificationPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const listeners = new Set<(status: object) => void>();
const emitFinish = () => listeners.forEach((listener) => listener({ isFinished: true }));
const onFinish = jest.fn();
const nativeRecorder = {
  uri: 'file:///containers/1234/ExpoAudio/recording-1.aac',
  prepareToRecordAsync: jest.fn(),
  isRecording: false,
  record: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
  stop: jest.fn(async () => emitFinish()),
  getStatus: jest.fn(),
  addListener(_: string, listener: (status: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

function prepareCapture() {
  return deviceAudioRecorder.prepareCapture({ maxDurationMs: 10_800_000, onFinish });
}

beforeEach(() => {
  jest.clearAllMocks();
  listeners.clear();
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  nativeRecorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
});

it.each([true, false])('returns granted=%s from the permission request', async (granted) => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceAudioRecorder.requestPermission()).toBe(granted);
});

it('requests the notification permission only on Android', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  await deviceAudioRecorder.requestPermission();

  expect(requestNotificationPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('does not request a permission that is already granted', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });

  await deviceAudioRecorder.requestPermission();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('allows background recording before it constructs the recorder', async () => {
  let modeAtConstruction;
  AudioModule.AudioRecorder.mockImplementation(() => {
    [modeAtConstruction] = setAudioModeAsync.mock.lastCall;
    return nativeRecorder;
  });

  await prepareCapture();

  expect(modeAtConstruction).toEqual({
    allowsRecording: true,
    allowsBackgroundRecording: true,
    playsInSilentMode: true,
  });
});

it('records mono ADTS at a speech bit rate', async () => {
  await prepareCapture();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.aac',
    outputFormat: Platform.select({ ios: 'aac ', android: 'aac_adts' }),
    numberOfChannels: 1,
    bitRate: 32_000,
  });
});

it('locates the file relative to a directory that is not backed up', async () => {
  expect((await prepareCapture()).file).toEqual({
    directory: Platform.select({ ios: 'cache', android: 'document' }),
    path: 'ExpoAudio/recording-1.aac',
  });
});

it('releases a recorder that cannot be prepared', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone is in use'));

  await prepareCapture().catch(() => undefined);

  expect(nativeRecorder.release).toHaveBeenCalled();
});

it('passes the duration limit to the native recorder in seconds', async () => {
  (await prepareCapture()).record();

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 10_800 });
});

it('does not start a recorder that is already recording', async () => {
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true });

  (await prepareCapture()).record();

  expect(nativeRecorder.record).not.toHaveBeenCalled();
});

it.each([
  [false, 1],
  [true, 0],
])('after a start that leaves isRecording=%s, pauses %i times', async (isRecording, expectedCount) => {
  nativeRecorder.isRecording = isRecording;

  (await prepareCapture()).record();

  expect(nativeRecorder.pause).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [-25, -25],
  [-160, -Infinity],
  [undefined, -Infinity],
])('reports metering=%s as %s dB', async (metering, decibels) => {
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 1500, metering });

  expect((await prepareCapture()).getStatus()).toEqual({ isRecording: true, durationMs: 1500, decibels });
});

it('calls onFinish when the system ends the capture', async () => {
  await prepareCapture();

  emitFinish();

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('does not call onFinish for its own stop', async () => {
  await (await prepareCapture()).stop();

  expect(onFinish).not.toHaveBeenCalled();
});

it('releases the recorder after a failed stop', async () => {
  nativeRecorder.stop.mockRejectedValueOnce(new Error('Permission was revoked'));

  await (await prepareCapture()).stop().catch(() => undefined);

  expect(nativeRecorder.release).toHaveBeenCalled();
});
