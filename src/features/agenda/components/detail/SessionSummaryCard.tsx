import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SessionBilling } from '@/features/finances/components/SessionBilling';
import type { Patient } from '@/features/patients/queries';
import { SessionStatusChip } from '@/features/scheduling/components/SessionStatusChip';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatRelativeDate } from '@/utils/dateFormatting';
import { computeAge } from '@/utils/plainDates';
import { capitalizeText, joinDetails } from '@/utils/text';

import { useSessionTimes } from '../../useSessionTimes';

export function SessionSummaryCard({ session, patient }: { session: Session; patient: Patient }): ReactNode {
  const { t } = useTranslation(['agenda', 'patients', 'scheduling']);
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const { date, timeRange } = useSessionTimes(session);
  const age = patient.birth_date && t('patients:age', { count: computeAge(patient.birth_date, currentDate) });
  return (
    <Card gap="md">
      <Touchable onPress={() => navigation.navigate('PatientRecord', { patientId: patient.id })}>
        <Row gap="md">
          <Avatar name={patient.name} size={50} />
          <Column isFlexible>
            <Typography variant="heading">{patient.name}</Typography>
            <Typography variant="secondary">
              {capitalizeText(joinDetails(age, t('detail.openRecord')))}
            </Typography>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      <DottedSeparator />
      <Column gap="xs">
        <Row wraps gap="xs" justify="space-between">
          <Typography variant="heading">{timeRange}</Typography>
          <SessionStatusChip session={session} />
        </Row>
        <Row wraps gap="xs" justify="space-between">
          <Typography variant="secondary">
            {joinDetails(
              formatRelativeDate(date, currentDate),
              t(`scheduling:modalities.${session.modality}`),
            )}
          </Typography>
          <PendingSyncChip rowId={session.id} />
        </Row>
      </Column>
      <SessionBilling session={session} />
    </Card>
  );
}
