import { useOutboxState } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import {
  type AssessmentInvitation,
  type AssessmentScore,
  invitationsQuery,
  latestScoresQuery,
  type Scale,
  useScales,
} from './queries';
import { createResultWrite, type ResultInput } from './writes';

/** A list is empty until it is loaded, so that offline the tab can still show what is on the device. */
export type AssessmentOverview = {
  scales: Scale[];
  /** One result per scale, newest first. */
  latestResults: AssessmentScore[];
  unsentResults: ResultInput['body'][];
  invitations: AssessmentInvitation[];
  isLoaded: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function useAssessmentOverview(patientId: string): AssessmentOverview {
  const scales = useScales();
  const latestResults = useServerQuery(latestScoresQuery, patientId);
  const invitations = useServerQuery(invitationsQuery, patientId);
  const unsentResults = useOutboxState((state) => state.pendingItems)
    .filter(({ kind }) => kind === createResultWrite.kind)
    .map(({ input }) => (input as ResultInput).body)
    .filter(({ patient }) => patient === patientId);
  const queries = [scales, latestResults, invitations];
  return {
    scales: scales.data ?? [],
    latestResults: latestResults.data ?? [],
    unsentResults,
    invitations: invitations.data ?? [],
    isLoaded: queries.every(({ data }) => data !== undefined),
    error: scales.error ?? latestResults.error ?? invitations.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
