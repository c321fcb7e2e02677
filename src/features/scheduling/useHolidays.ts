import { useCurrentLanguage } from '@/i18n';
import { useServerQuery } from '@/sync/useServerQuery';
import { addDays, getYear, type PlainDate } from '@/utils/plainDates';

import { type Holiday, holidaysQuery } from './queries';

/** Returns the holidays of the year of `date`, and of the adjacent year if it is within a week. */
export function useHolidays(date: PlainDate): ReadonlyMap<PlainDate, Holiday> {
  const language = useCurrentLanguage();
  const earlierHolidays =
    useServerQuery(holidaysQuery, { year: getYear(addDays(date, -7)), language }).data ?? [];
  const laterHolidays =
    useServerQuery(holidaysQuery, { year: getYear(addDays(date, 7)), language }).data ?? [];
  return new Map([...earlierHolidays, ...laterHolidays].map((holiday) => [holiday.date, holiday]));
}
