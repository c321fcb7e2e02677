import { i18next } from '@/i18n';
import {
  type OptimisticUpdate,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { appendRow, removeRow, updateRow } from '@/utils/rows';

import { type Opinion, opinionByIdQuery, opinionsQuery } from '../queries';

export type OpinionFields = Pick<Opinion, 'date' | 'body'>;

/** Filters and orders `opinions` as the server's list does. */
function selectOpinions(opinions: Opinion[], caseId: string | undefined): Opinion[] {
  return caseId === undefined
    ? [...opinions].sort((first, second) => second.date.localeCompare(first.date))
    : opinions
        .filter((opinion) => opinion.case === caseId)
        .sort((first, second) => first.date.localeCompare(second.date));
}

export function updateOpinionQueries(apply: (opinions: Opinion[]) => Opinion[]): OptimisticUpdate[] {
  return [
    updateQuery(opinionsQuery, (opinions, filters) => selectOpinions(apply(opinions), filters.case)),
    updateQuery(opinionByIdQuery, (opinions, opinionId) =>
      apply(opinions).filter(({ id }) => id === opinionId),
    ),
  ];
}

function describeFields({ case_alias, date, body }: Partial<Opinion>): WriteDescription['details'] {
  return [
    { label: i18next.t('supervision:opinions.case'), value: case_alias },
    { label: i18next.t('supervision:date'), value: date && formatDate(date, 'long') },
    { label: i18next.t('supervision:opinions.body'), value: body },
  ];
}

export const createOpinionWrite: WriteDefinition<Opinion> = {
  kind: 'opinion.create',
  resources: ['opinions', 'supervision-cases'],
  send: (api, { case_alias, ...body }) => api.POST('/opinions', { body }),
  getRowIds: (opinion) => [opinion.id, opinion.case],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (opinion) => updateOpinionQueries((opinions) => appendRow(opinions, opinion)),
  describeInput: (opinion) => ({
    title: i18next.t('supervision:opinions.add'),
    details: describeFields(opinion),
  }),
};

export const updateOpinionWrite: WriteDefinition<{ id: string; changes: Partial<OpinionFields> }> = {
  kind: 'opinion.update',
  resources: ['opinions', 'supervision-cases'],
  send: (api, { id, changes }) => api.PATCH('/opinions/{id}', { params: { path: { id } }, body: changes }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: ({ id, changes }) =>
    updateOpinionQueries((opinions) => updateRow(opinions, id, changes)),
  describeInput: ({ changes }) => ({
    title: i18next.t('supervision:opinions.edit'),
    details: describeFields(changes),
  }),
};

export const deleteOpinionWrite: WriteDefinition<{ id: string }> = {
  kind: 'opinion.delete',
  resources: ['opinions', 'supervision-cases'],
  send: (api, { id }) => api.DELETE('/opinions/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => updateOpinionQueries((opinions) => removeRow(opinions, id)),
  describeInput: () => ({ title: i18next.t('supervision:opinions.delete'), details: [] }),
};
