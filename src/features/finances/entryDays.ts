import { convertToLocal } from '@/utils/instants';
import { getMonth, type PlainDate } from '@/utils/plainDates';

import { getEntryMonth, isOverdue, sortEntries } from './entries';
import type { Entry } from './queries';

export const STATUS_FILTERS = ['all', 'pending', 'overdue', 'settled'] as const;
export const TYPE_FILTERS = ['all', 'income', 'expense'] as const;

export type EntryFilter = { type: (typeof TYPE_FILTERS)[number]; status: (typeof STATUS_FILTERS)[number] };

export const NO_FILTER: EntryFilter = { type: 'all', status: 'all' };

/** One pending entry, or all the entries of one payment. */
export type EntryGroup = [Entry, ...Entry[]];
/** `id` is the date. */
export type EntryDay = { id: PlainDate; groups: EntryGroup[] };

export function filterEntries(entries: Entry[], filter: EntryFilter, currentDate: PlainDate): Entry[] {
  const hasStatus = {
    all: () => true,
    pending: (entry: Entry) => entry.status === 'pending',
    overdue: (entry: Entry) => isOverdue(entry, currentDate),
    settled: (entry: Entry) => entry.status !== 'pending',
  }[filter.status];
  return entries.filter((entry) => (filter.type === 'all' || entry.type === filter.type) && hasStatus(entry));
}

/** A pending session is listed on its own date, although it is due at the end of the month. */
function getListingDate(entry: Entry, timeZone: string): PlainDate {
  if (entry.payment) {
    return entry.payment.date;
  }
  const sessionDate = entry.session_start && convertToLocal(entry.session_start, timeZone).date;
  return sessionDate && getMonth(sessionDate) === getEntryMonth(entry) ? sessionDate : entry.due_date;
}

/** Newest first. */
export function groupEntriesByDay(entries: Entry[], timeZone: string): EntryDay[] {
  const groupsById = new Map<string, EntryGroup>();
  for (const entry of sortEntries(entries).reverse()) {
    const groupId = entry.payment?.id ?? entry.id;
    groupsById.set(groupId, [entry, ...(groupsById.get(groupId) ?? [])]);
  }
  const groupsByDate = new Map<PlainDate, EntryGroup[]>();
  for (const group of groupsById.values()) {
    const date = getListingDate(group[0], timeZone);
    groupsByDate.set(date, [...(groupsByDate.get(date) ?? []), group]);
  }
  return [...groupsByDate]
    .map(([id, groups]) => ({ id, groups }))
    .sort((first, second) => (first.id > second.id ? -1 : 1));
}
