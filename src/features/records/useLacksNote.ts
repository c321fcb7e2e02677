import type { Session } from '@/features/scheduling/queries';

export function useLacksNote(_session: Session): boolean {
  return false;
}
