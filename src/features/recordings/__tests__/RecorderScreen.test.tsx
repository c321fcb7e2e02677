import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/utils/instants';
import { pressButton, selectTab } from '@test/actions';
import { buildPatient } from '@test/factories/patients';
import { buildRecording, buildRecordingOverview } from '@test/factories/recordings';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import { acceptUpload } from './uploadServer';
import { CHUNK_BYTE_COUNT } from '../local/LocalRecordingStore';

const patients = [
  buildPatient({ recording_consent_date: '2027-03-30' }),
  buildPatient({ id: 'patient-2', name: 'Rafael Nogueira' }),
];
const nextSession = buildSession({ id: 'session-2', patient: 'patient-2', start: '2027-04-20T14:00:00Z' });

async function renderAgenda(options = {}) {
  const { server, services } = await renderApp({ patients, sessions: [buildSession()], ...options });
  await screen.findByText('Marina Albuquerque');
  return {
    server,
    upload: acceptUpload(server),
    microphone: services.audioRecorder,
    files: services.audioFiles.files,
  };
}

async function startRecording(options = {}) {
  const context = await renderAgenda(options);
  await pressButton('Start recording');
  await screen.findByRole('timer');
  return context;
}

function advanceClock(durationMs: number) {
  return act(async () => {
    jest.setSystemTime(Date.now() + durationMs);
    await jest.advanceTimersByTimeAsync(125);
  });
}

describe('with the microphone denied', () => {
  async function tryRecording() {
    const context = await renderAgenda();
    context.microphone.hasPermission = false;
    await pressButton('Start recording');
    await screen.findByText(/needs the microphone/);
    return context;
  }

  it('links to the settings', async () => {
    const { microphone } = await tryRecording();

    await pressButton('Open settings');

    expect(microphone.openSettings).toHaveBeenCalled();
  });

  it('creates no recording', async () => {
    expect((await tryRecording()).files.size).toBe(0);
  });
});

describe('without consent', () => {
  const options = { patients: [buildPatient()], handlers: { 'PATCH /patients/patient-1': {} } };

  it('stores the date of the confirmation', async () => {
    const { server } = await renderAgenda(options);

    await pressButton('Start recording');
    await pressButton('I have written consent');

    await waitFor(() =>
      expect(server.getBodies('PATCH /patients/patient-1')).toEqual([
        { recording_consent_date: '2027-04-20' },
      ]),
    );
  });

  it('records nothing if the user declines', async () => {
    const { microphone } = await renderAgenda(options);

    await pressButton('Start recording');
    await pressButton('Not now');

    expect(microphone.state).toBe('idle');
  });
});

it('says before recording that the server cannot transcribe', async () => {
  const overview = { ...buildRecordingOverview(), is_transcription_available: false };
  await renderAgenda({ handlers: { 'GET /recordings/overview': overview } });

  await pressButton('Start recording');

  expect(await screen.findByText(/Transcription is not set up/)).toBeOnTheScreen();
});

it('leaves a pause out of the timer', async () => {
  await startRecording();
  await advanceClock(2 * MINUTE_MS);

  await pressButton('Pause');
  await advanceClock(10 * MINUTE_MS);
  await pressButton('Resume');
  await advanceClock(MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName(/^03:0/);
});

it('shows a pause by the system as paused', async () => {
  const { microphone } = await startRecording();

  microphone.setState('paused');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('shows a microphone that a call muted as paused', async () => {
  const { microphone } = await startRecording();

  microphone.decibels = -Infinity;

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('keeps recording after leaving the screen', async () => {
  const { microphone } = await startRecording();

  await pressButton('Keep recording and go back');

  expect(microphone.state).toBe('recording');
});

it('leads back to the recorder from the bar', async () => {
  await startRecording();
  await pressButton('Keep recording and go back');

  await pressButton('Recording · Back to the recording');

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

it('deletes the audio of a discarded recording', async () => {
  const { files } = await startRecording();

  await pressButton('Discard recording');
  await pressButton('Discard');

  await waitFor(() => expect(files.size).toBe(0));
});

it('erases a recording in progress when the user signs out', async () => {
  const { files } = await startRecording();
  await pressButton('Keep recording and go back');
  await selectTab('Settings');

  await pressButton('Sign out');
  await pressButton('Erase and sign out');

  await waitFor(() => expect(files.size).toBe(0));
});

it('shows the progress of the upload', async () => {
  const { microphone, upload } = await renderAgenda();
  microphone.audio = Buffer.alloc(4 * CHUNK_BYTE_COUNT);
  upload.beforePart.mockReturnValueOnce(undefined).mockReturnValue(new Promise(() => undefined));
  await pressButton('Start recording');

  await pressButton('Stop');

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

it('sends the language that the user selected', async () => {
  const { upload } = await startRecording();

  await pressButton('In English');
  await pressButton('Português');
  await pressButton('Stop');

  await waitFor(() => expect(upload.recording.language).toBe('pt-BR'));
});

it('opens the review by itself when the summary arrives', async () => {
  const { server, upload } = await startRecording();
  await pressButton('Stop');
  await screen.findByRole('heading', { name: 'Transcribing the session' });

  upload.recording = buildRecording({ id: upload.recording.id });
  await act(() => server.broadcastInvalidation('recordings'));

  expect(await screen.findByLabelText('Main complaint')).toHaveDisplayValue('Anxiety before meetings.');
});

it('explains why the server refused the audio', async () => {
  const { upload } = await startRecording();
  upload.beforePart.mockImplementation(createErrorResponse(400, 'audio_undecodable'));

  await pressButton('Stop');

  expect(await screen.findByText(/audio file is damaged/)).toBeOnTheScreen();
});

it('offers the audio that the three-hour limit ended', async () => {
  const { microphone } = await startRecording();
  await advanceClock(180 * MINUTE_MS);

  await act(() => microphone.options.onFinish());

  expect(await screen.findByText(/stopped at the 3-hour limit/)).toBeOnTheScreen();
});

describe("after running into the next patient's session", () => {
  async function recordUntilNextSession() {
    const context = await startRecording({ sessions: [buildSession(), nextSession] });
    await advanceClock(100 * MINUTE_MS);
    await pressButton('Stop');
    await screen.findByText(/ran into Rafael’s session, at 11:00/);
    return context;
  }

  it('sends nothing before the user answers', async () => {
    expect((await recordUntilNextSession()).upload.recording).toBeUndefined();
  });

  it('sends the cut that the user chose', async () => {
    const { upload } = await recordUntilNextSession();

    await pressButton('One minute earlier');
    await pressButton('Cut and transcribe');

    // From 09:41 to 10:49.
    await waitFor(() => expect(Math.round(upload.recording.cut_seconds / 60)).toBe(68));
  });

  it('can send it without a cut', async () => {
    const { upload } = await recordUntilNextSession();

    await pressButton(/transcribe it all/);

    await waitFor(() => expect(upload.recording.cut_seconds).toBeNull());
  });
});
