import { waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { renderApp } from '@test/renderApp';

it('removes booked time off', async () => {
  const { server } = await renderApp({
    route: { name: 'TimeOff', params: { startDate: '2027-04-20' } },
    handlers: {
      'GET /time-off': [{ id: 'period-1', start_date: '2027-07-01', end_date: '2027-07-15' }],
      'DELETE /time-off/period-1': {},
    },
  });

  await pressButton('Remove July 1 – July 15');

  await waitFor(() => expect(server.getBodies('DELETE /time-off/period-1')).toHaveLength(1));
});
