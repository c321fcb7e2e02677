import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, selectSegment } from '@test/actions';
import { buildNote } from '@test/factories/records';
import { renderApp } from '@test/renderApp';

function renderNotesTab(notes = [buildNote()], handlers = {}) {
  return renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1' } },
    handlers: { 'GET /notes': { results: notes, next_cursor: null }, 'POST /notes': {}, ...handlers },
  });
}

async function typeNewNote(text: string) {
  await pressButton('Write a note');
  await fillField('Reported content', text);
}

it('saves a note that has a single field, dated today', async () => {
  const { server } = await renderNotesTab([]);

  await typeNewNote('Dormiu melhor');
  await pressButton('Save to the record');

  await screen.findByText('Note saved');
  expect(server.getBodies('POST /notes')).toMatchObject([
    { patient: 'patient-1', clinical_date: '2027-04-20', complaint: '', content: 'Dormiu melhor' },
  ]);
});

it('refuses a note without text', async () => {
  await renderNotesTab([]);

  await typeNewNote('  ');
  await pressButton('Save to the record');

  expect(await screen.findByText('Write in at least one of the four fields.')).toBeOnTheScreen();
});

it('restores the draft of a closed editor', async () => {
  await renderNotesTab([]);
  await typeNewNote('Dormiu melhor');
  await pressButton('Close');

  await pressButton('Continue draft');

  expect(await screen.findByLabelText('Reported content')).toHaveDisplayValue('Dormiu melhor');
});

it.each([
  ['saved', ['Save to the record']],
  ['discarded', ['Discard draft', 'Discard']],
])('removes a draft that is %s', async (_, buttonNames) => {
  await renderNotesTab([]);
  await typeNewNote('Dormiu melhor');

  for (const name of [...buttonNames, 'Write a note']) {
    await pressButton(name);
  }

  expect(await screen.findByLabelText('Reported content')).toHaveDisplayValue('');
});

it('lists a note written offline as pending, although no note was loaded', async () => {
  const { server } = await renderNotesTab([], { 'GET /notes': () => Promise.reject(new TypeError()) });
  await screen.findByRole('button', { name: 'Try again' });
  await act(() => server.setConnected(false));

  await typeNewNote('Dormiu melhor');
  await pressButton('Save to the record');

  expect(await screen.findByRole('button', { name: /Dormiu melhor.*pending sync/ })).toBeOnTheScreen();
});

it('stores no loaded note on the device', async () => {
  const { services } = await renderNotesTab();
  await screen.findByText('Ansiedade em reuniões');

  await act(() => jest.advanceTimersByTimeAsync(5000));

  const keys = await services.keyValueStorage.getAllKeys();
  const entries = await Promise.all(keys.map((key) => services.keyValueStorage.getItem(key)));
  const storedText = entries.map((entry) => Buffer.from(entry, 'base64').toString()).join();
  expect(storedText).toContain('Marina');
  expect(storedText).not.toContain('Ansiedade');
});

it('previews the field that matches a search', async () => {
  const match = buildNote({ id: 'note-2', plan: 'Iniciar a exposição gradual' });
  await renderNotesTab(undefined, { 'POST /notes/search': { results: [match], next_cursor: null } });

  await fillField('Search the notes', 'EXPOSICAO');

  expect(await screen.findByText('Iniciar a exposição gradual')).toBeOnTheScreen();
});

it('shows the transcript of a recorded note on request', async () => {
  await renderNotesTab(undefined, { 'GET /notes/note-1': buildNote({ transcript: 'Como foi a semana?' }) });
  await pressButton(/Ansiedade em reuniões/);

  await selectSegment('Transcript');

  expect(screen.getByText('Como foi a semana?')).toBeOnTheScreen();
});

it('offers a closing note after archiving', async () => {
  const { server } = await renderNotesTab([], { 'POST /patients/patient-1/archive': {} });
  for (const name of ['More options', 'Archive', 'Archive']) {
    await pressButton(name);
  }
  await screen.findByText('Write a closing note?');

  await pressButton('Write closing note');
  await fillField('Observations', 'Alta');
  await pressButton('Save to the record');

  await screen.findByText('Note saved');
  expect(server.getBodies('POST /notes')).toMatchObject([{ is_closing: true, observations: 'Alta' }]);
});
