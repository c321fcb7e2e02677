import { act, screen, waitFor } from '@testing-library/react-native';

import type { Session } from '@/features/scheduling/queries';
import { pressButton } from '@test/actions';
import { buildFinanceEntry, buildPackage, buildReceivedEntry } from '@test/factories/finances';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const CHARGE_ROUTE = 'GET /session-charges/session-1';

async function renderSessionDetail(
  fields: Partial<Session> = {},
  handlers: Record<string, RouteHandler> = {},
) {
  const app = await renderApp({
    route: { name: 'SessionDetail', params: { sessionId: 'session-1' } },
    sessions: [buildSession(fields)],
    handlers: {
      [CHARGE_ROUTE]: { entry: null, package: null },
      'POST /sessions/session-1/status': {},
      'POST /session-charges': {},
      'DELETE /session-charges/session-1': {},
      'POST /payments': {},
      ...handlers,
    },
  });
  await screen.findByRole('button', { name: /Marina/ });
  return app;
}

it('says that a session is free of charge', async () => {
  await renderSessionDetail({ price: null });

  expect(screen.getByText('Free of charge')).toBeOnTheScreen();
});

it('shows the use of the package that covers the session', async () => {
  await renderSessionDetail({}, { [CHARGE_ROUTE]: { entry: null, package: buildPackage() } });

  expect(await screen.findByText('Package: 3 of 10 sessions used')).toBeOnTheScreen();
});

it('offers no payment for a done session whose charge is unknown', async () => {
  await renderSessionDetail({ status: 'done' }, { [CHARGE_ROUTE]: createErrorResponse(500, 'unknown') });

  expect(screen.queryByRole('button', { name: 'Mark paid' })).not.toBeOnTheScreen();
});

it('shows the package of a session that was marked done offline', async () => {
  const { server } = await renderSessionDetail({}, { 'GET /packages/open': [buildPackage()] });
  await act(async () => server.setConnected(false));
  await pressButton('Done');
  await pressButton('Back');

  await pressButton(/Marina/);

  expect(await screen.findByText('Package: 3 of 10 sessions used')).toBeOnTheScreen();
});

it('settles the entry of a charged session', async () => {
  const entry = buildFinanceEntry({ session: 'session-1' });
  const { server } = await renderSessionDetail(
    { status: 'done' },
    { [CHARGE_ROUTE]: { entry, package: null } },
  );
  await screen.findByText('Pending');

  await pressButton('Mark paid');

  await waitFor(() => expect(server.getBodies('POST /payments')).toMatchObject([{ entry_ids: ['entry-1'] }]));
});

it('marks a session without an entry as paid while offline', async () => {
  const { server } = await renderSessionDetail();
  await act(async () => server.setConnected(false));

  await pressButton('Mark paid');

  expect(await screen.findByText('Paid on Apr 20')).toBeOnTheScreen();
});

it('leaves an open session uncharged when its payment is undone', async () => {
  const { server } = await renderSessionDetail();
  await act(async () => server.setConnected(false));
  await pressButton('Mark paid');

  await pressButton('Undo');

  expect(await screen.findByText('Session price')).toBeOnTheScreen();
});

it.each(['Missed', 'Cancel'])('charges on request after "%s" on the same day', async (action) => {
  const { server } = await renderSessionDetail();
  await pressButton(action);

  await pressButton(/^Charge R\$\s200,00/);

  await waitFor(() =>
    expect(server.getBodies('POST /session-charges')).toEqual([{ session_ids: ['session-1'] }]),
  );
});

it('removes an advance charge when a missed session is not to be charged', async () => {
  const { server } = await renderSessionDetail();
  await pressButton('Missed');

  await pressButton('Do not charge');

  await waitFor(() => expect(server.getBodies('DELETE /session-charges/session-1')).toHaveLength(1));
});

it('offers a package session as the charge of a patient who has a package', async () => {
  await renderSessionDetail({}, { 'GET /packages/open': [buildPackage()] });

  await pressButton('Missed');

  expect(await screen.findByRole('button', { name: 'Use a session of the package' })).toBeOnTheScreen();
});

it.each([
  ['with 24 hours of notice', { start: '2027-04-21T12:42:00Z' }, {}],
  ['when it is free', { price: null }, {}],
  ['when it is paid', {}, { 'GET /finance-entries': [buildReceivedEntry({ session: 'session-1' })] }],
])('cancels a session without asking %s', async (_, fields, handlers) => {
  await renderSessionDetail(fields, handlers);

  await pressButton('Cancel');

  expect(await screen.findByText('Session cancelled')).toBeOnTheScreen();
});
