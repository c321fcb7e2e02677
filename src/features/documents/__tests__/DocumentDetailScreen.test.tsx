import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, setSwitch } from '@test/actions';
import { buildCertificate, MISSING_CERTIFICATE } from '@test/factories/certificates';
import { buildDocument } from '@test/factories/documents';
import { renderApp } from '@test/renderApp';

const signedDeclaration = buildDocument({
  template: 'declaration',
  state: 'signed',
  signed_at: '2027-04-20T01:30:00Z',
  signer_name: 'Marina S. Albuquerque',
  signer_ip: '203.0.113.7',
  content_sha256: 'c0ffee',
  has_final_pdf: true,
});
const sentContract = buildDocument({
  state: 'sent',
  link: {
    state: 'open',
    created_at: '2027-04-19T12:00:00Z',
    expires_at: '2027-04-26T12:00:00Z',
    used_at: null,
    message: null,
  },
});

function renderDetailScreen(document = buildDocument(), certificate = MISSING_CERTIFICATE) {
  return renderApp({
    route: { name: 'DocumentDetail', params: { documentId: document.id } },
    handlers: {
      'GET /certificate': certificate,
      'GET /documents/document-1': document,
      'PATCH /documents/document-1': {},
      'DELETE /documents/document-1': {},
      'POST /documents/document-1/send': { url: 'https://example.com/p/d-1' },
      'POST /documents/document-1/revoke-link': {},
      'POST /documents': {},
      'GET /documents/document-1/pdf': () =>
        new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } }),
    },
  });
}

async function editDraftOffline() {
  const { server } = await renderDetailScreen();
  await pressButton('Edit');
  await act(async () => server.setConnected(false));
  await fillField('Text', 'Sessions are monthly.');
  await pressButton('Save and preview');
}

it('sends a draft for signature on WhatsApp', async () => {
  const { server } = await renderDetailScreen();

  await pressButton('Sign and send');
  await pressButton(/Send on WhatsApp/);

  await waitFor(() =>
    expect(server.getBodies('POST /documents/document-1/send')).toMatchObject([{ sends_on_whatsapp: true }]),
  );
});

it('does not send a draft that has a blank', async () => {
  await renderDetailScreen(buildDocument({ unfilled_blank: '[NAME]' }));

  expect(await screen.findByRole('button', { name: 'Sign and send' })).toBeDisabled();
});

it('adds the recording clause to a contract', async () => {
  const { server } = await renderDetailScreen();
  await pressButton('Edit');

  await setSwitch('Recording and AI clause', true);
  await pressButton('Save and preview');

  await waitFor(() =>
    expect(server.getBodies('PATCH /documents/document-1')).toMatchObject([{ has_recording_clause: true }]),
  );
});

it('previews an edit that was made offline', async () => {
  await editDraftOffline();

  expect(await screen.findByText('Sessions are monthly.')).toBeOnTheScreen();
});

it('does not send a draft before its edit has reached the server', async () => {
  await editDraftOffline();

  expect(await screen.findByRole('button', { name: 'Sign and send' })).toBeDisabled();
});

it('deletes a draft after a confirmation', async () => {
  const { server } = await renderDetailScreen();

  await pressButton('More options');
  await pressButton(/Delete draft/);
  await pressButton('Delete');

  await waitFor(() => expect(server.getBodies('DELETE /documents/document-1')).toHaveLength(1));
});

it.each([
  [MISSING_CERTIFICATE, /add a gov.br signature to the shared PDF/],
  [buildCertificate('valid'), 'ICP-Brasil digital signature'],
  [buildCertificate('expired'), /Your A1 certificate has expired/],
])('tells which signature a draft will get with the certificate %j', async (certificate, expectedText) => {
  await renderDetailScreen(buildDocument(), certificate);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not attribute a later certificate to a final PDF', async () => {
  await renderDetailScreen(signedDeclaration, buildCertificate());

  expect(await screen.findByText('Simple electronic signature')).toBeOnTheScreen();
});

it("shows the time of the answer in the account's time zone", async () => {
  await renderDetailScreen(signedDeclaration);

  expect(await screen.findByText('04/19/2027, 22:30')).toBeOnTheScreen();
});

it.each(['Proof of delivery', 'Marina S. Albuquerque', '203.0.113.7', 'c0ffee'])(
  'shows "%s" in the evidence of a signed declaration',
  async (expectedText) => {
    await renderDetailScreen(signedDeclaration);

    await pressButton(/Received by Marina/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows that the signer did not authorize the recording', async () => {
  await renderDetailScreen({ ...signedDeclaration, template: 'contract', has_recording_clause: true });

  expect(await screen.findByText('Recording and AI not authorised')).toBeOnTheScreen();
});

it('tells until when the signer can download the PDF', async () => {
  await renderDetailScreen({ ...signedDeclaration, link: sentContract.link });

  expect(await screen.findByText('Available until April 26')).toBeOnTheScreen();
});

it('reports an e-mail that was not sent', async () => {
  await renderDetailScreen({ ...sentContract, email: { recipient: 'marina@example.com', state: 'failed' } });

  expect(await screen.findByText(/marina@example.com could not be sent/)).toBeOnTheScreen();
});

it.each([
  ['Cancel the link', 1],
  ['Keep the link', 0],
])('follows the answer "%s" when a new version replaces a sent one', async (answer, expectedCount) => {
  const { server } = await renderDetailScreen(sentContract);
  await pressButton('More options');
  await pressButton(/Create a new version/);

  await screen.findByText(/can still be signed/);
  await pressButton(answer);

  await waitFor(() => expect(server.getBodies('POST /documents')).toHaveLength(1));
  expect(server.getBodies('POST /documents/document-1/revoke-link')).toHaveLength(expectedCount);
});

it('shares the final PDF', async () => {
  const { services } = await renderDetailScreen(signedDeclaration);

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});
