import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Schemas } from '@/api/client';
import { fillField, pressButton } from '@test/actions';
import { buildAccountExport } from '@test/factories/accounts';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const runningExport = buildAccountExport({ state: 'running', progress_percent: 40, byte_count: null });

async function renderExportScreen(
  accountExport: Schemas['AccountExport'] | null,
  handlers: Record<string, RouteHandler> = {},
) {
  const { server } = await renderApp({
    route: { name: 'AccountExport', params: undefined },
    handlers: { 'GET /account-export': { export: accountExport }, 'POST /account-export': {}, ...handlers },
  });
  await screen.findByText('What the file holds');
  return server;
}

async function startExport() {
  await pressButton('Prepare my file');
  await fillField('Password', 'current password');
  await pressButton('Start the export');
}

it('starts an export with the password', async () => {
  const server = await renderExportScreen(null);

  await startExport();

  expect(server.getBodies('POST /account-export')).toEqual([{ password: 'current password' }]);
});

it('shows a wrong password under its field', async () => {
  const fieldError = { field: 'password', code: 'wrong_password', params: {} };
  await renderExportScreen(null, {
    'POST /account-export': createErrorResponse(400, fieldError.code, [fieldError]),
  });

  await startExport();

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

it('says that an export needs a connection', async () => {
  const server = await renderExportScreen(null);
  await act(() => server.setConnected(false));

  await startExport();

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
});

it('shows the progress of a running export', async () => {
  await renderExportScreen(runningExport);

  expect(screen.getByRole('progressbar', { name: 'Export progress' })).toHaveAccessibilityValue({ now: 40 });
});

it('offers the download once the server announces it', async () => {
  const server = await renderExportScreen(runningExport);
  server.handlers['GET /account-export'] = { export: buildAccountExport() };

  await act(() => server.broadcastInvalidation('account-export'));

  expect(await screen.findByRole('button', { name: 'Download the file' })).toBeOnTheScreen();
});

it("shows the expiry in the account's time zone", async () => {
  await renderExportScreen(buildAccountExport({ expires_at: '2027-04-23T01:30:00Z' }));

  expect(screen.getByText('April 22, at 22:30')).toBeOnTheScreen();
});

it('downloads in the system browser', async () => {
  const url = 'http://localhost/my-data/download/signed';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderExportScreen(buildAccountExport(), { 'POST /account-export/link': { url } });

  await pressButton('Download the file');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(url));
});

it('reports a failed export', async () => {
  await renderExportScreen(buildAccountExport({ state: 'failed', byte_count: null }));

  expect(screen.getByText('The export failed')).toBeOnTheScreen();
});
