import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectTab } from '@test/actions';
import { buildPatient } from '@test/factories/patients';
import { renderApp } from '@test/renderApp';

const ARCHIVE_ROUTE = 'POST /patients/patient-1/archive';

it.each([
  ['Archive and cancel 4 sessions', true],
  ['Archive and keep the sessions', false],
])('sends the answer %j as cancels_future_sessions=%s', async (answer, expectedValue) => {
  const { server } = await renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1' } },
    handlers: {
      'GET /sessions/upcoming': [
        { patient: 'patient-1', next_start: '2027-04-27T13:00:00Z', session_count: 4 },
      ],
      [ARCHIVE_ROUTE]: {},
    },
  });
  await screen.findByText(/next session/);
  await pressButton('More options');
  await pressButton('Archive');

  await pressButton(answer);

  await waitFor(() =>
    expect(server.getBodies(ARCHIVE_ROUTE)).toEqual([{ cancels_future_sessions: expectedValue }]),
  );
});

it('restores a patient from the archived list', async () => {
  const route = 'POST /patients/patient-1/restore';
  const { server } = await renderApp({
    tab: 'Patients',
    patients: [buildPatient({ archived: true })],
    handlers: { [route]: {} },
  });
  await selectTab('Archived · 1');
  await pressButton(/Marina/);
  await pressButton('More options');

  await pressButton('Restore');

  await waitFor(() => expect(server.getBodies(route)).toHaveLength(1));
});
