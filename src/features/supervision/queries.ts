import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition, RowByIdQueryDefinition } from '@/sync/definitions';

export type SupervisionCase = Schemas['SupervisionCase'];
export type Opinion = Schemas['Opinion'];
export type SupervisionGroup = Schemas['SupervisionGroup'];
export type Meeting = Schemas['Meeting'];

export const casesQuery: PaginatedQueryDefinition<SupervisionCase> = {
  resource: 'supervision-cases',
  name: 'list',
  fetchPage: (api, _, cursor) => readBody(api.GET('/supervision-cases', { params: { query: { cursor } } })),
};

export const caseByIdQuery: RowByIdQueryDefinition<SupervisionCase> = {
  resource: 'supervision-cases',
  name: 'detail',
  listQueries: [casesQuery],
  fetchData: async (api, id) => [
    await readBody(api.GET('/supervision-cases/{id}', { params: { path: { id } } })),
  ],
};

/** One case's opinions are oldest first. Without `case`, all opinions are newest first. */
export const opinionsQuery: PaginatedQueryDefinition<Opinion, { case?: string }> = {
  resource: 'opinions',
  name: 'list',
  fetchPage: (api, filters, cursor) =>
    readBody(api.GET('/opinions', { params: { query: { ...filters, cursor } } })),
};

export const opinionByIdQuery: RowByIdQueryDefinition<Opinion> = {
  resource: 'opinions',
  name: 'detail',
  listQueries: [opinionsQuery],
  fetchData: async (api, id) => [await readBody(api.GET('/opinions/{id}', { params: { path: { id } } }))],
};

export const groupsQuery: QueryDefinition<SupervisionGroup[]> = {
  resource: 'supervision-groups',
  name: 'list',
  listsUnsentRows: true,
  fetchData: (api) => readBody(api.GET('/supervision-groups')),
};

export const groupByIdQuery: RowByIdQueryDefinition<SupervisionGroup> = {
  resource: 'supervision-groups',
  name: 'detail',
  listQueries: [groupsQuery],
  fetchData: async (api, id) => [
    await readBody(api.GET('/supervision-groups/{id}', { params: { path: { id } } })),
  ],
};

export const meetingsQuery: PaginatedQueryDefinition<Meeting, { group?: string }> = {
  resource: 'meetings',
  name: 'list',
  fetchPage: (api, filters, cursor) =>
    readBody(api.GET('/meetings', { params: { query: { ...filters, cursor } } })),
};

export const upcomingMeetingsQuery: QueryDefinition<Meeting[]> = {
  resource: 'meetings',
  name: 'upcoming',
  listsUnsentRows: true,
  fetchData: (api) => readBody(api.GET('/meetings/upcoming')),
};

export const meetingByIdQuery: RowByIdQueryDefinition<Meeting> = {
  resource: 'meetings',
  name: 'detail',
  listQueries: [meetingsQuery, upcomingMeetingsQuery],
  fetchData: async (api, id) => [await readBody(api.GET('/meetings/{id}', { params: { path: { id } } }))],
};
