import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { renderApp } from '@test/renderApp';

import type { CalendarStatus } from '../queries';

function buildStatus(fields: Partial<CalendarStatus> = {}): CalendarStatus {
  return {
    is_available: true,
    status: 'connected',
    is_syncing: false,
    problem: null,
    last_synced_at: '2027-04-20T12:39:00Z',
    future_event_count: 42,
    ...fields,
  };
}

function renderScreen(fields: Partial<CalendarStatus> = {}, account = buildAccount()) {
  return renderApp({
    route: { name: 'CalendarSync', params: undefined },
    account,
    handlers: {
      'GET /calendar': buildStatus(fields),
      'DELETE /calendar': {},
      'POST /calendar/authorization': { consent_url: 'https://example.com/consent' },
      'POST /calendar/sync': {},
    },
  });
}

it('opens the consent page in the system browser', async () => {
  const { services } = await renderScreen({ status: 'disconnected' });

  await pressButton('Connect Google Calendar');

  expect(services.authBrowser.openAuthSession).toHaveBeenCalledWith(
    'https://example.com/consent',
    'enquadre://calendar',
  );
});

it.each(['enquadre://calendar?result=connected', undefined])(
  "shows the server's status after the browser returns %s",
  async (resultUrl) => {
    const { server, services } = await renderScreen({ status: 'disconnected' });
    jest.mocked(services.authBrowser.openAuthSession).mockImplementation(async () => {
      server.handlers['GET /calendar'] = buildStatus();
      return resultUrl;
    });

    await pressButton('Connect Google Calendar');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  },
);

it.each([
  ['refused', /You did not allow access/],
  ['expired', /was open for too long/],
  ['failed', /Google did not complete the connection/],
])('explains the consent result %s', async (result, expectedMessage) => {
  const { services } = await renderScreen({ status: 'disconnected' });
  jest.mocked(services.authBrowser.openAuthSession).mockResolvedValue(`enquadre://calendar?result=${result}`);

  await pressButton('Connect Google Calendar');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables connecting when the server has no Google credentials', async () => {
  await renderScreen({ status: 'disconnected', is_available: false });

  expect(await screen.findByRole('button', { name: 'Connect Google Calendar' })).toBeDisabled();
});

it("shows the last sync in the account's time zone", async () => {
  await renderScreen();

  expect(await screen.findByText('Today, 09:39')).toBeOnTheScreen();
});

it('explains a sync problem', async () => {
  await renderScreen({ problem: 'rate_limited' });

  expect(await screen.findByText(/Google asked us to slow down/)).toBeOnTheScreen();
});

it('shows the sync as paused while the account is scheduled for deletion', async () => {
  await renderScreen({}, buildAccount({ deletion_requested_at: '2027-04-19T12:00:00Z' }));

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('requests a sync', async () => {
  const { server } = await renderScreen();

  await pressButton('Sync now');

  expect(server.getBodies('POST /calendar/sync')).toHaveLength(1);
});

it('says that a sync needs a connection', async () => {
  const { server } = await renderScreen();
  await screen.findByText('Up to date');
  await act(() => server.setConnected(false));

  await pressButton('Sync now');

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
});

it.each([
  ['Disconnect', 1],
  ['Cancel', 0],
])('after the answer %s, sends %s disconnect requests', async (answer, expectedCount) => {
  const { server } = await renderScreen();
  await pressButton('Disconnect Google Calendar');

  await pressButton(answer);

  expect(server.getBodies('DELETE /calendar')).toHaveLength(expectedCount);
});

it.each([
  ['revoked', /Google no longer allows access/],
  ['calendar_deleted', /No session was cancelled/],
] as const)('leads from the agenda to the cause of the status %s', async (status, expectedMessage) => {
  await renderApp({ handlers: { 'GET /calendar': buildStatus({ status }) } });

  await pressButton(/Tap to reconnect/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
