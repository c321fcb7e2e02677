import { readBody, type Schemas } from '@/api/client';
import { FINANCE_RESOURCES } from '@/features/scheduling/resources';
import type { PaginatedQueryDefinition, QueryDefinition } from '@/sync/definitions';

export type Invoice = Schemas['Invoice'];
export type InvoiceKind = Invoice['kind'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type ReceiptFile = Schemas['ReceiptFile'];
export type TaxSettings = Schemas['TaxSettings'];

/** The resources that issuing or cancelling a document changes. */
export const INVOICE_RESOURCES = ['invoices', 'receipt-files', ...FINANCE_RESOURCES];

export const uncoveredPaymentsQuery: PaginatedQueryDefinition<
  Schemas['UncoveredPayment'],
  { kind?: InvoiceKind }
> = {
  // The list is a view of the payments, and changes with them.
  resource: 'payments',
  name: 'uncovered',
  fetchPage: (api, { kind }, cursor) =>
    readBody(api.GET('/uncovered-payments', { params: { query: { kind, cursor } } })),
};

export const invoicesQuery: PaginatedQueryDefinition<InvoiceSummary> = {
  resource: 'invoices',
  name: 'list',
  fetchPage: (api, _, cursor) => readBody(api.GET('/invoices', { params: { query: { cursor } } })),
};

export const invoiceQuery: QueryDefinition<Invoice, string> = {
  resource: 'invoices',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/invoices/{id}', { params: { path: { id } } })),
};

export const invoicePreviewQuery: QueryDefinition<Schemas['InvoicePreview'], string[]> = {
  resource: 'invoices',
  name: 'preview',
  sourceResources: ['payments'],
  fetchData: (api, paymentIds) =>
    readBody(api.POST('/invoices/preview', { body: { payment_ids: paymentIds } })),
};

export const waitingReceiptFilesQuery: QueryDefinition<Schemas['WaitingReceiptFile'][]> = {
  resource: 'receipt-files',
  name: 'list',
  fetchData: (api) => readBody(api.GET('/receipt-files')),
};

export const receiptFileQuery: QueryDefinition<ReceiptFile, string> = {
  resource: 'receipt-files',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/receipt-files/{id}', { params: { path: { id } } })),
};

export const taxSettingsQuery: QueryDefinition<TaxSettings> = {
  resource: 'tax-settings',
  name: 'detail',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/tax-settings')),
};

export const citiesQuery: QueryDefinition<Schemas['City'][], string> = {
  resource: 'cities',
  name: 'search',
  fetchData: (api, search) => readBody(api.GET('/cities', { params: { query: { search } } })),
};
