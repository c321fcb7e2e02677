import { readBody, type Schemas } from '@/api/client';
import type { Language } from '@/i18n';
import type { QueryDefinition } from '@/sync/definitions';
import { getMonthRange, type PlainDate, type PlainMonth } from '@/utils/plainDates';

export type Session = Schemas['Session'];
export type Holiday = Schemas['Holiday'];

export const sessionRangeQuery: QueryDefinition<Session[], { startDate: PlainDate; endDate: PlainDate }> = {
  resource: 'sessions',
  name: 'range',
  fetchData: (api, { startDate, endDate }) =>
    readBody(api.GET('/sessions', { params: { query: { start_date: startDate, end_date: endDate } } })),
};

export const sessionMonthQuery: QueryDefinition<Session[], PlainMonth> = {
  resource: 'sessions',
  name: 'month',
  isPersisted: true,
  fetchData: (api, month) => sessionRangeQuery.fetchData(api, getMonthRange(month)),
};

/** Holds a list of at most one session, so that a pending create can add to it. Read it with `useSession`. */
export const sessionByIdQuery: QueryDefinition<Session[], string> = {
  resource: 'sessions',
  name: 'detail',
  fetchData: async (api, id) => [await readBody(api.GET('/sessions/{id}', { params: { path: { id } } }))],
};

export const unresolvedSessionsQuery: QueryDefinition<Schemas['UnresolvedSessions']> = {
  resource: 'sessions',
  name: 'unresolved',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/sessions/unresolved')),
};

export const upcomingSummariesQuery: QueryDefinition<Schemas['UpcomingSummary'][]> = {
  resource: 'sessions',
  name: 'upcoming',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/sessions/upcoming')),
};

export const seriesQuery: QueryDefinition<Schemas['Series'], string> = {
  resource: 'series',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/series/{id}', { params: { path: { id } } })),
};

export const timeOffQuery: QueryDefinition<Schemas['TimeOff'][]> = {
  resource: 'time-off',
  name: 'list',
  fetchData: (api) => readBody(api.GET('/time-off')),
};

export const holidaysQuery: QueryDefinition<Holiday[], { year: number; language: Language }> = {
  resource: 'holidays',
  name: 'year',
  isPersisted: true,
  fetchData: (api, query) => readBody(api.GET('/holidays', { params: { query } })),
};
