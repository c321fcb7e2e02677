import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export type Recording = Schemas['Recording'];
export type RecordingStatus = Schemas['RecordingStatus'];

export const recordingOverviewQuery: QueryDefinition<Schemas['RecordingOverview']> = {
  resource: 'recordings',
  name: 'overview',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/recordings/overview')),
};

export const recordingQuery: QueryDefinition<Recording, string> = {
  resource: 'recordings',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/recordings/{id}', { params: { path: { id } } })),
};
