import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlainDate } from '@/utils/plainDates';

import type { AccountDataRoutes } from './accountData';
import type { SignedOutRoutes } from './accounts';
import type { AgendaRoutes } from './agenda';
import type { AssessmentRoutes } from './assessments';
import type { CalendarSyncRoutes } from './calendarSync';
import type { CertificateRoutes } from './certificates';
import type { DocumentRoutes } from './documents';
import type { FinanceRoutes } from './finances';
import type { InvoiceRoutes } from './invoices';
import type { NotificationRoutes } from './notifications';
import type { OfflineRoutes } from './offline';
import type { PatientImportRoutes } from './patientImport';
import type { PatientRecordRoutes } from './patientRecord';
import type { RecordingRoutes } from './recordings';
import type { RecordRoutes } from './records';
import type { ReminderRoutes } from './reminders';
import type { SettingsRoutes } from './settings';
import type { SupervisionRoutes } from './supervision';

export type TabRoutes = {
  Agenda: { date?: PlainDate } | undefined;
  Patients: undefined;
  Finances: undefined;
  Supervision: undefined;
  Settings: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountDataRoutes &
  AgendaRoutes &
  AssessmentRoutes &
  CalendarSyncRoutes &
  CertificateRoutes &
  DocumentRoutes &
  FinanceRoutes &
  InvoiceRoutes &
  NotificationRoutes &
  OfflineRoutes &
  PatientImportRoutes &
  PatientRecordRoutes &
  RecordingRoutes &
  RecordRoutes &
  ReminderRoutes &
  SettingsRoutes &
  SignedOutRoutes &
  SupervisionRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

/** A route with its parameters. Open it with `useOpenRoute`. */
export type RouteTarget = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];
