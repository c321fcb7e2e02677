import { act, screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton, selectTab } from '@test/actions';
import { buildDocumentSummary, buildPrefillForm } from '@test/factories/documents';
import { buildPatient } from '@test/factories/patients';
import { renderApp } from '@test/renderApp';

function renderDocumentsScreen(documents = [buildDocumentSummary({ status: 'sent' })]) {
  return renderApp({
    route: { name: 'Documents', params: undefined },
    handlers: {
      'GET /documents': ({ query }) => ({
        results: documents.filter(({ status }) => !query.state || status === query.state),
        next_cursor: null,
      }),
      'GET /document-prefill': buildPrefillForm(),
    },
  });
}

it('offers the first document when there is none', async () => {
  await renderDocumentsScreen([]);

  expect(await screen.findByRole('button', { name: 'Create the first document' })).toBeOnTheScreen();
});

it('filters the documents by state', async () => {
  await renderDocumentsScreen();

  await selectTab('Drafts');

  expect(await screen.findByText('There are no drafts.')).toBeOnTheScreen();
});

it('shows a signature without a refresh', async () => {
  const documents = [buildDocumentSummary({ status: 'sent' })];
  const { server } = await renderDocumentsScreen(documents);
  await screen.findByRole('button', { name: /Marina Albuquerque.*Sent/ });

  documents[0] = buildDocumentSummary({ status: 'signed' });
  await act(async () => server.broadcastInvalidation('documents'));

  expect(await screen.findByRole('button', { name: /Marina Albuquerque.*Signed/ })).toBeOnTheScreen();
});

it('starts a document from a template and a patient', async () => {
  await renderDocumentsScreen([]);

  await pressButton(/Declaration/);
  await pressButton(/Marina Albuquerque/);

  expect(await screen.findByRole('heading', { name: /New\s+declaration/ })).toBeOnTheScreen();
});

it('continues with a patient who is created from the picker', async () => {
  const { server } = await renderDocumentsScreen([]);
  server.handlers['POST /patients'] = ({ body }) => (server.handlers['GET /patients'] = [buildPatient(body)]);
  await pressButton(/Declaration/);
  await pressButton(/New patient/);
  await fillField('Name', 'Ana Lopes');
  await pickDateTime('Birth date', '1990-05-17');
  await fillField('Phone', '(11) 91234-5678');

  await pressButton('Add patient');

  expect(await screen.findByRole('heading', { name: /New\s+declaration/ })).toBeOnTheScreen();
});
