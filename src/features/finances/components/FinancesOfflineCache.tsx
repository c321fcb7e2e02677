import type { ReactNode } from 'react';

import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { getMonth } from '@/utils/plainDates';

import { financeSettingsQuery, monthEntriesQuery, openPackagesQuery, summaryQuery } from '../queries';

/** Observes the finance queries that must be readable offline, which keeps their stored copies current. */
export function FinancesOfflineCache(): ReactNode {
  const currentMonth = getMonth(useAccountCalendar().currentDate);
  useServerQuery(summaryQuery, currentMonth);
  useServerQuery(monthEntriesQuery, currentMonth);
  useServerQuery(openPackagesQuery);
  useServerQuery(financeSettingsQuery);
  return null;
}
