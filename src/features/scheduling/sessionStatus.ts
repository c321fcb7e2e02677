import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';
import { MINUTE_MS } from '@/utils/instants';

import type { Session } from './queries';

/** A scheduled session whose reminder failed shows as not delivered. */
export type DisplayStatus = Session['status'] | 'not_delivered';

export const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'time-outline', tone: 'info' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  reschedule_requested: { icon: 'swap-horizontal', tone: 'warning' },
  no_answer: { icon: 'help-circle-outline', tone: 'danger' },
  not_delivered: { icon: 'alert-circle-outline', tone: 'danger' },
  done: { icon: 'checkmark-done', tone: 'neutral' },
  missed: { icon: 'person-remove-outline', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function isUndelivered(reminderState: Session['reminder_state']): boolean {
  return reminderState === 'failed' || reminderState === 'unconfirmed';
}

export function getDisplayStatus(session: Session): DisplayStatus {
  return session.status === 'scheduled' && isUndelivered(session.reminder_state)
    ? 'not_delivered'
    : session.status;
}

export function isSessionOpen({ status }: Session): boolean {
  return status !== 'done' && status !== 'missed' && status !== 'cancelled';
}

/** Returns epoch milliseconds. */
export function getSessionEnd(session: Session): number {
  return Date.parse(session.start) + session.duration_minutes * MINUTE_MS;
}
