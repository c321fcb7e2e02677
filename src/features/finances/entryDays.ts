import { convertToLocal } from '@/utils/instants';
import { getMonth, type PlainDate } from '@/utils/plainDates';

import { sortEntries } from './entries';
import type { Entry } from './queries';

/** One pending entry, or all the entries of one payment. */
export type EntryGroup = [Entry, ...Entry[]];
/** `id` is the date. */
type EntryDay = { id: PlainDate; groups: EntryGroup[] };

/** A pending session is listed on its own date, although it is due at the end of the month. */
function getListingDate(entry: Entry, timeZone: string): PlainDate {
  if (entry.payment) {
    return entry.payment.date;
  }
  const sessionDate = entry.session_start && convertToLocal(entry.session_start, timeZone).date;
  return sessionDate && getMonth(sessionDate) === getMonth(entry.due_date) ? sessionDate : entry.due_date;
}

/** Returns the days from `currentDate` backward, followed by the later days in ascending order. */
export function groupEntriesByDay(entries: Entry[], currentDate: PlainDate, timeZone: string): EntryDay[] {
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
  const days = [...groupsByDate]
    .map(([id, groups]) => ({ id, groups }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const elapsedDays = days.filter(({ id }) => id <= currentDate);
  const laterDays = days.filter(({ id }) => id > currentDate);
  return [...elapsedDays.reverse(), ...laterDays];
}
