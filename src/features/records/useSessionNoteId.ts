import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { getMonth } from '@/utils/plainDates';

import { sessionNotesQuery } from './queries';

/** Returns null for a session without a note, and undefined while that is unknown. A month shares one query. */
export function useSessionNoteId(session: Session, { isEnabled = true } = {}): string | null | undefined {
  const month = getMonth(useAccountCalendar().toLocal(session.start).date);
  const { data: entries, hasOnlyUnsentRows } = useServerQuery(sessionNotesQuery, month, { isEnabled });
  const isLoaded = entries !== undefined && !hasOnlyUnsentRows;
  return entries?.find((entry) => entry.session === session.id)?.note ?? (isLoaded ? null : undefined);
}
