import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';
import { fillField, pressButton, setSwitch } from '@test/actions';
import {
  buildInvoicePreview,
  buildMissingItem,
  buildReceipt,
  buildReceiptFile,
  buildTaxSettings,
} from '@test/factories/invoices';
import { renderApp } from '@test/renderApp';

const paymentIds = ['payment-1', 'payment-2'];
const missingTaxSettings = buildMissingItem({ kind: 'nfse', requirement: 'tax_settings', patient_id: null });

function renderReview(...missingItems: Schemas['InvoiceMissingItem'][]) {
  return renderApp({
    route: { name: 'IssueDocuments', params: { paymentIds } },
    handlers: {
      'POST /invoices/preview': buildInvoicePreview(missingItems),
      'POST /invoices': { invoices: [buildReceipt()] },
      'GET /receipt-files/file-1': buildReceiptFile(),
      'GET /tax-settings': buildTaxSettings(),
      'PATCH /patients/patient-1': {},
    },
  });
}

it('issues only the kinds that are switched on', async () => {
  const { server } = await renderReview();
  await setSwitch('Receita Saúde receipt', false);

  await pressButton('Issue the invoice');

  await waitFor(() =>
    expect(server.getBodies('POST /invoices')).toEqual([
      { payment_ids: paymentIds, kinds: ['nfse'], is_external: false },
    ]),
  );
});

it('opens the import steps after issuing receipts', async () => {
  await renderReview();

  await pressButton('Issue receipts and invoices');

  expect(await screen.findByText('Import it in e-CAC')).toBeOnTheScreen();
});

it('blocks issuing while an item is missing', async () => {
  await renderReview(missingTaxSettings);

  expect(await screen.findByRole('button', { name: 'Some details are missing' })).toBeDisabled();
});

it('ignores the missing items of a kind that is switched off', async () => {
  await renderReview(missingTaxSettings);

  await setSwitch('Invoice (NFS-e)', false);

  expect(await screen.findByRole('button', { name: 'Issue the receipt' })).toBeEnabled();
});

it('lists an item once when both kinds lack it', async () => {
  await renderReview(buildMissingItem(), buildMissingItem({ kind: 'nfse' }));

  expect(await screen.findAllByText('CPF of Marina Albuquerque')).toHaveLength(1);
});

it("saves a guardian's missing CPF to the patient's record", async () => {
  const { server } = await renderReview(
    buildMissingItem({ requirement: 'guardian_cpf', person_name: 'Carla' }),
  );
  await pressButton(/CPF of Carla/);
  await fillField('CPF', '123.456.789-09');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies('PATCH /patients/patient-1')).toEqual([{ guardian_cpf: '12345678909' }]),
  );
});

it('drops the payments of a patient who is left out', async () => {
  const { server } = await renderReview(buildMissingItem());
  await pressButton(/CPF of Marina/);

  await pressButton('Leave this patient out for now');

  await waitFor(() =>
    expect(server.getBodies('POST /invoices/preview').at(-1)).toEqual({ payment_ids: ['payment-2'] }),
  );
});

it('checks again on returning from another screen', async () => {
  const { server } = await renderReview(missingTaxSettings);
  await pressButton(/Your tax settings/);
  await screen.findByText('Codes and rates');
  server.handlers['POST /invoices/preview'] = buildInvoicePreview();

  await pressButton('Close');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Issue receipts and invoices' })).toBeEnabled(),
  );
});

it('records documents issued elsewhere despite missing items', async () => {
  const { server } = await renderReview(buildMissingItem());
  await pressButton('Already issued elsewhere');

  await pressButton('Mark as issued elsewhere');

  await waitFor(() => expect(server.getBodies('POST /invoices')).toMatchObject([{ is_external: true }]));
});
