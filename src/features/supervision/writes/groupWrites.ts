import { i18next } from '@/i18n';
import {
  type OptimisticUpdate,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';
import { appendRow, removeRow, updateRow } from '@/utils/rows';

import { groupByIdQuery, groupsQuery, type SupervisionGroup } from '../queries';
import { updateMeetingQueries } from './meetingWrites';

export type GroupFields = Omit<SupervisionGroup, 'id'>;

function updateGroupQueries(apply: (groups: SupervisionGroup[]) => SupervisionGroup[]): OptimisticUpdate[] {
  return [
    updateQuery(groupsQuery, apply),
    updateQuery(groupByIdQuery, (groups, groupId) => apply(groups).filter(({ id }) => id === groupId)),
  ];
}

function describeFields({ name, members }: Partial<GroupFields>): WriteDescription['details'] {
  return [
    { label: i18next.t('supervision:groups.name'), value: name },
    { label: i18next.t('supervision:groups.members'), value: members?.join(', ') },
  ];
}

export const createGroupWrite: WriteDefinition<SupervisionGroup> = {
  kind: 'supervisionGroup.create',
  resources: ['supervision-groups'],
  send: (api, body) => api.POST('/supervision-groups', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (group) => updateGroupQueries((groups) => appendRow(groups, group)),
  describeInput: (group) => ({ title: i18next.t('supervision:groups.add'), details: describeFields(group) }),
};

export const updateGroupWrite: WriteDefinition<{ id: string; changes: Partial<GroupFields> }> = {
  kind: 'supervisionGroup.update',
  resources: ['supervision-groups'],
  send: (api, { id, changes }) =>
    api.PATCH('/supervision-groups/{id}', { params: { path: { id } }, body: changes }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: ({ id, changes }) => updateGroupQueries((groups) => updateRow(groups, id, changes)),
  describeInput: ({ changes }) => ({
    title: i18next.t('supervision:groups.edit'),
    details: describeFields(changes),
  }),
};

export const deleteGroupWrite: WriteDefinition<{ id: string }> = {
  kind: 'supervisionGroup.delete',
  resources: ['supervision-groups', 'meetings'],
  send: (api, { id }) => api.DELETE('/supervision-groups/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => [
    ...updateGroupQueries((groups) => removeRow(groups, id)),
    ...updateMeetingQueries((meetings) =>
      meetings.map((meeting) => (meeting.group === id ? { ...meeting, group: null } : meeting)),
    ),
  ],
  describeInput: () => ({ title: i18next.t('supervision:groups.delete'), details: [] }),
};
