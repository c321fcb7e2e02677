import { accountDataFeature } from '@/features/account-data/feature';
import { agendaFeature } from '@/features/agenda/feature';
import { assessmentsFeature } from '@/features/assessments/feature';
import { calendarSyncFeature } from '@/features/calendar-sync/feature';
import { certificatesFeature } from '@/features/certificates/feature';
import { documentsFeature } from '@/features/documents/feature';
import { financesFeature } from '@/features/finances/feature';
import { invoicesFeature } from '@/features/invoices/feature';
import { notificationsFeature } from '@/features/notifications/feature';
import { offlineFeature } from '@/features/offline/feature';
import { patientImportFeature } from '@/features/patient-import/feature';
import { patientRecordFeature } from '@/features/patient-record/feature';
import { recordingsFeature } from '@/features/recordings/feature';
import { recordsFeature } from '@/features/records/feature';
import { remindersFeature } from '@/features/reminders/feature';
import { settingsFeature } from '@/features/settings/feature';
import { supervisionFeature } from '@/features/supervision/feature';

export const FEATURES = [
  accountDataFeature,
  agendaFeature,
  assessmentsFeature,
  calendarSyncFeature,
  certificatesFeature,
  documentsFeature,
  financesFeature,
  invoicesFeature,
  notificationsFeature,
  offlineFeature,
  patientImportFeature,
  patientRecordFeature,
  recordingsFeature,
  recordsFeature,
  remindersFeature,
  settingsFeature,
  supervisionFeature,
];

export const WRITE_DEFINITIONS = FEATURES.flatMap((feature) => feature.writes);
