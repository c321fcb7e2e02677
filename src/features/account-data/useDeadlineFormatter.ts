import { useTranslation } from 'react-i18next';

import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';

/** Returns a function that formats an instant for the middle of a sentence: "May 4, at 09:41". */
export function useDeadlineFormatter(): (instant: string) => string {
  const { t } = useTranslation('accountData');
  const { toLocal } = useAccountCalendar();
  return (instant) => {
    const { date, time } = toLocal(instant);
    return t('deadline', { date: formatDate(date, 'dayMonth'), time });
  };
}
