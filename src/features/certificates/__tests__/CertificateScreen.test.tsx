import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildCertificate, MISSING_CERTIFICATE } from '@test/factories/certificates';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

function renderCertificateScreen(handlers: Record<string, RouteHandler>, { byteCount = 3 } = {}) {
  const file = { name: 'helena.pfx', byteCount, readContent: async () => Uint8Array.of(0, 128, 255).buffer };
  return renderApp({
    route: { name: 'Certificate', params: undefined },
    handlers: { 'GET /certificate': MISSING_CERTIFICATE, ...handlers },
    services: { filePicker: { pickFile: async () => file } },
  });
}

async function pickFile() {
  await pressButton('Add certificate');
  await pressButton(/^Certificate file:/);
}

async function uploadCertificate() {
  await pickFile();
  await fillField('Certificate password', 'secret');
  await pressButton('Save certificate');
}

it('uploads the picked file with its password', async () => {
  const { server } = await renderCertificateScreen({ 'PUT /certificate': buildCertificate() });

  await uploadCertificate();

  await screen.findByText('Certificate saved');
  expect(server.getBodies('PUT /certificate')).toEqual([{ file: 'AID/', password: 'secret' }]);
});

it.each([
  [{ field: 'password', code: 'wrong_certificate_password', params: {} }, /does not open the file/],
  [
    { field: 'file', code: 'certificate_file_expired', params: { end_date: '2027-03-01' } },
    /expired on March 1, 2027/,
  ],
])('explains the refusal %j', async (fieldError, expectedText) => {
  await renderCertificateScreen({
    'PUT /certificate': createErrorResponse(400, fieldError.code, [fieldError]),
  });

  await uploadCertificate();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('refuses a file that is too large to be a certificate', async () => {
  await renderCertificateScreen({}, { byteCount: 5_000_000 });

  await pickFile();

  expect(await screen.findByText(/This file is not an A1 certificate/)).toBeOnTheScreen();
});

it('warns when the certificate is about to expire', async () => {
  await renderCertificateScreen({ 'GET /certificate': buildCertificate('valid', '2027-04-25T15:00:00Z') });

  expect(await screen.findByText(/It expires in 5 days/)).toBeOnTheScreen();
});

it('removes the certificate after a confirmation', async () => {
  const { server } = await renderCertificateScreen({
    'GET /certificate': buildCertificate(),
    'DELETE /certificate': () => (server.handlers['GET /certificate'] = MISSING_CERTIFICATE),
  });

  await pressButton('Remove certificate');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add certificate' })).toBeOnTheScreen();
});
