import dayjs from 'dayjs';

/** A calendar date as YYYY-MM-DD. It never passes through a time zone. */
export type PlainDate = string;
/** A month as YYYY-MM. */
export type PlainMonth = string;

const DATE_PATTERN = 'YYYY-MM-DD';

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_PATTERN);
}

export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return dayjs(endDate).diff(startDate, 'day');
}

export function getMonth(date: PlainDate): PlainMonth {
  return date.slice(0, 7);
}

export function getYear(date: PlainDate): number {
  return Number(date.slice(0, 4));
}

export function addMonths(month: PlainMonth, monthCount: number): PlainMonth {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthRange(month: PlainMonth): { startDate: PlainDate; endDate: PlainDate } {
  return { startDate: `${month}-01`, endDate: dayjs(month).endOf('month').format(DATE_PATTERN) };
}

/** Weeks start on Sunday. */
export function getWeekStart(date: PlainDate): PlainDate {
  return addDays(date, -dayjs(date).day());
}

export function getWeekDates(date: PlainDate): PlainDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(getWeekStart(date), index));
}

export function computeAge(birthDate: PlainDate, currentDate: PlainDate): number {
  return dayjs(currentDate).diff(birthDate, 'year');
}
