import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton, selectSegment } from '@test/actions';
import {
  buildEntryPayment,
  buildFinanceEntry,
  buildFinanceSummary,
  buildReceivedEntry,
} from '@test/factories/finances';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import type { Entry } from '../queries';

const RENT = buildFinanceEntry({
  id: 'rent',
  type: 'expense',
  category: 'rent',
  description: 'Room 12',
  patient: null,
});

async function renderFinances(entries: Entry[], handlers: Record<string, RouteHandler> = {}) {
  const app = await renderApp({
    tab: 'Finances',
    handlers: {
      'GET /finance-summary': buildFinanceSummary(),
      'GET /finance-entries': ({ query }) => (query.month === '2027-04' ? entries : []),
      ...handlers,
    },
  });
  await screen.findByText('Month projection');
  return app;
}

async function renderFinancesOffline(entries: Entry[]) {
  const { server } = await renderFinances(entries);
  await act(async () => server.setConnected(false));
}

it('shows the overdue and the later part on the receivable card', async () => {
  await renderFinances([]);

  expect(screen.getByRole('button', { name: /Receivable/ })).toHaveTextContent(
    /2\.200,00.*440,00 overdue.*666,66 due later/,
  );
});

it('shows the entries of the chosen month only', async () => {
  await renderFinances([RENT]);

  await pressButton('Next month');

  expect(await screen.findByText('No entries')).toBeOnTheScreen();
});

it('shows the entries of one payment as one row', async () => {
  await renderFinances([buildReceivedEntry(), buildReceivedEntry({ id: 'entry-2' })]);

  expect(screen.getByRole('button', { name: /Marina/ })).toHaveTextContent(/400,00.*2 sessions · Pix/);
});

it.each(['Income', 'Pending income', 'Settled'])(
  'hides a pending expense under the filter "%s"',
  async (name) => {
    await renderFinances([buildFinanceEntry(), RENT]);
    await pressButton('Filter');

    await pressButton(name);

    expect(screen.queryByText('Room 12')).not.toBeOnTheScreen();
  },
);

it('offers to clear a filter that matches nothing', async () => {
  await renderFinances([RENT]);
  await pressButton('Filter');
  await pressButton('Income');

  await pressButton('Clear filter');

  expect(screen.getByText('Room 12')).toBeOnTheScreen();
});

it.each([
  [/^Received/, /Marina/],
  [/^To pay/, /^Room 12/],
])('lists only the entries that the figure %s sums', async (figureName, expectedRowName) => {
  await renderFinances([buildReceivedEntry(), RENT]);

  await pressButton(figureName);

  expect(screen.getAllByRole('button', { name: /R\$/ })).toEqual([
    screen.getByRole('button', { name: expectedRowName }),
  ]);
});

it('settles an entry with one tap, dated today', async () => {
  const { server } = await renderFinances([{ ...RENT, method: 'transfer' }], { 'POST /payments': {} });

  await pressButton('Mark as paid: Room 12');

  await waitFor(() =>
    expect(server.getBodies('POST /payments')).toEqual([
      { id: expect.any(String), date: '2027-04-20', method: 'transfer', entry_ids: ['rent'] },
    ]),
  );
});

it('makes a settled entry pending again on undo, also offline', async () => {
  await renderFinancesOffline([RENT]);
  await pressButton('Mark as paid: Room 12');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Mark as paid: Room 12' })).toBeOnTheScreen();
});

it('lists an entry that was written offline as pending sync', async () => {
  await renderFinancesOffline([]);
  await pressButton('New entry');
  await selectSegment('Expense');
  await fillField('Amount', '1.400,00');

  await pressButton('Add expense');

  expect(await screen.findByRole('button', { name: /− R\$\s1\.400,00/ })).toHaveTextContent(/pending sync/);
});

it.each([
  ['2027-03-05', '2027-03-05'],
  ['2027-05-05', '2027-04-20'],
])('dates the payment of a new entry due on %s as %s', async (dueDate, expectedDate) => {
  const { server } = await renderFinances([], { 'POST /finance-entries': {} });
  await pressButton('New entry');
  await fillField('Amount', '200,00');
  await pickDateTime('Due date', dueDate);
  await selectSegment('Received');

  await pressButton('Add income');

  await waitFor(() =>
    expect(server.getBodies('POST /finance-entries')).toMatchObject([{ payment: { date: expectedDate } }]),
  );
});

it('refuses an amount of zero', async () => {
  await renderFinances([]);
  await pressButton('New entry');
  await fillField('Amount', '0,00');

  await pressButton('Add income');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
});

it('sends only the fields that were edited', async () => {
  const { server } = await renderFinances([RENT], { 'PATCH /finance-entries/rent': {} });
  await pressButton(/^Room 12/);
  await fillField('Amount', '250,00');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies('PATCH /finance-entries/rent')).toEqual([{ amount: '250.00' }]),
  );
});

it('returns to the list without a deleted entry', async () => {
  await renderFinancesOffline([RENT]);
  await pressButton(/^Room 12/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  expect(await screen.findByText('No entries')).toBeOnTheScreen();
});

it('has no amount field for an entry with a receipt', async () => {
  await renderApp({
    route: { name: 'EditEntry', params: { entryId: 'entry-1' } },
    handlers: {
      'GET /finance-entries/entry-1': buildReceivedEntry({ payment: buildEntryPayment({ is_locked: true }) }),
    },
  });
  await screen.findByText(/This payment has an invoice or a receipt/);

  expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
});

it('offers a retry when the month cannot be loaded', async () => {
  await renderApp({
    tab: 'Finances',
    handlers: { 'GET /finance-entries': createErrorResponse(500, 'unknown') },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
