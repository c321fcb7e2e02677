import { buildFinanceEntry, buildReceivedEntry } from '@test/factories/finances';

import { countEntries, isListedInMonth, selectCurrentEntries } from '../entries';
import { groupEntriesByDay } from '../entryDays';
import { describeEntryCount } from '../entryTexts';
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
  expect(groupEntriesByDay([entry], CURRENT_DATE, TIME_ZONE)[0]?.id).toBe(expectedDate);
});

it('lists the days from the current date backward, then the later days', () => {
  const expectedDates = ['2027-04-20', '2027-04-07', '2027-04-02', '2027-04-21', '2027-04-30'];
  const entries = [...expectedDates].sort().map((date) => buildFinanceEntry({ id: date, due_date: date }));

  expect(groupEntriesByDay(entries, CURRENT_DATE, TIME_ZONE).map(({ id }) => id)).toEqual(expectedDates);
});

it.each([
  ['income', ['2027-04']],
  ['expense', ['2027-04', '2027-05']],
] as const)('lists a pending %s of April in the months %j', (type, expectedMonths) => {
  const entry = buildFinanceEntry({ type });

  const months = ['2027-03', '2027-04', '2027-05'].filter((month) => isListedInMonth(entry, month));

  expect(months).toEqual(expectedMonths);
});

it.each([
  [['session'], '1 session'],
  [['package', 'package'], '2 installments'],
  [['assessment'], 'Assessment'],
  [['session', 'assessment'], '2 entries'],
] as const)('describes entries of the categories %j as "%s"', (categories, expectedText) => {
  const entries = categories.map((category) => buildFinanceEntry({ category }));

  expect(describeEntryCount(countEntries(entries))).toBe(expectedText);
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
