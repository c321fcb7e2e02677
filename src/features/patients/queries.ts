import { useMemo } from 'react';

import { readBody, type Schemas } from '@/api/client';
import { createNotFoundError } from '@/api/errors';
import type { QueryDefinition } from '@/sync/definitions';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

export type Patient = Schemas['Patient'];

export const patientsQuery: QueryDefinition<Patient[]> = {
  resource: 'patients',
  name: 'list',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/patients')),
};

export function usePatient(patientId: string | undefined): QueryResult<Patient> {
  const query = useServerQuery(patientsQuery);
  const patient = query.data?.find(({ id }) => id === patientId);
  return { ...query, data: patient, error: query.data && !patient ? createNotFoundError() : query.error };
}

/** For lists whose rows name patients. The map is empty until the patients are loaded. */
export function usePatientsById(): ReadonlyMap<string, Patient> {
  const patients = useServerQuery(patientsQuery).data;
  return useMemo(() => new Map(patients?.map((patient) => [patient.id, patient])), [patients]);
}
