import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { formatDate } from '@/utils/dateFormatting';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import type { ImportRow } from '../requests';
import { describeCellError, describeDuplicate, listPatientDetails } from '../rowDescriptions';

export function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation('patientImport');
  const openOverlay = useOverlay();
  const { name, patient } = row;
  const rowLabel = t('row.label', { number: row.number });

  if (!patient) {
    return (
      <ListRow
        title={joinDetails(rowLabel, name)}
        subtitle={row.cell_errors.map((error) => (
          <Typography key={error.field} variant="secondary" color="danger">
            {describeCellError(error)}
          </Typography>
        ))}
        leading={<IconAvatar icon="alert" tone="danger" />}
      />
    );
  }

  const showDetails = (): Promise<unknown> =>
    openOverlay((close) => (
      <BottomSheet title={name} onDismiss={close}>
        <Card label={rowLabel}>
          <DetailList details={listPatientDetails(patient)} />
        </Card>
      </BottomSheet>
    ));

  return row.duplicate_of ? (
    <ListRow
      title={joinDetails(rowLabel, name)}
      subtitle={describeDuplicate(row.duplicate_of)}
      leading={<IconAvatar icon="copy-outline" />}
      onPress={showDetails}
    />
  ) : (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatPhone(patient.phone),
        patient.birth_date && formatDate(patient.birth_date, 'numeric'),
      )}
      leading={<Avatar name={name} />}
      onPress={showDetails}
    />
  );
}
