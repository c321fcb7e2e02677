import type { Session } from '@/features/scheduling/queries';
import type { ManualStatus } from '@/features/scheduling/statusWrites';

export function useSessionChargeOffer(): (session: Session, status: ManualStatus) => Promise<void> {
  return () => Promise.resolve();
}
