import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import type { RouteTarget } from '@/routes';
import { useOpenRoute } from '@/routes/useOpenRoute';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { EntityEmptyState } from './components/EntityEmptyState';
import { CaseRow } from './components/EntityRows';
import type { EntityKind } from './entityKinds';
import { casesQuery } from './queries';

const FORM_ROUTES: Record<Exclude<EntityKind, 'opinions'>, RouteTarget> = {
  cases: { name: 'NewSupervisionCase', params: undefined },
  groups: { name: 'NewSupervisionGroup', params: undefined },
  meetings: { name: 'NewMeeting', params: {} },
};

function OpinionCaseSheet({ onClose }: { onClose: (formRoute?: RouteTarget) => void }): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <BottomSheet title={t('opinions.caseQuestion')} onDismiss={onClose} isFullHeight>
      <QueryList
        query={usePaginatedQuery(casesQuery)}
        layout="grouped"
        renderRow={(row) => (
          <CaseRow
            supervisionCase={row}
            onPress={() => onClose({ name: 'NewOpinion', params: { caseId: row.id } })}
          />
        )}
        emptyState={<EntityEmptyState kind="cases" onAdd={() => onClose(FORM_ROUTES.cases)} />}
      />
    </BottomSheet>
  );
}

/** Returns a function that opens the form for a new row. For an opinion, it first asks for the case. */
export function useEntityCreation(): (kind: EntityKind) => Promise<void> {
  const openOverlay = useOverlay();
  const openRoute = useOpenRoute();
  return async (kind) => {
    const formRoute =
      kind === 'opinions'
        ? await openOverlay<RouteTarget>((close) => <OpinionCaseSheet onClose={close} />)
        : FORM_ROUTES[kind];
    if (formRoute) {
      openRoute(formRoute);
    }
  };
}
