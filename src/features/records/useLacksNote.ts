import type { Session } from '@/features/scheduling/queries';

import { useSessionNoteId } from './useSessionNoteId';

export function useLacksNote(session: Session): boolean {
  const isDone = session.status === 'done';
  return useSessionNoteId(session, { isEnabled: isDone }) === null && isDone;
}
