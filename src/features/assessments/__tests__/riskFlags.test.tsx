import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectSegment } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { buildPatient } from '@test/factories/patients';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const BANNER_TEXT = 'An answer indicates risk';

const handlers = {
  'GET /risk-flags': [{ id: 'flag-1', patient: 'patient-1' }],
  'GET /risk-flags/flag-1': {
    scale_name: 'PHQ-9',
    taken_at: '2027-04-19T13:00:00Z',
    risk_answers: [{ item_text: 'Thoughts that you would be better off dead', option_text: 'Several days' }],
  },
  'POST /risk-flags/flag-1/acknowledge': {},
};

describe('in the record', () => {
  const route = { name: 'PatientRecord', params: { patientId: 'patient-1' } } as const;

  it.each(['performance', 'basic'] as const)('shows the flagged answer on the %s plan', async (plan) => {
    await renderApp({ route, handlers, account: buildAccount({ plan }) });

    await pressButton(BANNER_TEXT);

    expect(await screen.findByText('Several days')).toBeOnTheScreen();
  });

  it('keeps the flag when its sheet is only closed', async () => {
    await renderApp({ route, handlers });
    await pressButton(BANNER_TEXT);

    await pressButton('Close');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('sends the acknowledgement', async () => {
    const { server } = await renderApp({ route, handlers });
    await pressButton(BANNER_TEXT);

    await pressButton('Acknowledge');

    await waitFor(() => expect(server.getBodies('POST /risk-flags/flag-1/acknowledge')).toHaveLength(1));
  });

  it('removes a flag that is acknowledged offline', async () => {
    const { server } = await renderApp({ route, handlers });
    await pressButton(BANNER_TEXT);
    await act(() => server.setConnected(false));

    await pressButton('Acknowledge');

    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
  });
});

describe('in the agenda', () => {
  const patients = [buildPatient(), buildPatient({ id: 'patient-2', name: 'Rafael Nogueira' })];
  const nextSession = buildSession({ id: 'next', start: '2027-04-21T17:00:00Z' });
  const sessions = [
    buildSession({ id: 'ended', start: '2027-04-19T11:00:00Z' }),
    buildSession({ id: 'cancelled', start: '2027-04-20T15:00:00Z', status: 'cancelled' }),
    buildSession({ id: 'other-patient', start: '2027-04-21T16:00:00Z', patient: 'patient-2' }),
    nextSession,
    buildSession({ id: 'later', start: '2027-04-22T19:00:00Z' }),
  ];
  const agendaHandlers = {
    ...handlers,
    'GET /sessions/upcoming': [{ patient: 'patient-1', next_start: nextSession.start, session_count: 2 }],
  };

  it("marks only the patient's next session", async () => {
    await renderApp({ patients, sessions, handlers: agendaHandlers });

    await selectSegment('Week');

    expect(await screen.findByRole('button', { name: /Risk flag/ })).toHaveTextContent(/^14:00/);
  });

  it('marks a session in progress', async () => {
    await renderApp({
      sessions: [buildSession({ start: '2027-04-20T12:30:00Z' })],
      handlers: agendaHandlers,
    });

    expect(await screen.findByText('Risk flag')).toBeOnTheScreen();
  });

  it('requests the flags once for all cards', async () => {
    const { server } = await renderApp({ patients, sessions, handlers: agendaHandlers });

    await selectSegment('Week');
    await screen.findByText('Risk flag');

    expect(server.getBodies('GET /risk-flags')).toHaveLength(1);
  });
});
