import { convertToLocal } from '@/utils/instants';

const ACCOUNT_TIME_ZONE = 'America/Sao_Paulo';

export const HOUR_MS = 3_600_000;

/** Returns the ISO instant `hourCount` hours from now, at the start of its minute. */
export function getInstantInHours(hourCount: number) {
  return new Date(new Date(Date.now() + hourCount * HOUR_MS).setSeconds(0, 0)).toISOString();
}

export function getLocalDate(instant: string | number) {
  return convertToLocal(instant, ACCOUNT_TIME_ZONE).date;
}

export function getLocalTime(instant: string | number) {
  return convertToLocal(instant, ACCOUNT_TIME_ZONE).time;
}
