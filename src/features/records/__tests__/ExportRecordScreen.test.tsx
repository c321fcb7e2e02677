import { screen, waitFor } from '@testing-library/react-native';

import { pickDateTime, pressButton, setSwitch } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { renderApp } from '@test/renderApp';

const ROUTE = 'POST /record-exports';

function renderExportScreen(account = buildAccount()) {
  return renderApp({
    route: { name: 'ExportRecord', params: { patientId: 'patient-1' } },
    account,
    handlers: { [ROUTE]: () => new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } }) },
  });
}

it.each([
  ['Share PDF', 'shareFile'],
  ['Print', 'printPdf'],
])('%s hands the file to %s', async (buttonName, methodName) => {
  const { services } = await renderExportScreen();
  await screen.findByText(/Marina Albuquerque/);

  await pressButton(buttonName);

  const expectedFile = { name: 'Record - Marina Albuquerque.pdf', mimeType: 'application/pdf' };
  await waitFor(() =>
    expect(services.sharing[methodName]).toHaveBeenCalledWith(expect.objectContaining(expectedFile)),
  );
});

it.each([
  [{}, ['anamnesis', 'formulation', 'notes', 'documents']],
  [{ Anamnesis: false, Transcripts: true }, ['formulation', 'notes', 'documents', 'transcripts']],
  [{ Transcripts: true, Notes: false }, ['anamnesis', 'formulation', 'documents']],
  [{ 'Scale results': true }, ['anamnesis', 'formulation', 'notes', 'documents', 'assessments']],
])('requests the sections after switching %j', async (switches, sections) => {
  const { server } = await renderExportScreen();
  for (const [name, value] of Object.entries(switches)) {
    await setSwitch(name, value);
  }

  await pressButton('Share PDF');

  await waitFor(() => expect(server.getBodies(ROUTE)).toMatchObject([{ sections }]));
});

it('requests the chosen period', async () => {
  const { server } = await renderExportScreen();
  await setSwitch('Only notes of a period', true);
  await pickDateTime('From', '2027-02-01');

  await pressButton('Share PDF');

  const period = { start_date: '2027-02-01', end_date: '2027-04-20' };
  await waitFor(() => expect(server.getBodies(ROUTE)).toMatchObject([{ note_period: period }]));
});

it('cannot export without a section', async () => {
  await renderExportScreen();

  for (const name of ['Anamnesis', 'Formulation', 'Notes', 'Issued documents']) {
    await setSwitch(name, false);
  }

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it.each(['Transcripts', 'Scale results'])('warns when the PDF includes %s', async (name) => {
  await renderExportScreen();

  await setSwitch(name, true);

  expect(await screen.findByText(/^This PDF includes restricted material/)).toBeOnTheScreen();
});

it('offers no scale results on the Basic plan', async () => {
  await renderExportScreen(buildAccount({ plan: 'basic' }));

  await screen.findByRole('switch', { name: 'Transcripts' });

  expect(screen.queryByRole('switch', { name: 'Scale results' })).toBeNull();
});

it('asks for a missing CRP', async () => {
  await renderExportScreen(buildAccount({ reg_number: '' }));

  expect(await screen.findByRole('button', { name: /Your CRP is missing/ })).toBeOnTheScreen();
});
