import type { Schemas } from '@/api/client';
import { convertDecimalToInput, convertInputToDecimal } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';
import { pickChanges } from '@/utils/rows';

import type { Entry } from './queries';

export const MAX_DESCRIPTION_LENGTH = 120;

export const CATEGORIES_BY_TYPE: Record<Entry['type'], Entry['category'][]> = {
  income: ['session', 'package', 'assessment', 'supervision', 'teaching', 'other'],
  expense: [
    'rent',
    'utilities',
    'council_dues',
    'supervision',
    'training',
    'supplies',
    'software',
    'accounting',
    'taxes',
    'other',
  ],
};

export const DEFAULT_CATEGORIES = { income: 'session', expense: 'other' } as const;

export type EntryFormValues = Pick<
  Entry,
  'type' | 'amount' | 'category' | 'description' | 'due_date' | 'method'
> & {
  patient: string;
  status: 'pending' | 'settled';
  payment_date: PlainDate;
};

type EntryFields = Omit<Schemas['FinanceEntryRequest'], 'id'>;

/** A new entry with a past due date belongs to that date's month, and so to that month's report. */
export function suggestPaymentDate(dueDate: PlainDate, currentDate: PlainDate): PlainDate {
  return dueDate < currentDate ? dueDate : currentDate;
}

export function convertToFormValues(
  fields: Partial<EntryFields> & Pick<EntryFields, 'due_date'>,
  defaultPaymentDate: PlainDate,
): EntryFormValues {
  const { type = 'income', payment } = fields;
  return {
    type,
    amount: convertDecimalToInput(fields.amount),
    category: fields.category ?? DEFAULT_CATEGORIES[type],
    description: fields.description ?? '',
    patient: fields.patient ?? '',
    due_date: fields.due_date,
    method: payment?.method ?? fields.method ?? 'pix',
    status: payment ? 'settled' : 'pending',
    payment_date: payment?.date ?? defaultPaymentDate,
  };
}

/** `paymentId` is used only if the entry is settled. */
export function convertToEntryFields(values: EntryFormValues, paymentId: string): EntryFields {
  const { status, payment_date: paymentDate, ...fields } = values;
  return {
    ...fields,
    amount: convertInputToDecimal(values.amount),
    description: values.description.trim(),
    patient: values.type === 'income' && values.patient ? values.patient : null,
    payment: status === 'settled' ? { id: paymentId, date: paymentDate, method: values.method } : null,
  };
}

export function findEntryChanges(
  entry: Entry,
  values: EntryFormValues,
  newPaymentId: string,
): Partial<EntryFields> {
  const { payment, ...fields } = convertToEntryFields(values, entry.payment?.id ?? newPaymentId);
  const isPaymentChanged = payment?.date !== entry.payment?.date || payment?.method !== entry.payment?.method;
  return { ...pickChanges(entry, fields), ...(isPaymentChanged && { payment }) };
}
