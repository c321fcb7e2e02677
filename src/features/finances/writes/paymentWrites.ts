import type { Schemas } from '@/api/client';
import { FINANCE_RESOURCES } from '@/features/scheduling/resources';
import { i18next } from '@/i18n';
import {
  type DescriptionContext,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { convertToDecimal, formatCents, sumCents } from '@/utils/money';
import { prependRow, removeRow, updateRow } from '@/utils/rows';

import { applyPayment, countEntries } from '../entries';
import { describeEntry } from '../entryTexts';
import { type Entry, patientPaymentsQuery } from '../queries';
import { replaceCachedEntries } from './entryUpdates';

export type Settlement = { payment: Schemas['EntryPaymentRequest']; entries: Entry[] };

function getRowIds({ payment, entries }: Settlement): string[] {
  return [payment.id, ...entries.map(({ id }) => id)];
}

function describeFields(
  { payment, entries }: Settlement,
  context: DescriptionContext,
): WriteDescription['details'] {
  const patientId = entries[0]?.patient;
  return [
    { label: i18next.t('patients:patient'), value: patientId && context.getPatientName(patientId) },
    {
      label: i18next.t('finances:entries'),
      value: entries.map((entry) => describeEntry(entry, context.timeZone)).join(', '),
    },
    { label: i18next.t('finances:fields.amount'), value: formatCents(sumCents(entries)) },
    { label: i18next.t('finances:fields.paymentDate'), value: formatDate(payment.date, 'long') },
    { label: i18next.t('finances:fields.method'), value: i18next.t(`finances:methods.${payment.method}`) },
  ];
}

/** With `sessionId`, the server creates that session's entry if it has none. */
export const createPaymentWrite: WriteDefinition<Settlement & { sessionId?: string }> = {
  kind: 'payment.create',
  resources: FINANCE_RESOURCES,
  send(api, { payment, entries, sessionId }) {
    const target = sessionId ? { session: sessionId } : { entry_ids: entries.map(({ id }) => id) };
    return api.POST('/payments', { body: { ...payment, ...target } });
  },
  getRowIds,
  getCreatedId: ({ payment }) => payment.id,
  getOptimisticUpdates({ payment, entries }) {
    const row = { ...payment, amount: convertToDecimal(sumCents(entries)), ...countEntries(entries) };
    return [
      ...replaceCachedEntries(entries.map((entry) => applyPayment(entry, payment))),
      updateQuery(patientPaymentsQuery, (rows, patientId) =>
        patientId === entries[0]?.patient ? prependRow(rows, row) : rows,
      ),
    ];
  },
  describeInput: (settlement, context) => ({
    title: i18next.t('finances:writes.createPayment'),
    details: describeFields(settlement, context),
  }),
};

export const updatePaymentWrite: WriteDefinition<Settlement & { changes: Schemas['PatchedPaymentRequest'] }> =
  {
    kind: 'payment.update',
    resources: FINANCE_RESOURCES,
    send: (api, { payment, changes }) =>
      api.PATCH('/payments/{id}', { params: { path: { id: payment.id } }, body: changes }),
    getRowIds,
    getOptimisticUpdates: ({ payment, entries, changes }) => [
      ...replaceCachedEntries(entries.map((entry) => applyPayment(entry, { ...payment, ...changes }))),
      updateQuery(patientPaymentsQuery, (rows) => updateRow(rows, payment.id, changes)),
    ],
    describeInput: ({ payment, entries, changes }, context) => ({
      title: i18next.t('finances:writes.updatePayment'),
      details: describeFields({ payment: { ...payment, ...changes }, entries }, context),
    }),
  };

export const undoPaymentWrite: WriteDefinition<Settlement> = {
  kind: 'payment.delete',
  resources: FINANCE_RESOURCES,
  send: (api, { payment }) => api.DELETE('/payments/{id}', { params: { path: { id: payment.id } } }),
  getRowIds,
  getOptimisticUpdates: ({ payment, entries }) => [
    ...replaceCachedEntries(entries.map((entry) => applyPayment(entry, null))),
    updateQuery(patientPaymentsQuery, (rows) => removeRow(rows, payment.id)),
  ],
  describeInput: (settlement, context) => ({
    title: i18next.t('finances:writes.undoPayment'),
    details: describeFields(settlement, context),
  }),
};
