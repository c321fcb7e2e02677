import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildPatient } from '@test/factories/patients';
import { buildNote } from '@test/factories/records';
import { renderApp } from '@test/renderApp';

const MOVE_ROUTE = 'POST /notes/note-1/move';
const NOTE_NAME = /Ansiedade em reuniões/;

async function renderNote({ isConnected = true } = {}) {
  const { server } = await renderApp({
    tab: 'Patients',
    route: { name: 'PatientRecord', params: { patientId: 'patient-1' } },
    patients: [buildPatient(), buildPatient({ id: 'patient-2', name: 'Rafael Nogueira' })],
    handlers: { 'GET /notes': { results: [buildNote()], next_cursor: null }, [MOVE_ROUTE]: {} },
  });
  await pressButton(NOTE_NAME);
  await act(() => server.setConnected(isConnected));
  return server;
}

async function moveNote(answer = 'Move the note') {
  await pressButton(/^Move to another patient/);
  await pressButton(/Rafael Nogueira/);
  await pressButton(answer);
}

async function openTargetRecord() {
  await screen.findByText(/^Note moved/);
  await pressButton('Back');
  await pressButton(/Rafael Nogueira/);
}

it('sends the chosen patient', async () => {
  const server = await renderNote();

  await moveNote();

  await waitFor(() => expect(server.getBodies(MOVE_ROUTE)).toEqual([{ patient: 'patient-2' }]));
});

it('sends nothing when the confirmation is cancelled', async () => {
  const server = await renderNote();

  await moveNote('Cancel');

  expect(server.getBodies(MOVE_ROUTE)).toEqual([]);
});

describe('offline', () => {
  it('removes the note from the source record', async () => {
    await renderNote({ isConnected: false });

    await moveNote();

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  it('lists the note in the target record', async () => {
    await renderNote({ isConnected: false });
    await moveNote();

    await openTargetRecord();

    expect(await screen.findByRole('button', { name: NOTE_NAME })).toHaveTextContent(/pending sync/);
  });

  it('keeps the draft of an edit', async () => {
    await renderNote({ isConnected: false });
    await pressButton('Edit note');
    await fillField('Observations', 'Texto pela metade');
    await pressButton('Close');
    await moveNote();
    await openTargetRecord();
    await pressButton(NOTE_NAME);

    await pressButton('Continue draft');

    expect(await screen.findByLabelText('Observations')).toHaveDisplayValue('Texto pela metade');
  });
});
