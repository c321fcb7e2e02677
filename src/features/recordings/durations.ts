import { i18next } from '@/i18n';

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(durationMs / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** "32:07" or "1:02:07". */
export function formatTimer(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const text = [minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}

/** "40 s", "48 min" or "1 h 12 min". */
export function formatDuration(durationMs: number): string {
  const parts = splitDuration(durationMs);
  if (parts.hours > 0) {
    return i18next.t('recordings:duration.hours', parts);
  }
  return i18next.t(parts.minutes > 0 ? 'recordings:duration.minutes' : 'recordings:duration.seconds', parts);
}
