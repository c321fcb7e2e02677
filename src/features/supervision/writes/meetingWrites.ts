import { i18next } from '@/i18n';
import {
  type OptimisticUpdate,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { convertToLocal } from '@/utils/instants';
import { appendRow, removeRow, updateRow } from '@/utils/rows';

import { type Meeting, meetingByIdQuery, meetingsQuery, upcomingMeetingsQuery } from '../queries';

export type MeetingFields = Omit<Meeting, 'id'>;

function sortByDate(meetings: Meeting[]): Meeting[] {
  return [...meetings].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

export function updateMeetingQueries(apply: (meetings: Meeting[]) => Meeting[]): OptimisticUpdate[] {
  return [
    updateQuery(meetingsQuery, (meetings, { group }) =>
      sortByDate(apply(meetings))
        .filter((meeting) => group === undefined || meeting.group === group)
        .reverse(),
    ),
    updateQuery(upcomingMeetingsQuery, (meetings) => sortByDate(apply(meetings))),
    updateQuery(meetingByIdQuery, (meetings, meetingId) =>
      apply(meetings).filter(({ id }) => id === meetingId),
    ),
  ];
}

function describeFields(
  { date, notes }: Partial<MeetingFields>,
  timeZone: string,
): WriteDescription['details'] {
  const start = date === undefined ? undefined : convertToLocal(date, timeZone);
  return [
    { label: i18next.t('supervision:date'), value: start && formatDate(start.date, 'long') },
    { label: i18next.t('supervision:meetings.time'), value: start?.time },
    { label: i18next.t('supervision:meetings.notes'), value: notes },
  ];
}

export const createMeetingWrite: WriteDefinition<Meeting> = {
  kind: 'meeting.create',
  resources: ['meetings'],
  send: (api, body) => api.POST('/meetings', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: (meeting) => updateMeetingQueries((meetings) => appendRow(meetings, meeting)),
  describeInput: (meeting, { timeZone }) => ({
    title: i18next.t('supervision:meetings.add'),
    details: describeFields(meeting, timeZone),
  }),
};

export const updateMeetingWrite: WriteDefinition<{ id: string; changes: Partial<MeetingFields> }> = {
  kind: 'meeting.update',
  resources: ['meetings'],
  send: (api, { id, changes }) => api.PATCH('/meetings/{id}', { params: { path: { id } }, body: changes }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: ({ id, changes }) =>
    updateMeetingQueries((meetings) => updateRow(meetings, id, changes)),
  describeInput: ({ changes }, { timeZone }) => ({
    title: i18next.t('supervision:meetings.edit'),
    details: describeFields(changes, timeZone),
  }),
};

export const deleteMeetingWrite: WriteDefinition<{ id: string }> = {
  kind: 'meeting.delete',
  resources: ['meetings'],
  send: (api, { id }) => api.DELETE('/meetings/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => updateMeetingQueries((meetings) => removeRow(meetings, id)),
  describeInput: () => ({ title: i18next.t('supervision:meetings.delete'), details: [] }),
};
