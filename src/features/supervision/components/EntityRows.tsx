import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate, formatRelativeDate, formatShortDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { ENTITY_APPEARANCES } from '../entityKinds';
import type { Meeting, Opinion, SupervisionCase, SupervisionGroup } from '../queries';
import { useMeetingGroup } from '../useMeetingGroup';
import { DateBadge } from './DateBadge';
import { Excerpt } from './Excerpt';

const AVATAR_SIZE = 42;

function RowDetails({ rowId, detail, text }: { rowId: string; detail: string; text: string }): ReactNode {
  return (
    <>
      <PendingSyncChip rowId={rowId}>
        <Typography variant="secondary">{detail}</Typography>
      </PendingSyncChip>
      <Excerpt text={text} variant="secondary" lineCount={1} />
    </>
  );
}

type CaseRowProps = { supervisionCase: SupervisionCase; onPress: () => void };

export function CaseRow({ supervisionCase, onPress }: CaseRowProps): ReactNode {
  const { t } = useTranslation('supervision');
  const { id, alias, summary, opinion_count: count } = supervisionCase;
  const { currentDate, toLocal } = useAccountCalendar();
  const { date } = toLocal(supervisionCase.last_activity_at);
  const detail = joinDetails(t('cases.opinionCount', { count }), formatShortDate(date, currentDate));
  return (
    <ListRow
      title={alias}
      subtitle={<RowDetails rowId={id} detail={detail} text={summary} />}
      leading={<IconAvatar {...ENTITY_APPEARANCES.cases} size={AVATAR_SIZE} />}
      onPress={onPress}
    />
  );
}

export function GroupRow({ group }: { group: SupervisionGroup }): ReactNode {
  const { t } = useTranslation('supervision');
  const navigation = useNavigation();
  const detail = t('groups.memberCount', { count: group.members.length });
  return (
    <ListRow
      title={group.name}
      subtitle={<RowDetails rowId={group.id} detail={detail} text={group.members.join(', ')} />}
      leading={<IconAvatar {...ENTITY_APPEARANCES.groups} size={AVATAR_SIZE} />}
      onPress={() => navigation.navigate('SupervisionGroup', { groupId: group.id })}
    />
  );
}

export function MeetingRow({ meeting }: { meeting: Meeting }): ReactNode {
  const navigation = useNavigation();
  const { currentDate, toLocal } = useAccountCalendar();
  const { date, time } = toLocal(meeting.date);
  const detail = joinDetails(time, useMeetingGroup(meeting).label);
  return (
    <ListRow
      title={formatRelativeDate(date, currentDate)}
      subtitle={<RowDetails rowId={meeting.id} detail={detail} text={meeting.notes} />}
      leading={<DateBadge date={date} tone={date >= currentDate ? 'info' : 'neutral'} />}
      onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}
    />
  );
}

export function OpinionCard({ opinion, title }: { opinion: Opinion; title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Opinion', { opinionId: opinion.id })}>
      <Row gap="md">
        <DateBadge date={opinion.date} tone="neutral" />
        <Column isFlexible align="flex-start">
          <Typography variant="rowTitle">{title}</Typography>
          <PendingSyncChip rowId={opinion.id}>
            <Typography variant="secondary">{formatDate(opinion.date, 'long')}</Typography>
          </PendingSyncChip>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <Excerpt text={opinion.body} variant="body" lineCount={3} />
    </Card>
  );
}
