import { i18next } from '@/i18n';
import { formatDate, formatMonth } from '@/utils/dateFormatting';
import { convertToLocal } from '@/utils/instants';
import { getYear, type PlainMonth } from '@/utils/plainDates';
import { capitalizeText } from '@/utils/text';

import type { EntryCount } from './entries';
import type { Entry } from './queries';

/** Names the entry's session, installment or category. It omits `description`, so a payer may read it. */
export function describeService(entry: Entry, timeZone: string): string {
  if (entry.session_start !== null) {
    const { session_status: status } = entry;
    return i18next.t(
      `finances:services.${status === 'missed' || status === 'cancelled' ? status : 'session'}`,
      {
        date: formatDate(convertToLocal(entry.session_start, timeZone).date, 'shortDayMonth'),
      },
    );
  }
  if (entry.package === null) {
    return i18next.t(`finances:categories.${entry.category}`);
  }
  return entry.installment_number === null
    ? i18next.t('finances:services.closingBalance')
    : i18next.t('finances:services.installment', {
        number: entry.installment_number,
        total: entry.installment_count,
      });
}

export function describeEntry(entry: Entry, timeZone: string): string {
  const isManual = entry.session === null && entry.package === null;
  return isManual && entry.description ? entry.description : describeService(entry, timeZone);
}

/** "3 sessions", "2 installments", "Assessment", or "4 entries" for mixed categories. */
export function describeEntryCount({ entry_count: count, categories }: EntryCount): string {
  const category = categories.length === 1 ? categories[0] : undefined;
  if (category === 'session') {
    return i18next.t('finances:sessionCount', { count });
  }
  if (category === 'package') {
    return i18next.t('finances:installmentCount', { count });
  }
  return category && count === 1
    ? i18next.t(`finances:categories.${category}`)
    : i18next.t('finances:entryCount', { count });
}

export function formatMonthTitle(month: PlainMonth): string {
  return i18next.t('finances:monthTitle', {
    month: capitalizeText(formatMonth(month)),
    year: getYear(month),
  });
}
