import { type OptimisticUpdate, updateQuery } from '@/sync/definitions';

import { isListedInMonth, isReceivable } from '../entries';
import {
  type Entry,
  entryByIdQuery,
  monthEntriesQuery,
  owedEntriesQuery,
  packageEntriesQuery,
  paymentEntriesQuery,
  receivableEntriesQuery,
  sessionChargeQuery,
} from '../queries';

type ListUpdater = (cachedEntries: Entry[], isListed: (entry: Entry) => boolean) => Entry[];

/** Applies `updateList` to each query of entries. `isListed` is that query's filter. */
function updateEntryLists(updateList: ListUpdater): OptimisticUpdate[] {
  return [
    updateQuery(monthEntriesQuery, (entries, month) =>
      updateList(entries, (entry) => isListedInMonth(entry, month)),
    ),
    updateQuery(owedEntriesQuery, (entries, id) =>
      updateList(entries, (entry) => isReceivable(entry) && entry.patient === id),
    ),
    updateQuery(receivableEntriesQuery, (entries) => updateList(entries, isReceivable)),
    updateQuery(entryByIdQuery, (entries, id) => updateList(entries, (entry) => entry.id === id)),
    updateQuery(paymentEntriesQuery, (entries, id) =>
      updateList(entries, (entry) => entry.payment?.id === id),
    ),
    updateQuery(packageEntriesQuery, (entries, id) => updateList(entries, (entry) => entry.package === id)),
    updateQuery(sessionChargeQuery, (charge, id) => {
      const [entry = null] = updateList(charge.entry ? [charge.entry] : [], ({ session }) => session === id);
      return { ...charge, entry };
    }),
  ];
}

function excludeEntries(entries: Entry[], excludedEntries: Entry[]): Entry[] {
  return entries.filter((entry) => !excludedEntries.some(({ id }) => id === entry.id));
}

/** Puts each of `entries` in the lists where it belongs, and takes its previous version out of every list. */
export function replaceCachedEntries(entries: Entry[]): OptimisticUpdate[] {
  return updateEntryLists((cachedEntries, isListed) => [
    ...excludeEntries(cachedEntries, entries),
    ...entries.filter(isListed),
  ]);
}

/** Adds each of `entries` to the lists where it belongs, unless it is already there. */
export function insertCachedEntries(entries: Entry[]): OptimisticUpdate[] {
  return updateEntryLists((cachedEntries, isListed) => [
    ...cachedEntries,
    ...excludeEntries(entries, cachedEntries).filter(isListed),
  ]);
}

export function removeCachedEntries(isRemoved: (entry: Entry) => boolean): OptimisticUpdate[] {
  return updateEntryLists((cachedEntries) => cachedEntries.filter((entry) => !isRemoved(entry)));
}
