import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDialogs } from '@/components/overlays/useDialogs';
import { CircleButton } from '@/components/ui/CircleButton';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import type { TabScreenProps } from '@/routes';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';

import { EntityEmptyState } from '../components/EntityEmptyState';
import { CaseRow } from '../components/EntityRows';
import { NextMeetingCard } from '../components/NextMeetingCard';
import { ENTITY_APPEARANCES } from '../entityKinds';
import { casesQuery, upcomingMeetingsQuery } from '../queries';
import { useEntityCreation } from '../useEntityCreation';

const RECENT_CASE_COUNT = 5;
const SECTIONS = [
  { kind: 'cases', listRoute: 'SupervisionCases' },
  { kind: 'opinions', listRoute: 'Opinions' },
  { kind: 'groups', listRoute: 'SupervisionGroups' },
  { kind: 'meetings', listRoute: 'Meetings' },
] as const;

export function SupervisionScreen({ navigation }: TabScreenProps<'Supervision'>): ReactNode {
  const { t } = useTranslation('supervision');
  const { selectOption } = useDialogs();
  const openNewForm = useEntityCreation();
  const cases = usePaginatedQuery(casesQuery);
  const upcomingMeetings = useServerQuery(upcomingMeetingsQuery);

  async function openAddMenu(): Promise<void> {
    const selectedKind = await selectOption({
      title: t('home.add'),
      options: SECTIONS.map(({ kind }) => ({
        value: kind,
        label: t(`${kind}.add`),
        ...ENTITY_APPEARANCES[kind],
      })),
    });
    if (selectedKind) {
      await openNewForm(selectedKind);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('home.title')} />
      <QueryList
        query={{
          data: cases.data?.slice(0, RECENT_CASE_COUNT),
          hasOnlyUnsentRows: cases.hasOnlyUnsentRows,
          error: cases.error,
          refetch: () => Promise.all([cases.refetch(), upcomingMeetings.refetch()]),
        }}
        layout="grouped"
        header={
          <>
            <SyncBanner />
            <NextMeetingCard query={upcomingMeetings} />
            <Row wraps gap="xs" align="flex-start">
              {SECTIONS.map(({ kind, listRoute }) => (
                <CircleButton
                  key={kind}
                  icon={ENTITY_APPEARANCES[kind].icon}
                  label={t(`${kind}.plural`)}
                  showsLabel
                  onPress={() => navigation.navigate(listRoute)}
                />
              ))}
            </Row>
            {Boolean(cases.data?.length) && <SectionLabel text={t('home.recentCases')} />}
          </>
        }
        renderRow={(row) => (
          <CaseRow
            supervisionCase={row}
            onPress={() => navigation.navigate('SupervisionCase', { caseId: row.id })}
          />
        )}
        emptyState={<EntityEmptyState kind="cases" onAdd={() => openNewForm('cases')} />}
      />
      {cases.data?.length !== 0 && <FloatingButton label={t('home.add')} onPress={openAddMenu} />}
    </Screen>
  );
}
