import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, selectTab } from '@test/actions';
import { buildDocument, buildPrefillForm } from '@test/factories/documents';
import { createErrorResponse, type FakeServer, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import type { PrefillForm } from '../queries';

const TARGET = { template: 'contract', patient: 'patient-1' } as const;

function renderNewDocumentScreen(form: Partial<PrefillForm>, prefill: RouteHandler = { body: 'Prefilled.' }) {
  return renderApp({
    route: { name: 'NewDocument', params: { template: TARGET.template, patientId: TARGET.patient } },
    handlers: {
      'GET /document-prefill': buildPrefillForm(form),
      'POST /document-prefill': prefill,
      'POST /documents': buildDocument(),
    },
  });
}

async function submitForm(server: FakeServer) {
  await pressButton('Continue');
  await waitFor(() => expect(server.getBodies('POST /documents')).toHaveLength(1));
}

it('sends only the inputs that the template needs', async () => {
  const { server } = await renderNewDocumentScreen({ input_names: ['patient_cpf', 'fee'], fee: '1220.50' });

  await fillField('Patient’s CPF', '11144477735');
  await submitForm(server);

  expect(server.getBodies('POST /document-prefill')).toEqual([
    { ...TARGET, patient_cpf: '111.444.777-35', fee: '1220.50' },
  ]);
});

it('creates the draft with the prefilled text', async () => {
  const { server } = await renderNewDocumentScreen({});

  await submitForm(server);

  expect(server.getBodies('POST /documents')).toMatchObject([{ ...TARGET, body: 'Prefilled.' }]);
});

it('selects every attended session with one tap', async () => {
  const { server } = await renderNewDocumentScreen({
    input_names: ['start_date', 'end_date'],
    first_attended_date: '2027-02-02',
    last_attended_date: '2027-04-13',
  });

  await selectTab('All sessions');
  await submitForm(server);

  expect(server.getBodies('POST /document-prefill')).toMatchObject([
    { start_date: '2027-02-02', end_date: '2027-04-13' },
  ]);
});

it('says when the patient has no attended session', async () => {
  await renderNewDocumentScreen({ input_names: ['start_date', 'end_date'] });

  expect(await screen.findByText(/has no session marked as done/)).toBeOnTheScreen();
});

it('leads to the agenda when the patient has no attended session', async () => {
  await renderNewDocumentScreen({ input_names: ['start_date', 'end_date'] });

  await pressButton('Open the agenda');

  expect(await screen.findByRole('tab', { name: 'Agenda' })).toBeSelected();
});

it('keeps the typed value when the server fails', async () => {
  await renderNewDocumentScreen({ input_names: ['purpose'] }, createErrorResponse(503, 'unknown'));
  await fillField('Purpose', 'reimbursement');

  await pressButton('Continue');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('reimbursement');
});
