import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';
import { getYear, type PlainDate } from '@/utils/plainDates';

/** Formats a date for a list row, with its year only if that is not the current one. */
export function useShortDateFormatter(): (date: PlainDate) => string {
  const { currentDate } = useAccountCalendar();
  return (date) => formatDate(date, getYear(date) === getYear(currentDate) ? 'shortDayMonth' : 'numeric');
}
