import { readBody, type Schemas } from '@/api/client';
import { type Language, useCurrentLanguage } from '@/i18n';
import type { PaginatedQueryDefinition, QueryDefinition } from '@/sync/definitions';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';

export type Scale = Schemas['Scale'];
export type ScaleItem = Schemas['ScaleItem'];
export type ScaleBand = Schemas['ScaleBand'];
export type AssessmentScore = Schemas['AssessmentScore'];
export type AssessmentResult = Schemas['AssessmentResult'];
export type AssessmentInvitation = Schemas['AssessmentInvitation'];
/** Its id is that of the result that raised it. */
export type RiskFlag = Schemas['RiskFlag'];
/** The chosen option's value, by item id. */
export type Answers = AssessmentResult['answers'];

/** It is persisted so that a scale can be answered in person without a connection. */
const scalesQuery: QueryDefinition<Scale[], Language> = {
  resource: 'scales',
  name: 'list',
  isPersisted: true,
  fetchData: (api, language) => readBody(api.GET('/scales', { params: { query: { language } } })),
};

export const invitationsQuery: QueryDefinition<AssessmentInvitation[], string> = {
  resource: 'assessments',
  name: 'invitations',
  fetchData: (api, patient) =>
    readBody(api.GET('/assessments/invitations', { params: { query: { patient } } })),
};

export const latestScoresQuery: QueryDefinition<AssessmentScore[], string> = {
  resource: 'assessment-results',
  name: 'latest',
  fetchData: (api, patient) =>
    readBody(api.GET('/assessment-results/latest', { params: { query: { patient } } })),
};

export const scoresQuery: PaginatedQueryDefinition<AssessmentScore, { patient: string; scale_id: string }> = {
  resource: 'assessment-results',
  name: 'list',
  fetchPage: (api, filters, cursor) =>
    readBody(api.GET('/assessment-results', { params: { query: { ...filters, cursor } } })),
};

export const resultQuery: QueryDefinition<AssessmentResult, string> = {
  resource: 'assessment-results',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/assessment-results/{id}', { params: { path: { id } } })),
};

export const openRiskFlagsQuery: QueryDefinition<RiskFlag[]> = {
  resource: 'risk-flags',
  name: 'open',
  isPersisted: true,
  listsUnsentRows: true,
  fetchData: (api) => readBody(api.GET('/risk-flags')),
};

export const riskFlagDetailQuery: QueryDefinition<
  Schemas['RiskFlagDetail'],
  { id: string; language: Language }
> = {
  resource: 'risk-flags',
  name: 'detail',
  fetchData: (api, { id, language }) =>
    readBody(api.GET('/risk-flags/{id}', { params: { path: { id }, query: { language } } })),
};

export function useScales(): QueryResult<Scale[]> {
  return useServerQuery(scalesQuery, useCurrentLanguage());
}

export function useScale(scaleId: string | undefined): QueryResult<Scale> {
  const query = useScales();
  return { ...query, data: query.data?.find(({ id }) => id === scaleId) };
}

/** All patients share one request. */
export function useOpenRiskFlags(patientId: string): RiskFlag[] {
  return useServerQuery(openRiskFlagsQuery).data?.filter(({ patient }) => patient === patientId) ?? [];
}
