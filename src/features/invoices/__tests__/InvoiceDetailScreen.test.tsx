import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';
import { fillField, pressButton } from '@test/actions';
import { buildInvoice, buildInvoicePreview, buildMissingItem, buildReceipt } from '@test/factories/invoices';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const rejectedInvoice = buildInvoice({
  state: 'rejected',
  number: '',
  access_key: '',
  error_reason: 'customer_cpf',
});

function renderDetail(invoice: Schemas['Invoice'], handlers: Record<string, RouteHandler> = {}) {
  return renderApp({
    route: { name: 'InvoiceDetail', params: { invoiceId: invoice.id } },
    handlers: { 'GET /invoices/invoice-1': invoice, ...handlers },
  });
}

it.each([
  ['Share PDF', 'pdf'],
  ['Share XML', 'xml'],
])('hands a named file to the share sheet on %s', async (buttonName, extension) => {
  const { services } = await renderDetail(buildInvoice(), {
    [`GET /invoices/invoice-1/${extension}`]: () => new Response('content'),
  });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `NFS-e 42.${extension}` }),
    ),
  );
});

it('explains a rejection in plain words', async () => {
  await renderDetail(rejectedInvoice);

  expect(await screen.findByRole('alert')).toHaveTextContent(/CPF was not accepted/);
});

it('opens the record that caused a rejection', async () => {
  await renderDetail(rejectedInvoice);

  await pressButton("Check the patient's details");

  expect(await screen.findByDisplayValue('Marina Albuquerque')).toBeOnTheScreen();
});

it('lists what is missing when a retry lacks data', async () => {
  await renderDetail(rejectedInvoice, {
    'POST /invoices/invoice-1/retry': createErrorResponse(409, 'invoice_data_missing'),
    'POST /invoices/preview': buildInvoicePreview([buildMissingItem({ kind: 'nfse' })]),
  });

  await pressButton('Try again');

  expect(await screen.findByText('CPF of Marina Albuquerque')).toBeOnTheScreen();
});

it('says that a retry needs a connection', async () => {
  const { server } = await renderDetail(rejectedInvoice);
  await screen.findByText('rejected');
  await act(() => server.setConnected(false));

  await pressButton('Try again');

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
});

it('cancels an NFS-e with its reason', async () => {
  const { server } = await renderDetail(buildInvoice(), { 'POST /invoices/invoice-1/cancel': {} });
  await pressButton('Cancel invoice');
  await pressButton(/^Reason:/);
  await pressButton('Another reason');
  await fillField('Explanation', 'Refunded');

  await pressButton('Cancel invoice');

  await waitFor(() =>
    expect(server.getBodies('POST /invoices/invoice-1/cancel')).toEqual([
      { reason: 'other', note: 'Refunded' },
    ]),
  );
});

it.each([
  ['Mark as rejected', 'rejected'],
  ['Mark as issued elsewhere', 'issued_elsewhere'],
  ['Mark as cancelled', 'cancelled'],
])('reports the outcome of a receipt on a confirmed %s', async (label, outcome) => {
  const { server } = await renderDetail(buildReceipt(), { 'POST /invoices/invoice-1/outcome': {} });
  await pressButton(new RegExp(label));

  await pressButton(label);

  await waitFor(() => expect(server.getBodies('POST /invoices/invoice-1/outcome')).toEqual([{ outcome }]));
});

it('offers no manual outcome for an NFS-e that the app issued', async () => {
  await renderDetail(buildInvoice());

  await screen.findByText('issued');

  expect(screen.queryByText(/^Mark as/)).toBeNull();
});
