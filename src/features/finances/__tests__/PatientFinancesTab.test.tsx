import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pickDateTime, pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { buildFinanceEntry, buildFinanceSettings, buildReceivedEntry } from '@test/factories/finances';
import type { RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import { buildPixCode } from '../pixCode';

const OWED_ENTRIES = [
  buildFinanceEntry({
    id: 'first',
    session: 'first',
    session_start: '2027-04-06T13:00:00Z',
    description: 'Crisis',
  }),
  buildFinanceEntry({ id: 'second', session: 'second', session_start: '2027-04-13T13:00:00Z' }),
];

function renderTab(handlers: Record<string, RouteHandler> = {}) {
  return renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1', tab: 'finances' } },
    handlers: {
      'GET /finance-entries/owed': OWED_ENTRIES,
      'GET /finance-settings': buildFinanceSettings(),
      'GET /payments': { results: [], next_cursor: null },
      'POST /payments': {},
      ...handlers,
    },
  });
}

function renderPayment(account = buildAccount()) {
  return renderApp({
    account,
    route: { name: 'Payment', params: { paymentId: 'payment-1' } },
    handlers: {
      'GET /payments/payment-1/entries': [buildReceivedEntry()],
      'GET /payments/payment-1/statement': () =>
        new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } }),
      'PATCH /payments/payment-1': {},
    },
  });
}

async function toggleEntry(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

it('receives the owed entries as one payment', async () => {
  const { server } = await renderTab();
  await pressButton('Receive');

  await pressButton(/^Receive R\$\s400,00/);

  await waitFor(() =>
    expect(server.getBodies('POST /payments')).toMatchObject([{ entry_ids: ['first', 'second'] }]),
  );
});

it('needs at least one entry for a payment', async () => {
  await renderTab();
  await pressButton('Receive');
  await toggleEntry(/Apr 6/);
  await toggleEntry(/Apr 13/);

  await pressButton(/^Receive R\$\s0,00/);

  expect(await screen.findByText('Select at least one entry.')).toBeOnTheScreen();
});

it('shares the dates, the total and one Pix code while offline', async () => {
  const { server, services } = await renderTab();
  await pressButton('Send statement');
  await act(async () => server.setConnected(false));

  await pressButton('Share message');

  const pixCode = buildPixCode({
    key: 'helena@example.com',
    name: 'Helena Prado',
    city: 'São Paulo',
    cents: 40000,
  });
  const expectedParagraphs = [
    'Hello! Here is the statement for Marina:',
    'Session of Apr 6: R$\u00A0200,00\nSession of Apr 13: R$\u00A0200,00',
    'Total: R$\u00A0400,00',
    `Pix copy and paste:\n${pixCode}`,
  ];
  expect(services.sharing.shareText).toHaveBeenCalledWith(expectedParagraphs.join('\n\n'));
});

it('puts only the selected entries in the Pix amount', async () => {
  const { services } = await renderTab();
  await pressButton('Send statement');
  await toggleEntry(/Apr 6/);

  await pressButton('Share only the Pix code');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/^0002.*5406200\.00/));
});

it('asks for a Pix key when the statement has none', async () => {
  await renderTab({ 'GET /finance-settings': buildFinanceSettings({ pix_key: '' }) });

  await pressButton('Send statement');

  expect(await screen.findByRole('button', { name: /Add your Pix key/ })).toBeOnTheScreen();
});

it('charges only this patient’s sessions of a month in advance', async () => {
  const session = { id: 'own', patient: 'patient-1', start: '2027-05-04T13:00:00Z', price: '200.00' };
  const { server } = await renderTab({
    'GET /finance-summary/sessions': ({ query }) =>
      query.month === '2027-05' ? [session, { ...session, id: 'other', patient: 'patient-2' }] : [],
    'POST /session-charges': {},
  });
  await pressButton(/^Sessions of May/);

  await pressButton(/^Charge R\$\s200,00/);

  await waitFor(() => expect(server.getBodies('POST /session-charges')).toEqual([{ session_ids: ['own'] }]));
});

it('changes the date of a payment', async () => {
  const { server } = await renderPayment();

  await pickDateTime('Payment date', '2027-04-02');

  await waitFor(() =>
    expect(server.getBodies('PATCH /payments/payment-1')).toEqual([{ date: '2027-04-02' }]),
  );
});

it('shares the PDF of a payment', async () => {
  const { services } = await renderPayment();

  await pressButton('PDF for reimbursement');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Statement Marina 2027-04-05.pdf' }),
    ),
  );
});

it('asks for the CRP before offering the PDF', async () => {
  await renderPayment(buildAccount({ reg_number: '' }));

  expect(await screen.findByRole('button', { name: /Add your CPF and CRP/ })).toBeOnTheScreen();
});
