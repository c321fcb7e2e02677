import type { Holiday, Session } from '@/features/scheduling/queries';
import {
  type DisplayStatus,
  getDisplayStatus,
  getSessionEnd,
  isSessionOpen,
} from '@/features/scheduling/sessionStatus';
import type { PlainDate } from '@/utils/plainDates';

import type { AgendaDay } from './useWeekSessions';

export type AgendaPeriod = 'day' | 'week';
export type StatusFilter = DisplayStatus | 'all';
export type AgendaSelection = { date: PlainDate; period: AgendaPeriod; statusFilter: StatusFilter };

export type AgendaRow =
  | { id: string; kind: 'earlierDays' }
  | { id: string; kind: 'heading'; date: PlainDate }
  | { id: string; kind: 'session'; session: Session };

/** Replaces the days before `date` with one row, unless no later day has a heading. */
function collapseEarlierDays(rows: AgendaRow[], date: PlainDate): AgendaRow[] {
  const firstIndex = rows.findIndex((row) => row.kind === 'heading' && row.date >= date);
  return firstIndex > 0 ? [{ id: 'earlierDays', kind: 'earlierDays' }, ...rows.slice(firstIndex)] : rows;
}

/** A week has a heading for each day with a session or a holiday. A week with no session has no rows. */
export function buildAgendaRows(
  days: AgendaDay[],
  { date: selectedDate, period, statusFilter }: AgendaSelection,
  holidays: ReadonlyMap<PlainDate, Holiday>,
): AgendaRow[] {
  const rows = days.flatMap(({ date, sessions }): AgendaRow[] => {
    const sessionRows = sessions
      .filter((session) => statusFilter === 'all' || getDisplayStatus(session) === statusFilter)
      .map((session): AgendaRow => ({ id: session.id, kind: 'session', session }));
    if (period === 'day') {
      return date === selectedDate ? sessionRows : [];
    }
    return sessionRows.length > 0 || holidays.has(date)
      ? [{ id: date, kind: 'heading', date }, ...sessionRows]
      : [];
  });
  return rows.some(({ kind }) => kind === 'session') ? collapseEarlierDays(rows, selectedDate) : [];
}

/** Returns the session that is in progress, or else the first that is still to come. */
export function findNextSession(sessions: Session[], currentTime: number): Session | undefined {
  return sessions.find((session) => isSessionOpen(session) && getSessionEnd(session) > currentTime);
}
