import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionLabel } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/routes';
import { useRowById } from '@/sync/useRowById';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { DetailHeader } from '../components/DetailHeader';
import { DetailTitle } from '../components/DetailTitle';
import { EntityEmptyState } from '../components/EntityEmptyState';
import { MeetingRow } from '../components/EntityRows';
import { MembersCard } from '../components/MembersCard';
import { groupByIdQuery, meetingsQuery } from '../queries';
import { deleteGroupWrite } from '../writes/groupWrites';

export function GroupDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'SupervisionGroup'>): ReactNode {
  const { t } = useTranslation('supervision');
  const query = useRowById(groupByIdQuery, params.groupId);
  const meetings = usePaginatedQuery(meetingsQuery, { group: params.groupId });
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  const { id, name, members } = query.data;
  return (
    <Screen>
      <DetailHeader
        kind="groups"
        rowId={id}
        deleteWrite={deleteGroupWrite}
        onEdit={() => navigation.navigate('EditSupervisionGroup', params)}
      />
      <QueryList
        query={meetings}
        layout="grouped"
        header={
          <>
            <DetailTitle rowId={id} title={name} subtitle={t('groups.subtitle')} />
            <MembersCard members={members} />
            <SectionLabel text={t('meetings.plural')} />
          </>
        }
        renderRow={(meeting) => <MeetingRow meeting={meeting} />}
        emptyState={<EntityEmptyState kind="meetings" />}
      />
      <ScreenFooter>
        <ActionButton
          icon="add"
          label={t('meetings.add')}
          onPress={() => navigation.navigate('NewMeeting', params)}
        />
      </ScreenFooter>
    </Screen>
  );
}
