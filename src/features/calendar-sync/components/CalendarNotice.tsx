import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import { type CalendarStatus, isConnectionLost } from '../queries';
import type { ConsentFailure } from '../useCalendarActions';

type CalendarNoticeProps = {
  calendar: CalendarStatus;
  consentFailure: ConsentFailure | undefined;
  isPaused: boolean;
};

/** The one trouble that matters most. It renders nothing when all is well. */
export function CalendarNotice({ calendar, consentFailure, isPaused }: CalendarNoticeProps): ReactNode {
  const { t } = useTranslation('calendarSync');
  if (!calendar.is_available) {
    return <Banner tone="neutral" message={t('errors.calendar_unavailable')} />;
  }
  if (isPaused) {
    return <Banner tone="neutral" icon="pause-circle-outline" message={t('paused')} />;
  }
  if (consentFailure) {
    return <Banner tone="danger" message={t(`consentFailures.${consentFailure}`)} />;
  }
  if (isConnectionLost(calendar.status)) {
    return <Banner tone="warning" icon="unlink-outline" message={t(`losses.${calendar.status}`)} />;
  }
  return calendar.problem && <Banner tone="warning" message={t(`problems.${calendar.problem}`)} />;
}
