import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton, selectSegment, selectTab } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import {
  buildInvoice,
  buildInvoicePreview,
  buildReceipt,
  buildReceiptFile,
  buildTaxSettings,
  buildUncoveredPayment,
} from '@test/factories/invoices';
import { buildPage } from '@test/factories/pages';
import type { RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderInvoices(handlers: Record<string, RouteHandler> = {}) {
  return renderApp({
    route: { name: 'Invoices', params: undefined },
    handlers: {
      'GET /tax-settings': buildTaxSettings(),
      'GET /uncovered-payments': buildPage(buildUncoveredPayment()),
      'GET /receipt-files': [],
      'POST /invoices/preview': buildInvoicePreview(),
      ...handlers,
    },
  });
}

it.each(['Invoices', 'TaxSettings'] as const)('locks %s on the Basic plan', async (name) => {
  await renderApp({ route: { name, params: undefined }, account: buildAccount({ plan: 'basic' }) });

  expect(await screen.findByText(/Performance plan/)).toBeOnTheScreen();
});

it('names the document that a payment lacks', async () => {
  await renderInvoices({ 'GET /uncovered-payments': buildPage(buildUncoveredPayment({ has_nfse: true })) });

  expect(
    await screen.findByRole('checkbox', { name: /Marina.*800,00.*4 sessions.*No receipt$/ }),
  ).toBeOnTheScreen();
});

it.each([
  [{ city_code: '' }, 'No receipt'],
  [{ regime: 'simples' as const }, 'No invoice'],
  [{}, 'All'],
])('derives the default filter from tax settings %j', async (fields, expectedFilter) => {
  await renderInvoices({ 'GET /tax-settings': buildTaxSettings(fields) });

  await screen.findByRole('checkbox');

  expect(screen.getByRole('radio', { name: expectedFilter })).toBeChecked();
});

it('previews the selected payment', async () => {
  const { server } = await renderInvoices();
  await userEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Continue with 1 payment');

  await screen.findByRole('button', { name: 'Issue receipts and invoices' });
  expect(server.getBodies('POST /invoices/preview')).toEqual([{ payment_ids: ['payment-1'] }]);
});

it('preselects the kinds of the chosen filter over those of the tax settings', async () => {
  await renderInvoices({ 'GET /tax-settings': buildTaxSettings({ city_code: '' }) });
  await screen.findByRole('checkbox');
  await selectSegment('All');
  await userEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Continue with 1 payment');

  expect(await screen.findByRole('button', { name: 'Issue receipts and invoices' })).toBeOnTheScreen();
});

it('selects the payments of pages that are not loaded', async () => {
  await renderInvoices({ 'GET /uncovered-payments/ids': { payment_ids: ['payment-1', 'payment-2'] } });

  await pressButton(/Select all/);

  expect(await screen.findByRole('button', { name: 'Continue with 2 payments' })).toBeOnTheScreen();
});

it('shows the number when the server announces the issue', async () => {
  const { server } = await renderInvoices({
    'GET /invoices': buildPage(buildInvoice({ state: 'queued', number: '' })),
  });
  await selectTab('History');
  await screen.findByText('queued');

  server.handlers['GET /invoices'] = buildPage(buildInvoice());
  await act(() => server.broadcastInvalidation('invoices'));

  expect(await screen.findByRole('button', { name: /Invoice no. 42.*issued/ })).toBeOnTheScreen();
});

it('shows a queued receipt as waiting for import', async () => {
  await renderInvoices({ 'GET /invoices': buildPage(buildReceipt()) });

  await selectTab('History');

  expect(await screen.findByText('waiting for import')).toBeOnTheScreen();
});

it('opens a waiting file from its banner', async () => {
  await renderInvoices({
    'GET /receipt-files': [{ id: 'file-1', year: 2027, receipt_count: 1 }],
    'GET /receipt-files/file-1': buildReceiptFile(),
  });

  await pressButton(/1 receipt of 2027 is waiting for import/);

  expect(await screen.findByText('Import it in e-CAC')).toBeOnTheScreen();
});
