import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton } from '@test/actions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

async function fillNewPatientForm(handler: RouteHandler = {}) {
  const { server } = await renderApp({
    route: { name: 'NewPatient', params: {} },
    handlers: { 'POST /patients': handler },
  });
  await fillField('Name', 'Ana Lopes');
  await pickDateTime('Birth date', '1990-05-17');
  await fillField('Phone', '(11) 98765-4321');
  return server;
}

it('sends a typed phone as E.164', async () => {
  const server = await fillNewPatientForm();

  await pressButton('Add patient');

  await waitFor(() =>
    expect(server.getBodies('POST /patients')).toMatchObject([{ phone: '+5511987654321' }]),
  );
});

it("sends the guardian's phone for a child without one", async () => {
  const server = await fillNewPatientForm();
  await fillField('Phone', '');
  await pressButton(/^Add a guardian/);
  await fillField('Guardian’s name', 'Carla Lopes');
  await fillField('Guardian’s phone', '(21) 99876-5432');

  await pressButton('Add patient');

  await waitFor(() =>
    expect(server.getBodies('POST /patients')).toMatchObject([{ phone: '+5521998765432' }]),
  );
});

it('refuses a CPF with wrong check digits', async () => {
  await fillNewPatientForm();

  await fillField('CPF', '52998224726');
  await pressButton('Add patient');

  expect(await screen.findByText('Check the CPF: its digits do not match.')).toBeOnTheScreen();
});

it("shows the server's field error on the form", async () => {
  await fillNewPatientForm(
    createErrorResponse(400, 'invalid_input', [
      { field: 'birth_date', code: 'invalid_birth_date', params: {} },
    ]),
  );

  await pressButton('Add patient');

  expect(await screen.findByText('Enter a birth date in the past.')).toBeOnTheScreen();
});

it('keeps the typed values when closing is not confirmed', async () => {
  await fillNewPatientForm();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Lopes');
});

it('offers to reprice future sessions after a price change', async () => {
  const { server } = await renderApp({
    route: { name: 'EditPatient', params: { patientId: 'patient-1' } },
    handlers: {
      'GET /sessions/upcoming': [
        { patient: 'patient-1', next_start: '2027-04-27T13:00:00Z', session_count: 4 },
      ],
      'PATCH /patients/patient-1': {},
      'POST /patients/patient-1/reprice': {},
    },
  });
  await fillField('Session price', '250');
  await pressButton('Save');

  await pressButton('Update future sessions');

  await waitFor(() =>
    expect(server.getBodies('POST /patients/patient-1/reprice')).toEqual([{ price: '250.00' }]),
  );
});
