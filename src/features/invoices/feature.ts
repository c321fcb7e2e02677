import type { InvoiceRoutes } from '@/routes/invoices';

import type { Feature } from '../Feature';

export const invoicesFeature: Feature<InvoiceRoutes> = { screens: {}, writes: [] };
