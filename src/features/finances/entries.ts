import type { Schemas } from '@/api/client';
import type { Session } from '@/features/scheduling/queries';
import { convertToLocal } from '@/utils/instants';
import { sumCents } from '@/utils/money';
import { getMonth, getMonthRange, type PlainDate, type PlainMonth } from '@/utils/plainDates';

import type { Entry, ProjectedSession } from './queries';

export type DisplayStatus = Entry['status'] | 'overdue';
export type EntryCount = Pick<Schemas['PatientPayment'], 'entry_count' | 'categories'>;
export type PricedSession = ProjectedSession & Pick<Session, 'status'>;

/** Expenses count as negative. */
export function sumSignedCents(entries: Entry[]): number {
  const sumType = (type: Entry['type']): number => sumCents(entries.filter((entry) => entry.type === type));
  return sumType('income') - sumType('expense');
}

export function isOverdue(entry: Entry, currentDate: PlainDate): boolean {
  return entry.status === 'pending' && entry.due_date < currentDate;
}

export function isReceivable(entry: Entry): boolean {
  return entry.type === 'income' && entry.status === 'pending';
}

export function isPayable(entry: Entry): boolean {
  return entry.type === 'expense' && entry.status === 'pending';
}

export function isUnattended({ status }: Pick<Session, 'status'>): boolean {
  return status === 'missed' || status === 'cancelled';
}

export function countEntries(entries: Entry[]): EntryCount {
  return { entry_count: entries.length, categories: [...new Set(entries.map(({ category }) => category))] };
}

export function getDisplayStatus(entry: Entry, currentDate: PlainDate): DisplayStatus {
  return isOverdue(entry, currentDate) ? 'overdue' : entry.status;
}

export function getSettledStatus(type: Entry['type']): 'received' | 'paid' {
  return type === 'income' ? 'received' : 'paid';
}

/** A pending expense is also listed in the months after its own, until it is paid. */
export function isListedInMonth(entry: Entry, month: PlainMonth): boolean {
  const entryMonth = getMonth(entry.payment?.date ?? entry.due_date);
  return isPayable(entry) ? entryMonth <= month : entryMonth === month;
}

/** Oldest first, by session or else by due date. */
export function sortEntries(entries: Entry[]): Entry[] {
  const getSortKey = (entry: Entry): string => `${entry.session_start ?? entry.due_date} ${entry.id}`;
  return [...entries].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** What a patient is expected to pay next: all but the amounts that fall due in later months. */
export function selectCurrentEntries(owedEntries: Entry[], currentDate: PlainDate): Entry[] {
  const entries = sortEntries(owedEntries);
  const currentEntries = entries.filter(
    (entry) => entry.session !== null || getMonth(entry.due_date) <= getMonth(currentDate),
  );
  return currentEntries.length > 0 ? currentEntries : entries.slice(0, 1);
}

export function applyPayment(
  entry: Omit<Entry, 'payment' | 'status'>,
  payment: Schemas['EntryPaymentRequest'] | null,
): Entry {
  return {
    ...entry,
    payment: payment && { ...payment, is_locked: false },
    status: payment ? getSettledStatus(entry.type) : 'pending',
  };
}

/** Returns the entry as the server will store it. */
export function buildEntry({ payment, ...request }: Schemas['FinanceEntryRequest']): Entry {
  const defaults = {
    description: '',
    method: 'pix',
    patient: null,
    session: null,
    session_start: null,
    session_status: null,
    package: null,
    installment_number: null,
    installment_count: null,
  } as const;
  return applyPayment({ ...defaults, ...request }, payment);
}

/** Returns the entry that the server creates for `session`, which has the session's id. */
export function buildSessionEntry(session: PricedSession, timeZone: string): Entry {
  const entry = buildEntry({
    id: session.id,
    type: 'income',
    category: 'session',
    patient: session.patient,
    amount: session.price,
    due_date: getMonthRange(getMonth(convertToLocal(session.start, timeZone).date)).endDate,
    payment: null,
  });
  return { ...entry, session: session.id, session_start: session.start, session_status: session.status };
}
