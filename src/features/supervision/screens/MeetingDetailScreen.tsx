import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useRowById } from '@/sync/useRowById';
import { joinDetails } from '@/utils/text';

import { DetailHeader } from '../components/DetailHeader';
import { DetailTitle } from '../components/DetailTitle';
import { MembersCard } from '../components/MembersCard';
import { TextCard } from '../components/TextCard';
import { type Meeting, meetingByIdQuery } from '../queries';
import { useMeetingGroup } from '../useMeetingGroup';
import { deleteMeetingWrite } from '../writes/meetingWrites';

function MeetingDetails({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation('supervision');
  const { formatInstant } = useAccountCalendar();
  const { group, label } = useMeetingGroup(meeting);
  return (
    <>
      <DetailTitle
        rowId={meeting.id}
        title={t('meetings.detailTitle')}
        subtitle={joinDetails(label, formatInstant(meeting.date))}
      />
      <TextCard label={t('meetings.notes')} text={meeting.notes} emptyMessage={t('meetings.noNotes')} />
      {group && <MembersCard members={group.members} />}
    </>
  );
}

export function MeetingDetailScreen({ navigation, route: { params } }: ScreenProps<'Meeting'>): ReactNode {
  const { t } = useTranslation('supervision');
  const query = useRowById(meetingByIdQuery, params.meetingId);
  const openEditor = (): void => navigation.navigate('EditMeeting', params);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  return (
    <Screen>
      <DetailHeader
        kind="meetings"
        rowId={params.meetingId}
        deleteWrite={deleteMeetingWrite}
        onEdit={openEditor}
      />
      <ScreenContent onRefresh={query.refetch}>
        <MeetingDetails meeting={query.data} />
      </ScreenContent>
      <ScreenFooter>
        <ActionButton icon="pencil" label={t('meetings.writeNotes')} onPress={openEditor} />
      </ScreenFooter>
    </Screen>
  );
}
