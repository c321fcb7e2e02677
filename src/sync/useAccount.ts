import { createContext, useMemo } from 'react';

import { formatRelativeDate } from '@/utils/dateFormatting';
import { convertToInstant, convertToLocal, type LocalDateTime } from '@/utils/instants';
import type { PlainDate } from '@/utils/plainDates';
import { useRequiredContext } from '@/utils/useRequiredContext';

import type { Account } from './accountQuery';

export const AccountContext = createContext<{ account: Account; currentDate: PlainDate } | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext').account;
}

/** Dates and times in the account's time zone, which can differ from the phone's. */
export type AccountCalendar = {
  currentDate: PlainDate;
  toLocal: (instant: string | number) => LocalDateTime;
  toInstant: (local: LocalDateTime) => string;
  /** "Today, 10:00" or "Tuesday, April 20, 10:00". */
  formatInstant: (instant: string | number) => string;
};

export function useAccountCalendar(): AccountCalendar {
  const { account, currentDate } = useRequiredContext(AccountContext, 'AccountContext');
  const timeZone = account.time_zone;
  return useMemo(
    () => ({
      currentDate,
      toLocal: (instant) => convertToLocal(instant, timeZone),
      toInstant: (local) => convertToInstant(local, timeZone),
      formatInstant: (instant) => {
        const { date, time } = convertToLocal(instant, timeZone);
        return `${formatRelativeDate(date, currentDate)}, ${time}`;
      },
    }),
    [currentDate, timeZone],
  );
}
