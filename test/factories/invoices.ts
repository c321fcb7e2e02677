import type { Schemas } from '@/api/client';

/** An issued NFS-e. It also serves as a row of the history. */
export function buildInvoice(fields: Partial<Schemas['Invoice']> = {}): Schemas['Invoice'] {
  return {
    id: 'invoice-1',
    kind: 'nfse',
    state: 'issued',
    is_external: false,
    number: '42',
    payer_name: 'Marina Albuquerque',
    payer_cpf: '11144477735',
    patient: 'patient-1',
    patient_name: 'Marina Albuquerque',
    patient_cpf: '11144477735',
    amount: '800.00',
    date: '2027-04-05',
    description: 'Atendimento psicológico.',
    payments: ['payment-1'],
    access_key: '35503082100052998224725000000000004227040000000000',
    error_reason: '',
    error_detail: '',
    cancellation_reason: '',
    cancellation_note: '',
    receipt_file: null,
    created_at: '2027-04-06T12:00:00Z',
    ...fields,
  };
}

/** A receipt that is waiting for import. */
export function buildReceipt(fields: Partial<Schemas['Invoice']> = {}): Schemas['Invoice'] {
  return buildInvoice({
    kind: 'health_receipt',
    state: 'queued',
    number: '',
    access_key: '',
    receipt_file: 'file-1',
    ...fields,
  });
}

export function buildReceiptFile(fields: Partial<Schemas['ReceiptFile']> = {}): Schemas['ReceiptFile'] {
  return {
    id: 'file-1',
    year: 2027,
    filename: 'receita-saude-2027-a1b2c3.csv',
    exported_at: null,
    receipts: [buildReceipt()],
    recipients: [{ role: 'accountant', address: 'contador@example.com' }],
    ...fields,
  };
}

export function buildUncoveredPayment(
  fields: Partial<Schemas['UncoveredPayment']> = {},
): Schemas['UncoveredPayment'] {
  return {
    id: 'payment-1',
    patient: 'patient-1',
    date: '2027-04-05',
    amount: '800.00',
    entry_count: 4,
    categories: ['session'],
    has_nfse: false,
    has_health_receipt: false,
    ...fields,
  };
}

export function buildMissingItem(
  fields: Partial<Schemas['InvoiceMissingItem']> = {},
): Schemas['InvoiceMissingItem'] {
  return {
    kind: 'health_receipt',
    requirement: 'cpf',
    patient_id: 'patient-1',
    person_name: 'Marina Albuquerque',
    payment_ids: ['payment-1'],
    ...fields,
  };
}

/** One draft of each kind. */
export function buildInvoicePreview(
  missingItems: Schemas['InvoiceMissingItem'][] = [],
): Schemas['InvoicePreview'] {
  const { payer_name, patient_name, amount, date } = buildInvoice();
  const draft = { payer_name, patient_name, amount, date, payment_count: 1 };
  return {
    drafts: [
      { ...draft, kind: 'nfse' },
      { ...draft, kind: 'health_receipt' },
    ],
    missing_items: missingItems,
  };
}

export function buildTaxSettings(fields: Partial<Schemas['TaxSettings']> = {}): Schemas['TaxSettings'] {
  return {
    city_code: '3550308',
    city_name: 'São Paulo, SP',
    regime: 'individual',
    cnpj: '',
    municipal_registration: '',
    national_service_code: '041601',
    municipal_service_code: '',
    nbs_code: '123019800',
    ibs_cbs_code: '200029',
    federal_tax_percent: '0.00',
    municipal_tax_percent: '0.00',
    simples_tax_percent: '6.00',
    dps_series: 416,
    ...fields,
  };
}
