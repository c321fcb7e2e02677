import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  selectSegment,
  setSwitch,
  submitPickerValue,
} from '@test/actions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const PREVIEW = {
  session_count: 5,
  last_start: '2027-05-18T13:00:00Z',
  overlapping_sessions: [],
  holidays: [],
};

async function renderSessionForm(previewHandler: RouteHandler = PREVIEW) {
  const app = await renderApp({
    route: { name: 'NewSession', params: {} },
    handlers: { 'GET /schedule-preview': previewHandler, 'POST /sessions': {}, 'POST /series': {} },
  });
  await pressButton(/^Patient:/);
  await pressButton(/Marina/);
  return app;
}

it("books the chosen time in the account's time zone", async () => {
  const { server } = await renderSessionForm();

  await pickDateTime('Date', '2027-04-22');
  await pickDateTime('Start', '22:30');
  await pressButton('Book session');

  await waitFor(() =>
    expect(server.getBodies('POST /sessions')).toMatchObject([{ start: '2027-04-23T01:30:00.000Z' }]),
  );
});

it('books a free session without a price', async () => {
  const { server } = await renderSessionForm();
  await fillField('Price', '');
  await pressButton('Book session');

  await setSwitch('Free of charge', true);
  await pressButton('Book session');

  await waitFor(() => expect(server.getBodies('POST /sessions')).toMatchObject([{ price: null }]));
});

it('keeps a price that was typed before choosing the patient', async () => {
  await renderApp({ route: { name: 'NewSession', params: {} } });
  await fillField('Price', '150');

  await pressButton(/^Patient:/);
  await pressButton(/Marina/);

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue(/150,00/);
});

it('names the holidays that a series skips', async () => {
  const holidays = [{ date: '2027-04-21', name: 'Tiradentes', is_optional: false }];
  await renderSessionForm({ ...PREVIEW, holidays });
  await selectSegment('Weekly');

  await setSwitch('Skip holidays', true);

  expect(await screen.findByText('Skips April 21 (Tiradentes).')).toBeOnTheScreen();
});

it.each(['14', '241'])('refuses a duration of %s minutes', async (duration) => {
  await renderSessionForm();

  await fillField('Duration', duration);
  await pressButton('Book session');

  expect(await screen.findByText('Enter 15 to 240 minutes.')).toBeOnTheScreen();
});

it('sends an end date in place of the count', async () => {
  const { server } = await renderSessionForm();
  await selectSegment('Weekly');
  await pressButton('Choose an end date');
  await submitPickerValue('2027-05-20');

  await pressButton('Book 5 sessions');

  await waitFor(() => expect(server.getBodies('POST /series')).toMatchObject([{ end_date: '2027-05-20' }]));
  expect(server.getBodies('POST /series')[0]).not.toHaveProperty('occurrence_count');
});

it('warns about an overlap', async () => {
  await renderSessionForm({
    ...PREVIEW,
    overlapping_sessions: [{ id: 'session-1', patient: 'patient-1', start: '2027-05-06T17:30:00Z' }],
  });

  expect(await screen.findByText(/On May 6 you already see Marina Albuquerque at 14:30/)).toBeOnTheScreen();
});

it('names the last possible date of a series that is too long', async () => {
  const fieldError = { field: 'end_date', code: 'too_many_occurrences', params: { last_date: '2028-04-11' } };
  await renderSessionForm(createErrorResponse(400, fieldError.code, [fieldError]));

  expect(await screen.findByText(/The last possible date is April 11, 2028/)).toBeOnTheScreen();
});
