import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useLacksNote } from '@/features/records/useLacksNote';
import { SessionStatusChip } from '@/features/scheduling/components/SessionStatusChip';
import type { Session } from '@/features/scheduling/queries';

import { SessionMarks } from './SessionMarks';
import { useSessionTimes } from '../../useSessionTimes';

export type SessionCardProps = { session: Session; patientName: string | undefined };

export const SessionCard = memo(function SessionCard({ session, patientName }: SessionCardProps): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const navigation = useNavigation();
  const { startTime, endTime } = useSessionTimes(session);
  const lacksNote = useLacksNote(session);
  const isCancelled = session.status === 'cancelled';
  return (
    <Card onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <Row gap="md">
        <Column style={styles.times}>
          <Typography variant="rowTitle">{startTime}</Typography>
          <Typography variant="secondary">{endTime}</Typography>
        </Column>
        <DottedSeparator isVertical />
        <Column isFlexible gap="xs">
          <Typography
            variant="rowTitle"
            color={isCancelled ? 'textSecondary' : 'text'}
            style={isCancelled && styles.cancelled}
          >
            {patientName}
          </Typography>
          <Row wraps style={styles.details}>
            <SessionStatusChip session={session} />
            <Typography variant="secondary">
              {lacksNote ? t('list.lacksNote') : t(`scheduling:modalities.${session.modality}`)}
            </Typography>
            <SessionMarks session={session} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  times: { minWidth: 48 },
  cancelled: { textDecorationLine: 'line-through' },
  details: { columnGap: 8, rowGap: 4 },
});
