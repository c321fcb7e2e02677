import type { InvoiceRoutes } from '@/routes/invoices';

import type { Feature } from '../Feature';
import { CancelInvoiceScreen } from './screens/CancelInvoiceScreen';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';
import { IssueDocumentsScreen } from './screens/IssueDocumentsScreen';
import { ReceiptFileScreen } from './screens/ReceiptFileScreen';
import { TaxSettingsScreen } from './screens/TaxSettingsScreen';
import { saveTaxSettingsWrite } from './writes';

export const invoicesFeature: Feature<InvoiceRoutes> = {
  screens: {
    CancelInvoice: { component: CancelInvoiceScreen, isForm: true },
    InvoiceDetail: { component: InvoiceDetailScreen },
    Invoices: { component: InvoicesScreen },
    IssueDocuments: { component: IssueDocumentsScreen },
    ReceiptFile: { component: ReceiptFileScreen },
    TaxSettings: { component: TaxSettingsScreen, isForm: true },
  },
  writes: [saveTaxSettingsWrite],
};
