import dayjs from 'dayjs';

import { i18next, type TRANSLATIONS } from '@/i18n';

import { addDays, getMonthRange, getYear, type PlainDate, type PlainMonth } from './plainDates';
import { capitalizeText } from './text';

// A day and a month identify one date within this distance of the current date.
const UNAMBIGUOUS_MONTH_COUNT = 6;

export type DatePattern = keyof typeof TRANSLATIONS.en.common.datePatterns;

/** Formats `date` for the middle of a sentence. Weekdays are in their spoken form: terça, not terça-feira. */
export function formatDate(date: PlainDate, pattern: DatePattern): string {
  return dayjs(date)
    .locale(i18next.language.toLowerCase())
    .format(i18next.t(`datePatterns.${pattern}`))
    .replace('-feira', '');
}

/** Formats `date` for a list row: "Apr 20", with its year only if it is half a year away or more. */
export function formatShortDate(date: PlainDate, currentDate: PlainDate): string {
  const monthDistance = Math.abs(dayjs(date).diff(currentDate, 'month'));
  return formatDate(date, monthDistance < UNAMBIGUOUS_MONTH_COUNT ? 'shortDayMonth' : 'shortDayMonthYear');
}

export function formatMonth(month: PlainMonth, pattern: 'month' | 'monthYear' = 'month'): string {
  return formatDate(getMonthRange(month).startDate, pattern);
}

/** Formats `date` for the start of a line: "Today", "Tuesday, April 20", or with its year if that differs. */
export function formatRelativeDate(date: PlainDate, currentDate: PlainDate): string {
  switch (date) {
    case addDays(currentDate, -1):
      return i18next.t('relativeDays.yesterday');
    case currentDate:
      return i18next.t('relativeDays.today');
    case addDays(currentDate, 1):
      return i18next.t('relativeDays.tomorrow');
    default:
      return capitalizeText(
        formatDate(date, getYear(date) === getYear(currentDate) ? 'weekdayDayMonth' : 'long'),
      );
  }
}
