import { act, screen, waitFor } from '@testing-library/react-native';

import { pickDateTime, pressButton, selectSegment } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const STATUS_ROUTE = 'POST /sessions/session-1/status';
const EDIT_ROUTE = 'PATCH /sessions/session-1';

function renderSessionDetail(fields = {}) {
  return renderApp({
    route: { name: 'SessionDetail', params: { sessionId: 'session-1' } },
    sessions: [buildSession({ start: '2027-04-27T13:00:00Z', ...fields })],
    handlers: { [STATUS_ROUTE]: {}, [EDIT_ROUTE]: {}, 'POST /sessions/reopen': {} },
  });
}

it.each([
  ['Confirm', 'confirmed'],
  ['Done', 'done'],
  ['Missed', 'missed'],
  ['Cancel', 'cancelled'],
])('sends %s as the status %s', async (label, expectedStatus) => {
  const { server } = await renderSessionDetail();

  await pressButton(label);

  await waitFor(() => expect(server.getBodies(STATUS_ROUTE)).toMatchObject([{ status: expectedStatus }]));
});

it('offers to undo a missed session after the question about its charge', async () => {
  const { server } = await renderSessionDetail();
  await pressButton('Missed');
  await pressButton('Close');

  await pressButton('Undo');

  await waitFor(() => expect(server.getBodies('POST /sessions/reopen')).toHaveLength(1));
});

it('reopens the session from the undo toast', async () => {
  const { server } = await renderSessionDetail();
  await pressButton('Done');

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.getBodies('POST /sessions/reopen')).toEqual([{ session_ids: ['session-1'] }]),
  );
});

it.each([
  ['This one', [{ includes_following: false }]],
  ['This and following', [{ includes_following: true }]],
  ['Close', []],
])('cancels in a series according to the answer %j', async (answer, expectedBodies) => {
  const { server } = await renderSessionDetail({
    series: 'series-1',
    series_position: 2,
    series_session_count: 10,
  });
  await pressButton('Cancel');

  await pressButton(answer);

  await waitFor(() => expect(server.getBodies(STATUS_ROUTE)).toMatchObject(expectedBodies));
});

it('shows an offline status change as pending sync', async () => {
  const { server } = await renderSessionDetail();
  await screen.findByText('pending');
  await act(() => server.setConnected(false));

  await pressButton('Confirm');

  expect(await screen.findByText('confirmed')).toBeOnTheScreen();
  expect(screen.getByText('pending sync')).toBeOnTheScreen();
});

it('sends the new start of a rescheduled session', async () => {
  const { server } = await renderSessionDetail();
  await pressButton('Reschedule');

  await pickDateTime('Start', '15:00');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies(EDIT_ROUTE)).toEqual([
      { start: '2027-04-27T18:00:00.000Z', includes_following: false },
    ]),
  );
});

it('leaves an unchanged start out of an edit', async () => {
  const { server } = await renderSessionDetail();
  await pressButton('Edit session');

  await selectSegment('Online');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies(EDIT_ROUTE)).toEqual([{ modality: 'online', includes_following: false }]),
  );
});
