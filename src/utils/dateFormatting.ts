import dayjs from 'dayjs';

import { i18next, type TRANSLATIONS } from '@/i18n';

import { addDays, getYear, type PlainDate } from './plainDates';
import { capitalizeText } from './text';

export type DatePattern = keyof typeof TRANSLATIONS.en.common.datePatterns;

/** Formats `date` for the middle of a sentence. Weekdays are in their spoken form: terça, not terça-feira. */
export function formatDate(date: PlainDate, pattern: DatePattern): string {
  return dayjs(date)
    .locale(i18next.language.toLowerCase())
    .format(i18next.t(`datePatterns.${pattern}`))
    .replace('-feira', '');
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
