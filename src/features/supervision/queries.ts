import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition } from '@/sync/definitions';

export type SupervisionCase = Schemas['SupervisionCase'];
export type Opinion = Schemas['Opinion'];
export type SupervisionGroup = Schemas['SupervisionGroup'];
export type Meeting = Schemas['Meeting'];

/** Holds a list of at most one row, so that a pending create can add to it. Read it with `useRowById`. */
export type RowByIdQuery<Row> = QueryDefinition<Row[], string>;

export const casesQuery: PaginatedQueryDefinition<SupervisionCase> = {
  resource: 'supervision-cases',
  name: 'list',
  fetchPage: (api, _, cursor) => readBody(api.GET('/supervision-cases', { params: { query: { cursor } } })),
};

export const caseByIdQuery: RowByIdQuery<SupervisionCase> = {
  resource: 'supervision-cases',
  name: 'detail',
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

export const opinionByIdQuery: RowByIdQuery<Opinion> = {
  resource: 'opinions',
  name: 'detail',
  fetchData: async (api, id) => [await readBody(api.GET('/opinions/{id}', { params: { path: { id } } }))],
};

export const groupsQuery: QueryDefinition<SupervisionGroup[]> = {
  resource: 'supervision-groups',
  name: 'list',
  fetchData: (api) => readBody(api.GET('/supervision-groups')),
};

export const groupByIdQuery: RowByIdQuery<SupervisionGroup> = {
  resource: 'supervision-groups',
  name: 'detail',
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
  fetchData: (api) => readBody(api.GET('/meetings/upcoming')),
};

export const meetingByIdQuery: RowByIdQuery<Meeting> = {
  resource: 'meetings',
  name: 'detail',
  fetchData: async (api, id) => [await readBody(api.GET('/meetings/{id}', { params: { path: { id } } }))],
};
