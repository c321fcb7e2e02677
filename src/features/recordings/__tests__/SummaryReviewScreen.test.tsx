import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, selectSegment } from '@test/actions';
import { buildRecording, buildRecordingOverview, SUMMARY } from '@test/factories/recordings';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const APPROVAL_ROUTE = 'POST /recordings/recording-1/approval';
const APPROVE_LABEL = 'Approve and save to the record';
const FAILED_SUMMARY = { state: 'failed', failure_reason: 'summary_failed', summary: null } as const;

function renderWithRecordings(recordings, route?) {
  return renderApp({
    route,
    sessions: [buildSession()],
    handlers: {
      'GET /recordings/overview': buildRecordingOverview(...recordings),
      'GET /recordings/recording-1': recordings[0],
      'DELETE /recordings/recording-1': {},
      'POST /recordings/recording-1/summary-retry': {},
      [APPROVAL_ROUTE]: {},
    },
  });
}

function renderReview(fields = {}) {
  return renderWithRecordings([buildRecording(fields)], {
    name: 'SummaryReview',
    params: { recordingId: 'recording-1' },
  });
}

async function listDraftKeys(services) {
  return (await services.keyValueStorage.getAllKeys()).filter((key) => key.includes('/drafts/'));
}

it.each([
  ['uploading', '', 'Uploading'],
  ['transcribing', '', 'Transcribing'],
  ['ready', '', 'Summary ready'],
  ['failed', 'transcription_failed', 'Transcription failed'],
  ['failed', 'summary_failed', 'Summary failed'],
  ['discarded', '', 'Recording discarded'],
  ['discarded', 'no_speech', 'No speech found'],
  ['discarded', 'transcription_failed', 'Transcript lost'],
])(
  'shows state=%s, failure_reason=%s on the session as "%s"',
  async (state, failure_reason, expectedLabel) => {
    await renderWithRecordings([buildRecording({ state, failure_reason })]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

it.each([
  ['uploading', '', 'Waiting for the audio'],
  ['failed', 'transcription_failed', 'Transcription failed'],
  ['approved', '', 'Saved to the record'],
  ['discarded', '', 'Recording discarded'],
  ['discarded', 'no_speech', 'No speech found'],
  ['discarded', 'transcription_failed', 'Transcript lost'],
])('opens state=%s, failure_reason=%s as "%s"', async (state, failure_reason, name) => {
  await renderReview({ state, failure_reason, transcript: '', summary: null });

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it.each(['approved', 'discarded'])('has no discard button for state=%s', async (state) => {
  await renderReview({ state, transcript: '', summary: null });

  await screen.findByRole('heading', { name: 'Session recording' });

  expect(screen.queryByRole('button', { name: 'Discard recording' })).not.toBeOnTheScreen();
});

it('lists the summaries to review from the Agenda', async () => {
  await renderWithRecordings([buildRecording(), buildRecording({ id: 'recording-2' })]);

  await pressButton('2 summaries to review');

  expect(await screen.findAllByRole('button', { name: /48 min.*Summary ready/ })).toHaveLength(2);
});

it('shows the transcript', async () => {
  await renderReview();

  await selectSegment('Transcript');

  expect(screen.getByText('I had two attacks this week.')).toBeOnTheScreen();
});

it('approves the edited fields', async () => {
  const { server } = await renderReview();

  await fillField('Treatment plan', 'Start exposure.');
  await pressButton(APPROVE_LABEL);

  await waitFor(() =>
    expect(server.getBodies(APPROVAL_ROUTE)).toEqual([{ ...SUMMARY, plan: 'Start exposure.' }]),
  );
});

it('removes a summary that was approved offline from the Agenda', async () => {
  const { server } = await renderReview();
  await screen.findByLabelText('Treatment plan');
  await act(() => server.setConnected(false));

  await pressButton(APPROVE_LABEL);

  await screen.findByText('pending sync');
  expect(screen.queryByText('1 summary to review')).not.toBeOnTheScreen();
});

it('keeps the edits after leaving', async () => {
  await renderReview();
  await fillField('Treatment plan', 'Start exposure.');

  await pressButton('Back');
  await pressButton('1 summary to review');

  expect(await screen.findByLabelText('Treatment plan')).toHaveDisplayValue('Start exposure.');
});

it('discards the draft on the server', async () => {
  const { server } = await renderReview();

  await pressButton('Discard recording');
  await pressButton('Discard');

  await waitFor(() => expect(server.getBodies('DELETE /recordings/recording-1')).toHaveLength(1));
});

it.each([[[APPROVE_LABEL]], [['Discard recording', 'Discard']]])(
  'erases the stored edits after %j',
  async (labels) => {
    const { services } = await renderReview();
    await fillField('Treatment plan', 'Start exposure.');

    for (const label of labels) {
      await pressButton(label);
    }

    await waitFor(async () => expect(await listDraftKeys(services)).toEqual([]));
  },
);

it('fills only the empty fields when the summary arrives during editing', async () => {
  const { server } = await renderReview({ state: 'summarizing', summary: null });
  await fillField('Treatment plan', 'Start exposure.');

  server.handlers['GET /recordings/recording-1'] = buildRecording();
  await act(() => server.broadcastInvalidation('recordings'));
  await screen.findByText(/Drafted by AI/);
  await pressButton(APPROVE_LABEL);

  await waitFor(() =>
    expect(server.getBodies(APPROVAL_ROUTE)).toEqual([{ ...SUMMARY, plan: 'Start exposure.' }]),
  );
});

it('accepts typed fields after a failed summary', async () => {
  const { server } = await renderReview(FAILED_SUMMARY);

  await fillField('Reported content', 'Slept badly.');
  await pressButton(APPROVE_LABEL);

  await waitFor(() => expect(server.getBodies(APPROVAL_ROUTE)).toMatchObject([{ content: 'Slept badly.' }]));
});

it('retries a failed summary', async () => {
  const { server } = await renderReview(FAILED_SUMMARY);

  await pressButton('Summarize again');

  await waitFor(() => expect(server.getBodies('POST /recordings/recording-1/summary-retry')).toHaveLength(1));
});
