import type { PlainDate } from './plainDates';

/** A wall-clock reading; `time` is HH:mm. */
export type LocalDateTime = { date: PlainDate; time: string };

export const MINUTE_MS = 60_000;

// dayjs's timezone plugin gives wrong offsets on Hermes, so conversions use Intl directly.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function convertToLocal(instant: string | number, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const getPart = (type: string): string => parts.find((part) => part.type === type)?.value ?? '';
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    // For h23, Hermes on Android asks ICU for hours 1 to 24.
    time: `${getPart('hour').replace('24', '00')}:${getPart('minute')}`,
  };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function convertToInstant(local: LocalDateTime, timeZone: string): string {
  const wallClockMs = parseAsUtc(local);
  const getOffsetMs = (instantMs: number): number =>
    parseAsUtc(convertToLocal(instantMs, timeZone)) - instantMs;
  // The first estimate can fall on the other side of an offset change, so the offset is read again there.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}
