import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import { useAccountCalendar } from '@/sync/useAccount';
import { getFirstName, joinDetails } from '@/utils/text';

export const PatientRow = memo(function PatientRow({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('patientRecord');
  const navigation = useNavigation();
  const { formatInstant } = useAccountCalendar();
  const nextStart = useUpcomingSummary(patient.id)?.next_start;
  return (
    <ListRow
      title={patient.name}
      subtitle={
        <PendingSyncChip rowId={patient.id}>
          <Typography variant="secondary">
            {joinDetails(
              nextStart ? formatInstant(nextStart) : t('list.noSession'),
              patient.guardian_name && t('list.guardian', { name: getFirstName(patient.guardian_name) }),
            )}
          </Typography>
        </PendingSyncChip>
      }
      leading={<Avatar name={patient.name} />}
      onPress={() => navigation.navigate('PatientRecord', { patientId: patient.id })}
    />
  );
});
