import type { Schemas } from '@/api/client';

export type InvoicesTabName = 'pending' | 'documents';

export type InvoiceRoutes = {
  Invoices: { tab: InvoicesTabName } | undefined;
  /** `kind` preselects one kind of document. The default is both. */
  IssueDocuments: { paymentIds: string[]; kind?: Schemas['Invoice']['kind'] };
  InvoiceDetail: { invoiceId: string };
  CancelInvoice: { invoiceId: string };
  ReceiptFile: { fileId: string };
  TaxSettings: undefined;
};
