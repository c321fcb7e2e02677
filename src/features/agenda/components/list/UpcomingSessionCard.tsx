import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { RecordCircleButton } from '@/features/recordings/components/RecordCircleButton';
import { SessionStatusChip } from '@/features/scheduling/components/SessionStatusChip';
import { SIZE, SPACING } from '@/theme';
import { MINUTE_MS } from '@/utils/instants';
import { joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import type { SessionCardProps } from './SessionCard';
import { SessionMarks } from './SessionMarks';
import { useSessionTimes } from '../../useSessionTimes';

/** Today's session that is in progress or comes next. */
export function UpcomingSessionCard({ session, patientName }: SessionCardProps): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const navigation = useNavigation();
  const { timeRange } = useSessionTimes(session);
  const minutesUntilStart = Math.ceil((Date.parse(session.start) - useCurrentTime()) / MINUTE_MS);

  function formatCountdown(): string {
    if (minutesUntilStart <= 0) {
      return t('list.inProgress');
    }
    return minutesUntilStart < 90
      ? t('list.nextInMinutes', { minutes: minutesUntilStart })
      : t('list.nextInHours', { hours: Math.round(minutesUntilStart / 60) });
  }

  return (
    <View>
      <Card isHighlighted onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
        <Row wraps gap="xs" justify="space-between">
          <Typography variant="label" color="accentText">
            {formatCountdown()}
          </Typography>
          <SessionStatusChip session={session} />
        </Row>
        <Column gap="xs" align="flex-start" style={styles.texts}>
          <Typography variant="heading">{patientName}</Typography>
          <Typography variant="secondary">
            {joinDetails(
              timeRange,
              t(`scheduling:modalities.${session.modality}`),
              session.series !== null &&
                t('seriesPosition', {
                  position: session.series_position,
                  total: session.series_session_count,
                }),
            )}
          </Typography>
          <SessionMarks session={session} />
        </Column>
      </Card>
      {/* A screen reader cannot reach a button inside another, so it lies over the card. */}
      <View style={styles.recordButton}>
        <RecordCircleButton session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { marginRight: SIZE.touchTarget + SPACING.sm },
  recordButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
