import type { PlainMonth } from '@/utils/plainDates';

export type FinanceRoutes = {
  MonthFigure: { month: PlainMonth; figure: 'received' | 'expenses' | 'payable' | 'balance' };
  Projection: { month: PlainMonth };
  Receivable: { month: PlainMonth };
  NewEntry: { patientId?: string; month?: PlainMonth; refusedItemId?: string };
  EditEntry: { entryId: string; refusedItemId?: string };
  NewPayment: { patientId: string };
  Payment: { paymentId: string };
  Statement: { patientId: string };
  Packages: undefined;
  NewPackage: { patientId?: string; refusedItemId?: string };
  PackageDetail: { packageId: string };
  ClosePackage: { packageId: string };
  FinanceReports: { month: PlainMonth };
  FinanceSettings: undefined;
};
