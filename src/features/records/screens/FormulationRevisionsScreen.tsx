import type { ReactNode } from 'react';

import type { ScreenProps } from '@/routes';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';

import { RevisionList } from '../components/RevisionList';
import { formulationQuery, formulationRevisionsQuery } from '../queries';
import { FORMULATION_FIELD_NAMES } from '../textFields';

export function FormulationRevisionsScreen({
  route: { params },
}: ScreenProps<'FormulationRevisions'>): ReactNode {
  const formulation = useServerQuery(formulationQuery, params.patientId).data;
  const query = usePaginatedQuery(formulationRevisionsQuery, params.patientId);
  return <RevisionList fieldNames={FORMULATION_FIELD_NAMES} currentRevision={formulation} query={query} />;
}
