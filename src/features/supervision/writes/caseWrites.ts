import { i18next } from '@/i18n';
import {
  type OptimisticUpdate,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';
import { prependRow, removeRow, updateRow } from '@/utils/rows';

import { caseByIdQuery, casesQuery, type SupervisionCase } from '../queries';
import { updateOpinionQueries } from './opinionWrites';

export type CaseFields = Pick<SupervisionCase, 'alias' | 'summary'>;

function updateCaseQueries(apply: (cases: SupervisionCase[]) => SupervisionCase[]): OptimisticUpdate[] {
  return [
    updateQuery(casesQuery, apply),
    updateQuery(caseByIdQuery, (cases, caseId) => apply(cases).filter(({ id }) => id === caseId)),
  ];
}

function describeFields({ alias, summary }: Partial<CaseFields>): WriteDescription['details'] {
  return [
    { label: i18next.t('supervision:cases.alias'), value: alias },
    { label: i18next.t('supervision:cases.summary'), value: summary },
  ];
}

export const createCaseWrite: WriteDefinition<CaseFields & { id: string }> = {
  kind: 'supervisionCase.create',
  resources: ['supervision-cases'],
  send: (api, body) => api.POST('/supervision-cases', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (fields) =>
    updateCaseQueries((cases) =>
      prependRow(cases, { ...fields, opinion_count: 0, last_activity_at: new Date().toISOString() }),
    ),
  describeInput: (fields) => ({ title: i18next.t('supervision:cases.add'), details: describeFields(fields) }),
};

export const updateCaseWrite: WriteDefinition<{ id: string; changes: Partial<CaseFields> }> = {
  kind: 'supervisionCase.update',
  resources: ['supervision-cases', 'opinions'],
  send: (api, { id, changes }) =>
    api.PATCH('/supervision-cases/{id}', { params: { path: { id } }, body: changes }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: ({ id, changes }) => updateCaseQueries((cases) => updateRow(cases, id, changes)),
  describeInput: ({ changes }) => ({
    title: i18next.t('supervision:cases.edit'),
    details: describeFields(changes),
  }),
};

export const deleteCaseWrite: WriteDefinition<{ id: string }> = {
  kind: 'supervisionCase.delete',
  resources: ['supervision-cases', 'opinions'],
  send: (api, { id }) => api.DELETE('/supervision-cases/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => [
    ...updateCaseQueries((cases) => removeRow(cases, id)),
    ...updateOpinionQueries((opinions) => opinions.filter((opinion) => opinion.case !== id)),
  ],
  describeInput: () => ({ title: i18next.t('supervision:cases.delete'), details: [] }),
};
