import type { RouteTarget } from '@/routes';

import type { AppNotification } from './queries';

export function getSubjectRoute(notification: AppNotification): RouteTarget | undefined {
  const id = notification.subject_id ?? '';
  switch (notification.subject_kind) {
    case 'session':
      return { name: 'SessionDetail', params: { sessionId: id } };
    case 'anamnesis':
      return { name: 'PatientRecord', params: { patientId: id, tab: 'anamnesis' } };
    case 'assessment':
      return { name: 'PatientRecord', params: { patientId: id, tab: 'assessments' } };
    case 'recording':
      return { name: 'SummaryReview', params: { recordingId: id } };
    case 'document':
      return { name: 'DocumentDetail', params: { documentId: id } };
    case 'invoice':
      return { name: 'InvoiceDetail', params: { invoiceId: id } };
    case 'calendar':
      return { name: 'CalendarSync', params: undefined };
    case 'account_export':
      return { name: 'AccountExport', params: undefined };
    case '':
      return undefined;
  }
}
