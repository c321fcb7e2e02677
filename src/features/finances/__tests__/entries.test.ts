import { buildEntryPayment, buildFinanceEntry, buildReceivedEntry } from '@test/factories/finances';

import { selectCurrentEntries } from '../entries';
import { groupEntriesByDay } from '../entryDays';
import { previewInstallments } from '../packages';

const TIME_ZONE = 'America/Sao_Paulo';
const CURRENT_DATE = '2027-04-20';

it.each([
  ['a settled entry on its payment date', buildReceivedEntry(), '2027-04-05'],
  ['a pending entry on its due date', buildFinanceEntry(), '2027-04-30'],
  [
    'a pending session on its local date',
    buildFinanceEntry({ session_start: '2027-04-14T01:00:00Z' }),
    '2027-04-13',
  ],
  [
    'a session of another month on its due date',
    buildFinanceEntry({ session_start: '2027-03-14T13:00:00Z' }),
    '2027-04-30',
  ],
])('lists %s', (_, entry, expectedDate) => {
  expect(groupEntriesByDay([entry], TIME_ZONE)[0]?.id).toBe(expectedDate);
});

it('lists the newest day first', () => {
  const entries = ['2027-04-02', '2027-04-19', '2027-04-07'].map((date) =>
    buildReceivedEntry({ id: date, payment: buildEntryPayment({ id: date, date }) }),
  );

  expect(groupEntriesByDay(entries, TIME_ZONE).map(({ id }) => id)).toEqual([
    '2027-04-19',
    '2027-04-07',
    '2027-04-02',
  ]);
});

describe('selectCurrentEntries', () => {
  const currentEntry = buildFinanceEntry();
  const mayInstallment = buildFinanceEntry({ id: 'may', due_date: '2027-05-10' });

  it('leaves out an installment of a later month', () => {
    expect(selectCurrentEntries([mayInstallment, currentEntry], CURRENT_DATE)).toEqual([currentEntry]);
  });

  it('includes a session that was charged in advance', () => {
    const advanceCharge = { ...mayInstallment, session: 'session-1' };

    expect(selectCurrentEntries([advanceCharge, currentEntry], CURRENT_DATE)).toContain(advanceCharge);
  });

  it('takes the next installment when nothing is due yet', () => {
    const juneInstallment = buildFinanceEntry({ id: 'june', due_date: '2027-06-10' });

    expect(selectCurrentEntries([juneInstallment, mayInstallment], CURRENT_DATE)).toEqual([mayInstallment]);
  });
});

it('previews the installments that the server creates', () => {
  expect(previewInstallments(100000, 3, '2027-01-31')).toEqual([
    { cents: 33334, dueDate: '2027-01-31' },
    { cents: 33333, dueDate: '2027-02-28' },
    { cents: 33333, dueDate: '2027-03-31' },
  ]);
});
