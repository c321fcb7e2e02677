import type { Schemas } from '@/api/client';
import { FINANCE_RESOURCES } from '@/features/scheduling/resources';
import { i18next } from '@/i18n';
import type { DescriptionContext, WriteDefinition, WriteDescription } from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';

import { applyPayment, buildEntry } from '../entries';
import { describeEntry } from '../entryTexts';
import type { Entry } from '../queries';
import { insertCachedEntries, removeCachedEntries, replaceCachedEntries } from './entryUpdates';

type EntryEdit = { entry: Entry; changes: Schemas['PatchedFinanceEntryRequest'] };

function applyChanges({ entry, changes: { payment, ...fields } }: EntryEdit): Entry {
  const changedEntry = { ...entry, ...fields };
  return payment === undefined ? changedEntry : applyPayment(changedEntry, payment);
}

function describeFields(entry: Entry, context: DescriptionContext): WriteDescription['details'] {
  return [
    { label: i18next.t(`finances:types.${entry.type}`), value: describeEntry(entry, context.timeZone) },
    { label: i18next.t('finances:fields.amount'), value: formatAmount(entry.amount) },
    { label: i18next.t('patients:patient'), value: entry.patient && context.getPatientName(entry.patient) },
    { label: i18next.t('finances:fields.dueDate'), value: formatDate(entry.due_date, 'long') },
    {
      label: i18next.t('finances:fields.paymentDate'),
      value: entry.payment && formatDate(entry.payment.date, 'long'),
    },
  ];
}

export const createEntryWrite: WriteDefinition<Schemas['FinanceEntryRequest']> = {
  kind: 'financeEntry.create',
  resources: FINANCE_RESOURCES,
  send: (api, body) => api.POST('/finance-entries', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (request) => insertCachedEntries([buildEntry(request)]),
  describeInput: (request, context) => ({
    title: i18next.t('finances:writes.createEntry'),
    details: describeFields(buildEntry(request), context),
  }),
  getEditRoute: (_, refusedItemId) => ({ name: 'NewEntry', params: { refusedItemId } }),
};

export const updateEntryWrite: WriteDefinition<EntryEdit> = {
  kind: 'financeEntry.update',
  resources: FINANCE_RESOURCES,
  send: (api, { entry, changes }) =>
    api.PATCH('/finance-entries/{id}', { params: { path: { id: entry.id } }, body: changes }),
  getRowIds: ({ entry }) => [entry.id],
  getOptimisticUpdates: (edit) => replaceCachedEntries([applyChanges(edit)]),
  describeInput: (edit, context) => ({
    title: i18next.t('finances:writes.updateEntry'),
    details: describeFields(applyChanges(edit), context),
  }),
  getEditRoute: ({ entry }, refusedItemId) => ({
    name: 'EditEntry',
    params: { entryId: entry.id, refusedItemId },
  }),
};

export const deleteEntryWrite: WriteDefinition<Entry> = {
  kind: 'financeEntry.delete',
  resources: FINANCE_RESOURCES,
  send: (api, { id }) => api.DELETE('/finance-entries/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: (entry) => removeCachedEntries(({ id }) => id === entry.id),
  describeInput: (entry, context) => ({
    title: i18next.t('finances:writes.deleteEntry'),
    details: describeFields(entry, context),
  }),
};
