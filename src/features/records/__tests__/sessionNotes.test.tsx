import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, selectTab } from '@test/actions';
import { buildNote } from '@test/factories/records';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const STATUS_ROUTE = 'POST /sessions/session-1/status';
// Yesterday at 22:00 in the account's time zone.
const startedSession = buildSession({ start: '2027-04-20T01:00:00Z' });

function renderSessionDetail(session = startedSession, handlers = {}) {
  return renderApp({
    route: { name: 'SessionDetail', params: { sessionId: session.id } },
    sessions: [session],
    handlers: { 'POST /notes': {}, [STATUS_ROUTE]: {}, 'POST /sessions/reopen': {}, ...handlers },
  });
}

async function saveSessionNote() {
  await pressButton('Write a note');
  await fillField('Main complaint', 'Insônia');
  await pressButton('Save to the record');
  await screen.findByText(/^Note saved/);
}

it("dates a session's note on the session's local date", async () => {
  const { server } = await renderSessionDetail();

  await saveSessionNote();

  expect(server.getBodies('POST /notes')).toMatchObject([
    { session: 'session-1', clinical_date: '2027-04-19' },
  ]);
});

it.each([
  ['a started session', startedSession, [{ status: 'done' }]],
  ['a future session', buildSession(), []],
  ['a missed session', { ...startedSession, status: 'missed' }, []],
])('completes only an open session that has started: %s', async (_, session, expectedBodies) => {
  const { server } = await renderSessionDetail(session);

  await saveSessionNote();

  expect(server.getBodies(STATUS_ROUTE)).toEqual(expectedBodies);
});

it('reopens the session on undo', async () => {
  const { server } = await renderSessionDetail();
  await saveSessionNote();

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.getBodies('POST /sessions/reopen')).toEqual([{ session_ids: ['session-1'] }]),
  );
});

it('resends a refused note without its deleted session', async () => {
  const { server } = await renderSessionDetail(undefined, {
    'POST /notes': ({ body }) => (body.session ? createErrorResponse(400, 'does_not_exist')() : {}),
  });
  await screen.findByRole('button', { name: 'Write a note' });
  await act(() => server.setConnected(false));
  await saveSessionNote();
  await act(() => server.setConnected(true));
  await pressButton(/1 change was not accepted/);
  await pressButton('Edit');

  await pressButton('Save to the record');

  await waitFor(() =>
    expect(server.getBodies('POST /notes').map((note) => note.session)).toEqual(['session-1', undefined]),
  );
});

describe("a session's draft in the Notes tab", () => {
  async function closeDraft() {
    const { server } = await renderSessionDetail();
    await pressButton('Write a note');
    await fillField('Main complaint', 'Insônia');
    await pressButton('Close');
    await pressButton('Back');
    return server;
  }

  async function openDraftFromRecord() {
    await selectTab('Patients');
    await pressButton(/Marina Albuquerque/);
    await pressButton(/draft is not in the record yet/);
  }

  it('reopens with its text', async () => {
    await closeDraft();

    await openDraftFromRecord();

    expect(await screen.findByLabelText('Main complaint')).toHaveDisplayValue('Insônia');
  });

  it('is saved as a standalone note after its session was deleted', async () => {
    const server = await closeDraft();
    delete server.handlers['GET /sessions/session-1'];
    await openDraftFromRecord();

    await pressButton('Save to the record');

    await screen.findByText('Note saved');
    expect(server.getBodies('POST /notes')).toEqual([expect.not.objectContaining({ session: 'session-1' })]);
  });
});

it('shows the last treatment plan', async () => {
  await renderSessionDetail(undefined, { 'GET /notes/last-plan': { note: buildNote() } });

  expect(await screen.findByText('Registro de pensamentos')).toBeOnTheScreen();
});

it("opens the session's existing note", async () => {
  await renderSessionDetail(undefined, {
    'GET /notes/by-session': [{ session: 'session-1', note: 'note-1' }],
    'GET /notes/note-1': buildNote(),
  });

  await pressButton('Open note');

  expect(await screen.findByText('Duas crises na semana')).toBeOnTheScreen();
});

it('marks the done sessions that lack a note with one request', async () => {
  const { server } = await renderApp({
    sessions: ['session-1', 'session-2', 'session-3'].map((id) => buildSession({ id, status: 'done' })),
    handlers: { 'GET /notes/by-session': [{ session: 'session-1', note: 'note-1' }] },
  });

  expect(await screen.findAllByText('Note missing')).toHaveLength(2);
  expect(server.getBodies('GET /notes/by-session')).toHaveLength(1);
});
