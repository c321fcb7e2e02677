import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderSessionDetail(handlers = {}) {
  return renderApp({
    route: { name: 'SessionDetail', params: { sessionId: 'session-1' } },
    sessions: [buildSession()],
    handlers,
  });
}

async function openRefusedStatusChange() {
  await renderSessionDetail({
    'POST /sessions/session-1/status': createErrorResponse(409, 'status_change_not_allowed'),
  });
  await pressButton('Confirm');
  await pressButton(/1 change was not accepted/);
}

async function renderWithFullStorage() {
  const { services } = await renderSessionDetail();
  return jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
}

async function typeUnstoredDraft() {
  const setItem = await renderWithFullStorage();
  await pressButton('Write a note');
  await fillField('Main complaint', 'Insônia');
  await screen.findByText(/draft is not saved/);
  return setItem;
}

it('asks before closing an editor whose draft was not stored', async () => {
  await typeUnstoredDraft();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('removes the warning once the draft is stored', async () => {
  (await typeUnstoredDraft()).mockRestore();

  await fillField('Main complaint', 'Insônia inicial');

  await waitFor(() => expect(screen.queryByText(/draft is not saved/)).toBeNull());
});

it('reports a change that the phone could not store', async () => {
  await renderWithFullStorage();

  await pressButton('Reschedule');
  await pressButton('Save');

  expect(await screen.findByText(/could not be saved on this phone/)).toBeOnTheScreen();
});

it('shows the offline banner when a connected phone cannot reach the server', async () => {
  const { server } = await renderApp({ sessions: [buildSession()] });
  await screen.findByText('Marina Albuquerque');

  server.handlers['GET /account'] = () => Promise.reject(new TypeError('Network request failed'));
  await act(() => server.broadcastInvalidation('account'));

  expect(await screen.findByText('No connection. Showing saved data.')).toBeOnTheScreen();
});

it('gives the reason for a refused change', async () => {
  await openRefusedStatusChange();

  expect(await screen.findByText(/status had already changed/)).toBeOnTheScreen();
});

it('discards a refused change after a confirmation', async () => {
  await openRefusedStatusChange();
  await pressButton('Discard');

  await pressButton('Discard');

  expect(await screen.findByText('No change is waiting for you.')).toBeOnTheScreen();
});
