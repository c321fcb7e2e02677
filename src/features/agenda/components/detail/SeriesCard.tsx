import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Patient } from '@/features/patients/queries';
import { setRenewalWrite } from '@/features/scheduling/bookingWrites';
import { seriesQuery } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

type SeriesCardProps = { seriesId: string; position: number | null; patient: Patient };

export function SeriesCard({ seriesId, position, patient }: SeriesCardProps): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const { toLocal } = useAccountCalendar();
  const outbox = useOutbox();
  const series = useServerQuery(seriesQuery, seriesId).data;
  if (!series) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={joinDetails(
          t(`scheduling:rules.${series.rule}`),
          t('seriesPosition', { position, total: series.session_count }),
        )}
        subtitle={t('form.lastSession', { date: formatDate(toLocal(series.last_start).date, 'long') })}
        leading={<IconAvatar icon="repeat" />}
      />
      <SwitchRow
        label={t('renewal.label')}
        description={t('renewal.description')}
        isDisabled={patient.archived}
        value={series.renews_automatically}
        onChange={(renewsAutomatically) =>
          outbox.queueWrite(setRenewalWrite, { seriesId, patientId: patient.id, renewsAutomatically })
        }
      />
    </RowGroup>
  );
}
