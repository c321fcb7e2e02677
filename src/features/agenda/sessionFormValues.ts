import dayjs from 'dayjs';

import type { Schemas } from '@/api/client';
import type { AccountCalendar } from '@/sync/useAccount';
import { convertDecimalToInput, convertInputToDecimal } from '@/utils/money';

export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 240;
export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 52;

type SeriesRequest = Schemas['SeriesRequest'];
type SessionFields = Pick<SeriesRequest, 'start' | 'duration_minutes' | 'modality' | 'price'>;
type Recurrence = Pick<SeriesRequest, 'rule' | 'occurrence_count' | 'skips_holidays'> & { end_date?: string };

export type SessionFormValues = {
  patient: string;
  date: string;
  time: string;
  duration_minutes: string;
  modality: SeriesRequest['modality'];
  price: string;
  isFree: boolean;
  rule: SeriesRequest['rule'] | 'none';
  /** Empty while the series ends by `occurrence_count`. */
  end_date: string;
  occurrence_count: number;
  skips_holidays: boolean;
  renews_automatically: boolean;
};

export function convertToSessionFormValues(
  booking: Partial<SeriesRequest> & { start: string },
  calendar: AccountCalendar,
): SessionFormValues {
  return {
    patient: booking.patient ?? '',
    ...calendar.toLocal(booking.start),
    duration_minutes: String(booking.duration_minutes ?? 50),
    modality: booking.modality ?? 'in_person',
    price: convertDecimalToInput(booking.price),
    isFree: booking.price === null,
    rule: booking.rule ?? 'none',
    end_date: booking.end_date ?? '',
    occurrence_count: booking.occurrence_count ?? 10,
    skips_holidays: booking.skips_holidays ?? false,
    renews_automatically: booking.renews_automatically ?? false,
  };
}

export function convertToSessionFields(values: SessionFormValues, calendar: AccountCalendar): SessionFields {
  return {
    start: calendar.toInstant(values),
    duration_minutes: Number(values.duration_minutes),
    modality: values.modality,
    price: values.isFree ? null : convertInputToDecimal(values.price),
  };
}

/** Returns undefined for a single session. */
export function convertToRecurrence({
  rule,
  end_date,
  occurrence_count,
  skips_holidays,
}: SessionFormValues): Recurrence | undefined {
  return rule === 'none'
    ? undefined
    : { rule, skips_holidays, ...(end_date ? { end_date } : { occurrence_count }) };
}

export function isDurationValid(text: string): boolean {
  return Number(text) >= MIN_DURATION_MINUTES && Number(text) <= MAX_DURATION_MINUTES;
}

/** Stands in for the server's preview while offline. It ignores skipped holidays. */
export function estimateSessionCount({ rule, date, end_date, occurrence_count }: SessionFormValues): number {
  if (rule === 'none' || !end_date) {
    return rule === 'none' ? 1 : occurrence_count;
  }
  const intervalCount =
    dayjs(end_date).diff(date, rule === 'monthly' ? 'month' : 'week') / (rule === 'biweekly' ? 2 : 1);
  return Math.max(Math.floor(intervalCount), 0) + 1;
}
