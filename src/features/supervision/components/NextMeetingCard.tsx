import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { SPACING } from '@/theme';
import { MINUTE_MS } from '@/utils/instants';
import { countDaysBetween } from '@/utils/plainDates';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { ENTITY_APPEARANCES } from '../entityKinds';
import type { Meeting } from '../queries';
import { useMeetingGroup } from '../useMeetingGroup';
import { Excerpt } from './Excerpt';

// A meeting has no end time. It stays on the card this long, so that its notes are at hand while it runs.
const ASSUMED_DURATION_MS = 120 * MINUTE_MS;
const MAX_AVATAR_COUNT = 6;

function MeetingCard({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation('supervision');
  const navigation = useNavigation();
  const { currentDate, formatInstant, toLocal } = useAccountCalendar();
  const { group, label } = useMeetingGroup(meeting);
  const dayCount = countDaysBetween(currentDate, toLocal(meeting.date).date);
  return (
    <Card isHighlighted onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}>
      <Row wraps gap="xs" justify="space-between">
        <Typography variant="label" color="accentText">
          {t('home.nextMeeting')}
        </Typography>
        <PendingSyncChip rowId={meeting.id}>
          {dayCount > 1 && <Chip tone="info" icon="time-outline" label={t('home.inDays', { dayCount })} />}
        </PendingSyncChip>
      </Row>
      <Column gap="xs">
        <Typography variant="heading">{label}</Typography>
        <Typography color="textSecondary">{formatInstant(meeting.date)}</Typography>
      </Column>
      {group && (
        <Row wraps gap="xs">
          {group.members.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
            <Avatar key={index} name={name} size={32} />
          ))}
          <Typography variant="secondary" style={styles.memberCount}>
            {t('groups.memberCount', { count: group.members.length })}
          </Typography>
        </Row>
      )}
      {meeting.notes !== '' && <DottedSeparator />}
      <Excerpt text={meeting.notes} variant="secondary" lineCount={2} />
    </Card>
  );
}

/** A failed load shows nothing here, since the list under it reports the failure. */
export function NextMeetingCard({ query }: { query: QueryResult<Meeting[]> }): ReactNode {
  const { t } = useTranslation('supervision');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  if (!query.data) {
    return !query.error && <Skeleton rowCount={1} />;
  }
  const meeting = query.data.find(({ date }) => Date.parse(date) + ASSUMED_DURATION_MS > currentTime);
  return meeting ? (
    <MeetingCard meeting={meeting} />
  ) : (
    <RowGroup>
      <ListRow
        title={t('home.noMeeting')}
        subtitle={t('home.scheduleMeeting')}
        leading={<IconAvatar {...ENTITY_APPEARANCES.meetings} />}
        onPress={() => navigation.navigate('NewMeeting', {})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ memberCount: { marginLeft: SPACING.xs } });
