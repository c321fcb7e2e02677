import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';

async function takeEmptyWeekOff() {
  const { server } = await renderApp({
    route: { name: 'TimeOff', params: { startDate: '2027-12-20' } },
    handlers: { 'POST /time-off': {}, 'POST /sessions/cancel': {} },
  });
  await screen.findByText('There is no session to cancel in this period.');
  await pressButton('Save time off');
  await waitFor(() => expect(server.getBodies('POST /time-off')).toHaveLength(1));
  return server;
}

it('saves time off that has no session yet', async () => {
  const server = await takeEmptyWeekOff();

  expect(server.getBodies('POST /time-off')).toMatchObject([
    { start_date: '2027-12-20', end_date: '2027-12-26' },
  ]);
});

it('deletes the time off on undo', async () => {
  const server = await takeEmptyWeekOff();
  const [{ id }] = server.getBodies('POST /time-off');

  await pressButton('Undo');

  await waitFor(() => expect(server.getBodies(`DELETE /time-off/${id}`)).toHaveLength(1));
});
