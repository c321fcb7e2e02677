import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';
import { pressButton } from '@test/actions';
import { buildReceipt, buildReceiptFile } from '@test/factories/invoices';
import { renderApp } from '@test/renderApp';

const EXPORTED_FIELDS = { exported_at: '2027-04-20T12:00:00Z' };

function renderFile(fields: Partial<Schemas['ReceiptFile']> = {}) {
  return renderApp({
    route: { name: 'ReceiptFile', params: { fileId: 'file-1' } },
    handlers: {
      'GET /receipt-files/file-1': buildReceiptFile(fields),
      'POST /receipt-files/file-1/export': () => new Response('row'),
      'POST /receipt-files/file-1/email': {},
      'POST /receipt-files/file-1/confirm-import': {},
    },
  });
}

it('warns that a second import duplicates the receipts', async () => {
  await renderFile();

  expect(await screen.findByText(/Importing it twice duplicates the receipts/)).toBeOnTheScreen();
});

it('shares the file under its name', async () => {
  const { services } = await renderFile();

  await pressButton('Share file');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'receita-saude-2027-a1b2c3.csv' }),
    ),
  );
});

it('asks before sending a file a second time', async () => {
  const { services } = await renderFile(EXPORTED_FIELDS);

  await pressButton(/Share$/);

  expect(await screen.findByText('Send this file again?')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

it('e-mails the file to the chosen recipient', async () => {
  const { server } = await renderFile();
  await pressButton(/By e-mail/);

  await pressButton(/My accountant/);

  await screen.findByText('Sent to contador@example.com');
  expect(server.getBodies('POST /receipt-files/file-1/email')).toMatchObject([{ role: 'accountant' }]);
});

it('closes the file once the import is confirmed', async () => {
  const { server } = await renderFile(EXPORTED_FIELDS);
  await pressButton('Confirm import');
  server.handlers['GET /receipt-files/file-1'] = buildReceiptFile({
    receipts: [buildReceipt({ state: 'issued' })],
  });

  await pressButton('Yes, mark as issued');

  await screen.findByText('Nothing in this file is waiting for import.');
  expect(server.getBodies('POST /receipt-files/file-1/confirm-import')).toHaveLength(1);
});

it("warns when the deadline of last year's receipts has passed", async () => {
  await renderFile({ year: 2026 });

  expect(await screen.findByText(/The deadline was February 28, 2027/)).toBeOnTheScreen();
});
