import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildNote } from '@test/factories/records';
import { renderApp } from '@test/renderApp';

function buildPage(kind: string, detail: string) {
  const event = { id: 'row-1', event_kind: kind, detail, occurred_at: '2027-04-20T11:00:00Z' };
  return { results: [event], next_cursor: null };
}

function renderHistoryTab(kind: string, detail: string) {
  return renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1', tab: 'history' } },
    handlers: { 'GET /history': buildPage(kind, detail), 'GET /notes/row-1': buildNote({ id: 'row-1' }) },
  });
}

it.each([
  ['session', 'missed', /Session.*08:00 · Missed/],
  ['assessment', 'PHQ-9', /Scale answered.*PHQ-9/],
  ['document_signed', 'contract', /Document signed.*Contract/],
  ['payment', '220.00', /Payment received\s*R\$\s?220[.,]00/],
])('describes an event of kind %s', async (kind, detail, expectedName) => {
  await renderHistoryTab(kind, detail);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('opens the note of an event', async () => {
  await renderHistoryTab('note', '2027-04-13');

  await pressButton(/Note written/);

  expect(await screen.findByText('Duas crises na semana')).toBeOnTheScreen();
});

it.each(['anamneses', 'assessment-results', 'documents', 'notes', 'payments', 'record-exports', 'sessions'])(
  'reloads when the server invalidates %s',
  async (resource) => {
    const { server } = await renderHistoryTab('note', '2027-04-13');
    await screen.findByText('Note written');
    server.handlers['GET /history'] = buildPage('export', '');

    await act(() => server.broadcastInvalidation(resource));

    expect(await screen.findByText('Record exported')).toBeOnTheScreen();
  },
);
