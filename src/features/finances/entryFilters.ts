import { isPayable, isReceivable } from './entries';
import type { Entry } from './queries';

const PREDICATES = {
  all: () => true,
  income: ({ type }) => type === 'income',
  expense: ({ type }) => type === 'expense',
  receivable: isReceivable,
  payable: isPayable,
  settled: ({ status }) => status !== 'pending',
} satisfies Record<string, (entry: Entry) => boolean>;

export type EntryFilter = keyof typeof PREDICATES;

export function filterEntries(entries: Entry[], filter: EntryFilter): Entry[] {
  return entries.filter(PREDICATES[filter]);
}
