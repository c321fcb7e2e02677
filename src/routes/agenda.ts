import type { PlainDate } from '@/utils/plainDates';

export type AgendaRoutes = {
  NewSession: { date?: PlainDate; patientId?: string; refusedItemId?: string };
  EditSession: { sessionId: string; refusedItemId?: string };
  SessionDetail: { sessionId: string };
  TimeOff: { startDate: PlainDate };
  UnresolvedSessions: undefined;
};
