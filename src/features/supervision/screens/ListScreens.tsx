import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import type { ScreenProps } from '@/routes';
import { type QueryResult, usePaginatedQuery } from '@/sync/useServerQuery';

import { EntityEmptyState } from '../components/EntityEmptyState';
import { CaseRow, GroupRow, MeetingRow, OpinionCard } from '../components/EntityRows';
import type { EntityKind } from '../entityKinds';
import { casesQuery, meetingsQuery, opinionsQuery } from '../queries';
import { useEntityCreation } from '../useEntityCreation';
import { useGroups } from '../useGroups';

type ListScreenProps<Row> = {
  kind: EntityKind;
  query: QueryResult<Row[]>;
  layout?: 'cards' | 'grouped';
  renderRow: (row: Row) => ReactElement;
};

function ListScreen<Row extends { id: string }>({
  kind,
  query,
  layout = 'grouped',
  renderRow,
}: ListScreenProps<Row>): ReactNode {
  const { t } = useTranslation('supervision');
  const openNewForm = useEntityCreation();
  return (
    <Screen>
      <ScreenHeader title={t(`${kind}.listTitle`)} exit="back" />
      <QueryList
        query={query}
        layout={layout}
        header={<SyncBanner />}
        renderRow={renderRow}
        emptyState={<EntityEmptyState kind={kind} onAdd={() => openNewForm(kind)} />}
      />
      {query.data?.length !== 0 && (
        <ScreenFooter>
          <ActionButton icon="add" label={t(`${kind}.add`)} onPress={() => openNewForm(kind)} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function CasesScreen({ navigation }: ScreenProps<'SupervisionCases'>): ReactNode {
  return (
    <ListScreen
      kind="cases"
      query={usePaginatedQuery(casesQuery)}
      renderRow={(row) => (
        <CaseRow
          supervisionCase={row}
          onPress={() => navigation.navigate('SupervisionCase', { caseId: row.id })}
        />
      )}
    />
  );
}

export function OpinionsScreen(): ReactNode {
  return (
    <ListScreen
      kind="opinions"
      query={usePaginatedQuery(opinionsQuery, {})}
      layout="cards"
      renderRow={(opinion) => <OpinionCard opinion={opinion} title={opinion.case_alias} />}
    />
  );
}

export function GroupsScreen(): ReactNode {
  return <ListScreen kind="groups" query={useGroups()} renderRow={(group) => <GroupRow group={group} />} />;
}

export function MeetingsScreen(): ReactNode {
  return (
    <ListScreen
      kind="meetings"
      query={usePaginatedQuery(meetingsQuery, {})}
      renderRow={(meeting) => <MeetingRow meeting={meeting} />}
    />
  );
}
