import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

it("opens the agenda on the date of the patient's next session", async () => {
  const session = buildSession({ start: '2027-05-11T13:00:00Z' });
  await renderApp({
    route: { name: 'PatientRecord', params: { patientId: session.patient } },
    sessions: [session],
    handlers: {
      'GET /sessions/upcoming': [{ patient: session.patient, next_start: session.start, session_count: 1 }],
    },
  });
  await screen.findByText(/next session/);
  await pressButton('More options');

  await pressButton(/^Show next session/);

  expect(await screen.findByRole('button', { name: /10:00.*Marina Albuquerque/ })).toBeOnTheScreen();
});
