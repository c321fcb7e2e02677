import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

async function markSessionDoneOffline() {
  const sessions = [buildSession({ start: '2027-04-13T13:00:00Z' })];
  const { server } = await renderApp({
    handlers: { 'GET /sessions/unresolved': { total_count: 1, sessions } },
  });
  await pressButton('1 past session to mark');
  await act(() => server.setConnected(false));
  await pressButton('Done');
}

it('removes a session that is marked offline', async () => {
  await markSessionDoneOffline();

  expect(await screen.findByText(/Every past session is marked/)).toBeOnTheScreen();
});

it('lists a session again after an offline undo', async () => {
  await markSessionDoneOffline();

  await pressButton('Undo');

  expect(await screen.findByText('Marina Albuquerque')).toBeOnTheScreen();
});
