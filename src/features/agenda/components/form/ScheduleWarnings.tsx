import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { HttpError } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { usePatientsById } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { formatDate } from '@/utils/dateFormatting';

import type { SchedulePreview } from '../../useSchedulePreview';

type ScheduleWarningsProps = { preview: QueryResult<SchedulePreview>; skipsHolidays?: boolean };

/** Overlaps and holidays are warnings: they never block saving. */
export function ScheduleWarnings({ preview, skipsHolidays }: ScheduleWarningsProps): ReactNode {
  const { t } = useTranslation('agenda');
  const { toLocal } = useAccountCalendar();
  const patientsById = usePatientsById();

  if (preview.error instanceof HttpError) {
    return <Banner tone="danger" message={translateError(preview.error)} />;
  }
  if (preview.error) {
    return <Banner tone="neutral" icon="cloud-offline-outline" message={t('form.previewUnavailable')} />;
  }
  const { overlapping_sessions: overlaps = [], holidays = [] } = preview.data ?? {};
  const [firstOverlap] = overlaps;
  const holidayNames = holidays
    .map(({ date, name }) => `${formatDate(date, 'dayMonth')} (${name})`)
    .join(', ');
  return (
    <>
      {firstOverlap && (
        <Banner
          tone="warning"
          message={t('form.overlap', {
            count: overlaps.length,
            name: patientsById.get(firstOverlap.patient)?.name,
            date: formatDate(toLocal(firstOverlap.start).date, 'dayMonth'),
            time: toLocal(firstOverlap.start).time,
          })}
        />
      )}
      {holidays.length > 0 && (
        <Banner
          tone="info"
          icon="flag-outline"
          message={t(skipsHolidays ? 'form.skippedHolidays' : 'form.holidays', {
            count: holidays.length,
            holidays: holidayNames,
          })}
        />
      )}
    </>
  );
}
