import { i18next } from '@/i18n';
import { formatDate } from '@/utils/dateFormatting';
import { convertToLocal } from '@/utils/instants';

import type { Entry } from './queries';

/** Says what the entry is for. It leaves out the description, so a payer may read it. */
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

export function describeEntryCount(entries: Entry[]): string {
  const areSessions = entries.every(({ category }) => category === 'session');
  return i18next.t(areSessions ? 'finances:sessionCount' : 'finances:entryCount', { count: entries.length });
}
