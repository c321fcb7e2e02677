import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildFinanceReport, buildFinanceSettings } from '@test/factories/finances';
import { buildPatient } from '@test/factories/patients';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderReports(handlers: Record<string, RouteHandler> = {}, patient = buildPatient()) {
  return renderApp({
    route: { name: 'FinanceReports', params: { month: '2027-04' } },
    patients: [patient],
    handlers: {
      'GET /finance-reports': buildFinanceReport(),
      'GET /finance-settings': buildFinanceSettings(),
      ...handlers,
    },
  });
}

function renderSettings(putHandler: RouteHandler) {
  return renderApp({
    route: { name: 'FinanceSettings', params: undefined },
    handlers: {
      'GET /finance-settings': buildFinanceSettings({ pix_key_type: 'phone', pix_key: '' }),
      'PUT /finance-settings': putHandler,
    },
  });
}

async function sendReport() {
  await pressButton('Send to accountant');
  await pressButton('Send');
}

it('shares the month’s CSV', async () => {
  const { services } = await renderReports({
    'GET /finance-reports/csv': () => new Response('Data', { headers: { 'Content-Type': 'text/csv' } }),
  });

  await pressButton('CSV');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'financial-report-2027-04.csv', mimeType: 'text/csv' }),
    ),
  );
});

it.each([
  ['sent', 'Report sent'],
  ['failed', 'The report was not sent'],
])('shows the outcome "%s" of a delivery', async (outcome, expectedText) => {
  await renderReports({ 'POST /report-deliveries': { outcome } });

  await sendReport();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('repeats the same delivery after a lost response', async () => {
  const { server } = await renderReports({
    'POST /report-deliveries': () => Promise.reject(new TypeError('Network request failed')),
  });
  await sendReport();
  await screen.findByText(/Could not reach the server/);
  const [firstBody] = server.getBodies('POST /report-deliveries');

  await sendReport();

  await waitFor(() => expect(server.getBodies('POST /report-deliveries')).toEqual([firstBody, firstBody]));
});

it('says beforehand that the server has no mail', async () => {
  await renderReports({ 'GET /finance-settings': buildFinanceSettings({ is_mail_available: false }) });

  expect(await screen.findByText(/E-mail is not set up on this server/)).toBeOnTheScreen();
});

it.each([
  [{ cpf: '' }, 'Add the patient’s CPF'],
  [{ cpf: '11144477735', guardian_name: 'Carla' }, 'Add the CPF of who pays'],
])('points out the CPF that is missing for %j', async (fields, expectedText) => {
  await renderReports({}, buildPatient(fields));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('saves a phone key with its country code', async () => {
  const { server } = await renderSettings({});
  await fillField('Pix key', '(11) 98765-4321');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies('PUT /finance-settings')).toMatchObject([{ pix_key: '+5511987654321' }]),
  );
});

it('fills the Pix key with the profile’s CPF on request', async () => {
  await renderSettings({});
  await pressButton(/^Key type:/);
  await pressButton('CPF');

  await pressButton('Use my CPF');

  expect(await screen.findByDisplayValue('529.982.247-25')).toBeOnTheScreen();
});

it('shows a key that the server refused under its field', async () => {
  await renderSettings(
    createErrorResponse(400, 'invalid_input', [{ field: 'pix_key', code: 'invalid_pix_key', params: {} }]),
  );
  await fillField('Pix key', '(11) 98765-4321');

  await pressButton('Save');

  expect(await screen.findByText('Check the key: it does not match the chosen type.')).toBeOnTheScreen();
});
