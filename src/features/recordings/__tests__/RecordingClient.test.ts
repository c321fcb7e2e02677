import { randomBytes } from 'node:crypto';

import { updatePatientWrite } from '@/features/patients/writes';
import { SyncClient } from '@/sync/SyncClient';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse } from '@test/FakeServer';
import { createFakeServices } from '@test/fakeServices';

import { acceptUpload } from './uploadServer';
import { CHUNK_BYTE_COUNT } from '../local/LocalRecordingStore';
import { RecordingClient } from '../local/RecordingClient';

const AUDIO = randomBytes(2.5 * CHUNK_BYTE_COUNT);

let services, server, upload;

const flushTasks = () => jest.advanceTimersByTimeAsync(200);
const getRecordings = (client: RecordingClient) => client.store.state.getState().recordings;
const listStoredFiles = () => [...services.audioFiles.files.values()].map(({ content }) => content);
const isUploadComplete = () => Buffer.concat(upload.parts).equals(AUDIO);

function failRequest() {
  throw new TypeError('Network request failed');
}

async function startApp(accountId = 'account-1') {
  const syncClient = await SyncClient.open({
    services,
    credentials: { accountId, token: 'token' },
    writeDefinitions: [updatePatientWrite],
    onAccessFailure: jest.fn(),
  });
  syncClient.startSyncing();
  const client = new RecordingClient(services, syncClient);
  await client.startClient();
  await flushTasks();
  return Object.assign(client, { outbox: syncClient.outbox });
}

async function startRecording() {
  const client = await startApp();
  await client.recorder.startRecording(buildSession(), 'en');
  return client;
}

async function recordSession() {
  const client = await startRecording();
  await client.recorder.stopRecording('queued');
  await flushTasks();
  return client;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  services = createFakeServices();
  services.audioRecorder.audio = AUDIO;
  server = services.network;
  upload = acceptUpload(server);
});

afterEach(() => jest.clearAllTimers());

it('uploads exactly the recorded bytes', async () => {
  await recordSession();

  expect(isUploadComplete()).toBe(true);
});

it('never reads more than one chunk into memory', async () => {
  const readBytes = jest.spyOn(services.audioFiles, 'readBytes');

  await recordSession();

  expect(Math.max(...readBytes.mock.calls.map(([, , byteCount]) => byteCount))).toBeLessThan(
    1.1 * CHUNK_BYTE_COUNT,
  );
});

it('deletes the audio once the server has it', async () => {
  await recordSession();

  expect(listStoredFiles()).toHaveLength(0);
});

it('keeps only an encrypted file while offline', async () => {
  server.setConnected(false);

  await recordSession();

  expect(listStoredFiles().map((content) => content.includes(AUDIO.subarray(0, 32)))).toEqual([false]);
});

it('uploads when the connection returns', async () => {
  server.setConnected(false);
  await recordSession();

  server.setConnected(true);
  await flushTasks();

  expect(isUploadComplete()).toBe(true);
});

it('sends the outbox before the audio', async () => {
  server.handlers['PATCH /patients/patient-1'] = createErrorResponse(503, 'unavailable');
  const client = await startRecording();
  await client.outbox.queueWrite(updatePatientWrite, { patientId: 'patient-1', changes: {} });

  await client.recorder.stopRecording('queued');
  await flushTasks();

  expect(server.getBodies('POST /recordings')).toEqual([]);
});

it('resumes after a failed part', async () => {
  upload.beforePart.mockReturnValueOnce(undefined).mockImplementationOnce(failRequest);
  await recordSession();

  await jest.advanceTimersByTimeAsync(1000);

  expect(isUploadComplete()).toBe(true);
});

it('resumes after a truncated response', async () => {
  upload.beforePart.mockReturnValueOnce(new Response('{"id":'));
  await recordSession();

  await jest.advanceTimersByTimeAsync(1000);

  expect(isUploadComplete()).toBe(true);
});

it('flags a recording that cannot be decrypted', async () => {
  jest.spyOn(services.cipher, 'decryptBytes').mockRejectedValueOnce(new Error('Tag mismatch'));

  expect(getRecordings(await recordSession())).toMatchObject([{ errorCode: 'audio_storage_failed' }]);
});

it('resumes after a restart', async () => {
  upload.beforePart.mockReturnValueOnce(undefined).mockImplementationOnce(failRequest);
  await (await recordSession()).stopClient();

  await startApp();

  expect(isUploadComplete()).toBe(true);
});

it('keeps audio that the server refused', async () => {
  upload.beforePart.mockImplementation(createErrorResponse(400, 'audio_undecodable'));

  await recordSession();

  expect(listStoredFiles()).toHaveLength(1);
});

it('loses nothing when the disk is full during encryption', async () => {
  const client = await startRecording();
  jest.spyOn(services.audioFiles, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await client.recorder.stopRecording('queued');

  await client.store.retryRecording(getRecordings(client)[0].id);
  await flushTasks();

  expect(isUploadComplete()).toBe(true);
});

it('flags a recording without audio', async () => {
  services.audioRecorder.audio = Buffer.alloc(0);

  expect(getRecordings(await recordSession())).toMatchObject([{ errorCode: 'audio_empty' }]);
});

it('starts one recording for two taps', async () => {
  const client = await startApp();

  await Promise.all([1, 2].map(() => client.recorder.startRecording(buildSession(), 'en')));

  expect(getRecordings(client)).toHaveLength(1);
});

it('restores the recording that a crash left as unconfirmed', async () => {
  await startRecording();
  jest.clearAllTimers();

  expect(getRecordings(await startApp())).toMatchObject([{ stage: 'unconfirmed', byteCount: AUDIO.length }]);
});

it('releases the microphone on a forced sign-out', async () => {
  await (await startRecording()).stopClient();

  expect(services.audioRecorder.state).toBe('idle');
});

it('keeps the recording in progress through a forced sign-out', async () => {
  void (await startRecording()).stopClient();

  expect(getRecordings(await startApp())).toMatchObject([{ stage: 'unconfirmed', byteCount: AUDIO.length }]);
});

it("shows a second account nothing of the first's", async () => {
  server.setConnected(false);
  await (await recordSession()).stopClient();

  expect(getRecordings(await startApp('account-2'))).toEqual([]);
});

it('sends nothing of an account that signed out', async () => {
  server.setConnected(false);
  await (await recordSession()).stopClient();
  server.setConnected(true);

  await startApp('account-2');

  expect(server.getBodies('POST /recordings')).toEqual([]);
});

it.each([
  [undefined, 0],
  ['patient-1', 0],
  ['patient-2', 1],
])('erasing for patientId=%s leaves %i audio files', async (patientId, expectedCount) => {
  await (await startRecording()).eraseRecordings(patientId);

  expect(listStoredFiles()).toHaveLength(expectedCount);
});
