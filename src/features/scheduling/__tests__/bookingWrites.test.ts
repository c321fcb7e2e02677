import { buildSession } from '@test/factories/sessions';

import { editSessionWrite } from '../bookingWrites';
import { type Session, sessionMonthQuery } from '../queries';

const SESSIONS = ['06', '13', '20', '27'].map((day, index) =>
  buildSession({
    id: `session-${day}`,
    start: `2027-04-${day}T13:00:00.000Z`,
    status: day === '20' ? 'done' : 'confirmed',
    series: 'series-1',
    series_position: index + 1,
  }),
);

/** Returns April's sessions while an edit of the second one is in the outbox. */
function applyPendingEdit(changes: object) {
  return editSessionWrite
    .getOptimisticUpdates({ session: SESSIONS[1], changes }, { timeZone: 'America/Sao_Paulo' })
    .filter(({ query }) => query === sessionMonthQuery)
    .reduce((sessions, update) => update.apply(sessions, '2027-04') as Session[], SESSIONS);
}

it.each([
  [false, ['200.00', '250.00', '200.00', '200.00']],
  [true, ['200.00', '250.00', '200.00', '250.00']],
])('shows a pending price with includes_following=%s', (includesFollowing, expectedPrices) => {
  const sessions = applyPendingEdit({ price: '250.00', includes_following: includesFollowing });

  expect(sessions.map(({ price }) => price)).toEqual(expectedPrices);
});

it('shows a pending time of day on the following sessions', () => {
  const sessions = applyPendingEdit({ start: '2027-04-13T18:00:00.000Z', includes_following: true });

  expect(sessions.at(-1)).toMatchObject({ start: '2027-04-27T18:00:00.000Z', status: 'scheduled' });
});
