import type { Session } from '@/features/scheduling/queries';
import { getSessionEnd } from '@/features/scheduling/sessionStatus';
import { useAccountCalendar } from '@/sync/useAccount';
import type { PlainDate } from '@/utils/plainDates';

export function useSessionTimes(session: Session): {
  date: PlainDate;
  startTime: string;
  endTime: string;
  timeRange: string;
} {
  const { toLocal } = useAccountCalendar();
  const { date, time: startTime } = toLocal(session.start);
  const endTime = toLocal(getSessionEnd(session)).time;
  return { date, startTime, endTime, timeRange: `${startTime} – ${endTime}` };
}
