import { act, screen } from '@testing-library/react-native';

import { pressButton, selectSegment } from '@test/actions';
import { buildPatient } from '@test/factories/patients';
import { buildSession } from '@test/factories/sessions';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const patients = [buildPatient(), buildPatient({ id: 'patient-2', name: 'Rafael Nogueira' })];
const thursdaySession = buildSession({
  id: 'session-2',
  patient: 'patient-2',
  start: '2027-04-22T17:00:00Z',
  status: 'confirmed',
});

const mondaySession = { ...thursdaySession, start: '2027-04-19T17:00:00Z' };

it('highlights the next session with the time until its start', async () => {
  await renderApp({ sessions: [buildSession()] });

  expect(
    await screen.findByRole('button', { name: /Next · in 19 min.*Marina Albuquerque/ }),
  ).toBeOnTheScreen();
});

it("puts a late evening session on its date in the account's time zone", async () => {
  await renderApp({ sessions: [buildSession({ start: '2027-04-21T02:00:00Z' })] });

  expect(await screen.findByText(/23:00 – 23:50/)).toBeOnTheScreen();
});

it('lists the other days in the week view', async () => {
  await renderApp({ patients, sessions: [thursdaySession] });

  await selectSegment('Week');

  expect(await screen.findByText('Rafael Nogueira')).toBeOnTheScreen();
});

it('starts the week view at today', async () => {
  await renderApp({ patients, sessions: [mondaySession, buildSession()] });

  await selectSegment('Week');

  await screen.findByText('Marina Albuquerque');
  expect(screen.queryByText('Rafael Nogueira')).toBeNull();
});

it('lists the earlier days of the week on request', async () => {
  await renderApp({ patients, sessions: [mondaySession, buildSession()] });
  await selectSegment('Week');

  await pressButton('Show earlier days');

  expect(await screen.findByText('Rafael Nogueira')).toBeOnTheScreen();
});

it('lists the next week from its first day', async () => {
  const sessions = [
    { ...mondaySession, start: '2027-04-26T17:00:00Z' },
    buildSession({ start: '2027-04-27T13:00:00Z' }),
  ];
  await renderApp({ patients, sessions });
  await selectSegment('Week');

  await pressButton('Next week');

  expect(await screen.findByText('Rafael Nogueira')).toBeOnTheScreen();
});

it('returns to today from another day', async () => {
  await renderApp({ sessions: [buildSession()] });
  await pressButton(/^Thursday, April 22/);

  await pressButton('Today');

  expect(await screen.findByText('Marina Albuquerque')).toBeOnTheScreen();
});

it('joins two months in a week that spans both', async () => {
  await renderApp({ patients, sessions: [{ ...thursdaySession, start: '2027-05-01T13:00:00Z' }] });
  await pressButton('Go to date');
  await pressButton(/Friday 30 April/);

  await selectSegment('Week');

  expect(await screen.findByText('Rafael Nogueira')).toBeOnTheScreen();
});

it('hides the sessions that the status filter excludes', async () => {
  await renderApp({ patients, sessions: [buildSession(), thursdaySession] });
  await selectSegment('Week');

  await pressButton('All statuses');
  await pressButton('Confirmed');

  expect(await screen.findByText('Rafael Nogueira')).toBeOnTheScreen();
  expect(screen.queryByText('Marina Albuquerque')).toBeNull();
});

it('shows a failed reminder as not delivered', async () => {
  await renderApp({ sessions: [buildSession({ reminder_state: 'failed' })] });

  expect(await screen.findByText('not delivered')).toBeOnTheScreen();
});

it.each([
  [
    { date: '2027-04-21', name: 'Tiradentes', is_optional: false },
    'Tomorrow is a national holiday: Tiradentes',
  ],
  [{ date: '2027-04-20', name: 'Carnival', is_optional: true }, 'Optional holiday: Carnival'],
])('shows a banner for %j', async (holiday, expectedText) => {
  await renderApp({ handlers: { 'GET /holidays': [holiday] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('updates a chip when the server announces a change', async () => {
  const { server } = await renderApp({ sessions: [buildSession()] });
  await screen.findByText('pending');

  server.handlers['GET /sessions'] = [buildSession({ status: 'confirmed' })];
  await act(() => server.broadcastInvalidation('sessions'));

  expect(await screen.findByText('confirmed')).toBeOnTheScreen();
});

it('loads the sessions on a retry after a server error', async () => {
  const { server } = await renderApp({ handlers: { 'GET /sessions': createErrorResponse(500, 'unknown') } });
  await screen.findByRole('button', { name: 'Try again' });

  server.handlers['GET /sessions'] = [buildSession()];
  await pressButton('Try again');

  expect(await screen.findByText('Marina Albuquerque')).toBeOnTheScreen();
});

it('invites a new account to add its first patient', async () => {
  await renderApp({ patients: [] });

  expect(await screen.findByRole('button', { name: 'Add your first patient' })).toBeOnTheScreen();
});
