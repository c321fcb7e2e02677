import type { Schemas } from '@/api/client';

export type InvoicesTabName = 'pending' | 'documents';
export type KindSelection = Schemas['Invoice']['kind'] | 'all';

export type InvoiceRoutes = {
  Invoices: { tab: InvoicesTabName } | undefined;
  /** `kind` preselects the documents. Its default follows the tax settings. */
  IssueDocuments: { paymentIds: string[]; kind?: KindSelection };
  InvoiceDetail: { invoiceId: string };
  CancelInvoice: { invoiceId: string };
  ReceiptFile: { fileId: string };
  TaxSettings: undefined;
};
