import { useMemo } from 'react';

import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

import { type Patient, patientsQuery } from './queries';
import { buildSearchIndex, searchPatients } from './search';

/** Returns the matching patients, archived ones included, sorted by name. */
export function usePatientSearch(searchText: string): QueryResult<Patient[]> {
  const query = useServerQuery(patientsQuery);
  const index = useMemo(() => query.data && buildSearchIndex(query.data), [query.data]);
  return { ...query, data: index && searchPatients(index, searchText) };
}
