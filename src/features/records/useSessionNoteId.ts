import type { Schemas } from '@/api/client';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { usePendingUpdates, useServerQuery } from '@/sync/useServerQuery';
import { getMonth } from '@/utils/plainDates';

import { sessionNotesQuery } from './queries';

const NO_ENTRIES: Schemas['SessionNote'][] = [];

/** Returns null for a session without a note, and undefined while that is unknown. A month shares one query. */
export function useSessionNoteId(session: Session, { isEnabled = true } = {}): string | null | undefined {
  const month = getMonth(useAccountCalendar().toLocal(session.start).date);
  const entries = useServerQuery(sessionNotesQuery, month, { isEnabled }).data;
  const pendingEntries = usePendingUpdates(sessionNotesQuery, month, NO_ENTRIES);
  const noteId = (entries ?? pendingEntries).find((entry) => entry.session === session.id)?.note;
  return noteId ?? (entries && null);
}
