import { act, screen } from '@testing-library/react-native';

import { pressButton, selectSegment, selectTab, setSwitch } from '@test/actions';
import { createErrorResponse, type FakeServer, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import { assignField } from '../previews';
import type { ImportPreview, ImportRow } from '../requests';

const FILE_TEXT = 'Nome;Celular;Nascimento';

const newRow: ImportRow = {
  number: 2,
  name: 'Ana Lopes',
  status: 'new',
  patient: {
    phone: '+5511987654321',
    birth_date: '1992-03-04',
    email: '',
    cpf: '01234567890',
    default_price: '1200.00',
    notes: '',
    guardian_name: '',
    guardian_phone: '',
    guardian_cpf: '',
  },
  duplicate_of: null,
  cell_errors: [],
};

const preview: ImportPreview = {
  sheet_name: '',
  is_month_first: false,
  columns: [
    { header: 'Nome', sample: 'Ana Lopes', field: 'name' },
    { header: 'Celular', sample: '11987654321', field: 'phone' },
    { header: 'Nascimento', sample: '04/03/1992', field: 'birth_date' },
  ],
  rows: [
    newRow,
    { ...newRow, number: 3, status: 'duplicate', duplicate_of: { name: 'Ana Lopes', row_number: 2 } },
    {
      ...newRow,
      number: 4,
      name: 'Davi',
      status: 'invalid',
      patient: null,
      cell_errors: [{ field: 'phone', problem: 'invalid', excerpt: '9876' }],
    },
  ],
};

function renderScreen({ byteCount = FILE_TEXT.length, previewHandler = preview as RouteHandler } = {}) {
  const file = { name: 'patients.csv', byteCount, readContent: () => new Response(FILE_TEXT).arrayBuffer() };
  return renderApp({
    route: { name: 'PatientImport', params: undefined },
    services: { filePicker: { pickFile: async () => file } },
    handlers: {
      'POST /patient-import/preview': previewHandler,
      'POST /patient-import': { imported_count: 1 },
    },
  });
}

async function chooseFile(options?: Parameters<typeof renderScreen>[0]) {
  const { server } = await renderScreen(options);
  await pressButton('Choose a file');
  return server;
}

function listUploads(server: FakeServer) {
  return server.requests.filter(({ route }) => route.startsWith('POST /patient-import'));
}

it("uploads the file's bytes unchanged", async () => {
  const server = await chooseFile();
  await screen.findByText('patients.csv');

  expect(Buffer.from(listUploads(server)[0]?.body as ArrayBuffer).toString()).toBe(FILE_TEXT);
});

it('refuses a file over 5 MB without uploading it', async () => {
  const server = await chooseFile({ byteCount: 5 * 2 ** 20 + 1 });

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(listUploads(server)).toEqual([]);
});

it('names the row limit that the server reports', async () => {
  const fieldError = { field: 'file', code: 'too_many_rows', params: { limit: '5000' } };

  await chooseFile({ previewHandler: createErrorResponse(400, 'too_many_rows', [fieldError]) });

  expect(await screen.findByText(/more than 5000 rows/)).toBeOnTheScreen();
});

it('says that importing needs a connection', async () => {
  const { server } = await renderScreen();
  await screen.findByRole('button', { name: 'Choose a file' });

  await act(() => server.setConnected(false));

  expect(await screen.findByText('Importing needs an internet connection.')).toBeOnTheScreen();
});

it("shows a row's values as they will be saved", async () => {
  await chooseFile();

  await pressButton(/Ana Lopes/);

  expect(await screen.findByText('012.345.678-90')).toBeOnTheScreen();
});

it('shows which row a duplicate repeats', async () => {
  await chooseFile();

  await selectTab('Duplicates · 1');

  expect(await screen.findByText('Repeats row 2')).toBeOnTheScreen();
});

it("shows a bad row's cause", async () => {
  await chooseFile();

  await selectTab('Errors · 1');

  expect(await screen.findByText('Phone: “9876” is not a valid number with an area code.')).toBeOnTheScreen();
});

it('opens on the columns when none holds the name', async () => {
  await chooseFile({
    previewHandler: { ...preview, columns: [{ header: '', sample: 'Ana', field: 'ignored' }] },
  });

  expect(await screen.findByRole('button', { name: /Column 1/ })).toBeOnTheScreen();
});

it('disables the import when no row is new', async () => {
  await chooseFile({ previewHandler: { ...preview, rows: preview.rows.slice(1) } });

  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('reads the file again with the chosen date order', async () => {
  await chooseFile({
    previewHandler: ({ query }) => ({ ...preview, is_month_first: query.is_month_first === 'true' }),
  });
  await selectSegment('Columns');

  await setSwitch('Month before day', true);

  expect(await screen.findByText('03/04 is March 4')).toBeOnTheScreen();
});

it.each([
  ['name', ['ignored', 'phone', 'name']],
  ['phone', ['name', 'phone', 'phone']],
] as const)('assigning %s to the third column gives the mapping %j', (field, expectedMapping) => {
  expect(assignField(preview, 2, field)).toEqual(expectedMapping);
});

it.each([
  ['Yes, turn reminders on', 'true'],
  ['Import without reminders', 'false'],
])('sends the answer "%s" as consent=%s', async (answer, expectedConsent) => {
  const server = await chooseFile();
  await pressButton('Import 1 patient');

  await pressButton(answer);

  await screen.findByText('1 patient imported');
  expect(listUploads(server).at(-1)?.query.has_reminder_consent).toBe(expectedConsent);
});

it('imports nothing when the consent question is dismissed', async () => {
  const server = await chooseFile();
  await pressButton('Import 1 patient');

  await pressButton('Close');

  expect(server.getBodies('POST /patient-import')).toEqual([]);
});

it('keeps the preview after a failed import', async () => {
  const server = await chooseFile();
  server.handlers['POST /patient-import'] = createErrorResponse(500, 'unknown');
  await pressButton('Import 1 patient');

  await pressButton('Import without reminders');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('button', { name: 'Import 1 patient' })).toBeEnabled();
});
