import type { FinanceRoutes } from '@/routes/finances';

import type { Feature } from '../Feature';
import { ClosePackageScreen } from './screens/ClosePackageScreen';
import { EditEntryScreen } from './screens/EditEntryScreen';
import { FinanceReportsScreen } from './screens/FinanceReportsScreen';
import { FinanceSettingsScreen } from './screens/FinanceSettingsScreen';
import { MonthFigureScreen } from './screens/MonthFigureScreen';
import { NewEntryScreen } from './screens/NewEntryScreen';
import { NewPackageScreen } from './screens/NewPackageScreen';
import { NewPaymentScreen } from './screens/NewPaymentScreen';
import { PackageDetailScreen } from './screens/PackageDetailScreen';
import { PackagesScreen } from './screens/PackagesScreen';
import { PaymentScreen } from './screens/PaymentScreen';
import { ProjectionScreen } from './screens/ProjectionScreen';
import { ReceivableScreen } from './screens/ReceivableScreen';
import { StatementScreen } from './screens/StatementScreen';
import { chargeSessionsWrite, waiveSessionChargeWrite } from './writes/chargeWrites';
import { createEntryWrite, deleteEntryWrite, updateEntryWrite } from './writes/entryWrites';
import { closePackageWrite, createPackageWrite, deletePackageWrite } from './writes/packageWrites';
import { createPaymentWrite, undoPaymentWrite, updatePaymentWrite } from './writes/paymentWrites';
import { updateFinanceSettingsWrite } from './writes/settingsWrites';

export const financesFeature: Feature<FinanceRoutes> = {
  screens: {
    MonthFigure: { component: MonthFigureScreen },
    Projection: { component: ProjectionScreen },
    Receivable: { component: ReceivableScreen },
    NewEntry: { component: NewEntryScreen, isForm: true },
    EditEntry: { component: EditEntryScreen, isForm: true },
    NewPayment: { component: NewPaymentScreen, isForm: true },
    Payment: { component: PaymentScreen },
    Statement: { component: StatementScreen },
    Packages: { component: PackagesScreen },
    NewPackage: { component: NewPackageScreen, isForm: true },
    PackageDetail: { component: PackageDetailScreen },
    ClosePackage: { component: ClosePackageScreen, isForm: true },
    FinanceReports: { component: FinanceReportsScreen },
    FinanceSettings: { component: FinanceSettingsScreen, isForm: true },
  },
  writes: [
    createEntryWrite,
    updateEntryWrite,
    deleteEntryWrite,
    createPaymentWrite,
    updatePaymentWrite,
    undoPaymentWrite,
    chargeSessionsWrite,
    waiveSessionChargeWrite,
    createPackageWrite,
    closePackageWrite,
    deletePackageWrite,
    updateFinanceSettingsWrite,
  ],
};
