import type { Schemas } from '@/api/client';

/** By default it is pending income, due at the end of the month of `CURRENT_TIME`. */
export function buildFinanceEntry(fields: Partial<Schemas['FinanceEntry']> = {}): Schemas['FinanceEntry'] {
  return {
    id: 'entry-1',
    type: 'income',
    amount: '200.00',
    due_date: '2027-04-30',
    category: 'session',
    description: '',
    method: 'pix',
    patient: 'patient-1',
    session: null,
    session_start: null,
    session_status: null,
    package: null,
    installment_number: null,
    installment_count: null,
    payment: null,
    status: 'pending',
    ...fields,
  };
}

export function buildEntryPayment(fields: Partial<Schemas['EntryPayment']> = {}): Schemas['EntryPayment'] {
  return { id: 'payment-1', date: '2027-04-05', method: 'pix', is_locked: false, ...fields };
}

export function buildReceivedEntry(fields: Partial<Schemas['FinanceEntry']> = {}): Schemas['FinanceEntry'] {
  return buildFinanceEntry({ status: 'received', payment: buildEntryPayment(), ...fields });
}

export function buildPackage(fields: Partial<Schemas['Package']> = {}): Schemas['Package'] {
  return {
    id: 'package-1',
    patient: 'patient-1',
    session_count: 10,
    used_session_count: 3,
    total_amount: '2000.00',
    installment_count: 4,
    first_due_date: '2027-04-01',
    method: 'pix',
    closed_date: null,
    created_at: '2027-04-01T12:00:00Z',
    ...fields,
  };
}

export function buildFinanceSummary(
  fields: Partial<Schemas['FinanceSummary']> = {},
): Schemas['FinanceSummary'] {
  return {
    received_amount: '10560.00',
    received_entry_count: 48,
    receivable_amount: '2200.00',
    overdue_amount: '440.00',
    later_months_amount: '666.66',
    open_session_amount: '6160.00',
    projected_amount: '18920.00',
    paid_expense_amount: '1400.00',
    pending_expense_amount: '320.00',
    balance: '9160.00',
    ...fields,
  };
}

export function buildFinanceSettings(
  fields: Partial<Schemas['FinanceSettings']> = {},
): Schemas['FinanceSettings'] {
  return {
    pix_key_type: 'email',
    pix_key: 'helena@example.com',
    pix_city: 'São Paulo',
    accountant_email: 'contador@example.com',
    is_mail_available: true,
    ...fields,
  };
}

export function buildFinanceReport(fields: Partial<Schemas['FinanceReport']> = {}): Schemas['FinanceReport'] {
  return {
    totals: {
      income_categories: [{ category: 'session', amount: '800.00' }],
      expense_categories: [],
      income_amount: '800.00',
      expense_amount: '0.00',
      balance: '800.00',
    },
    patient_ids: ['patient-1'],
    last_delivery: null,
    ...fields,
  };
}
