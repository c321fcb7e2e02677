export type InvoiceRoutes = {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  TaxSettings: undefined;
};
