import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition, RowByIdQueryDefinition } from '@/sync/definitions';
import { getYear, type PlainMonth } from '@/utils/plainDates';

/** A note from a list has no `transcript`. */
export type Note = Schemas['ProgressNote'] & { transcript?: string };
export type Formulation = Schemas['Formulation'];
export type Anamnesis = Schemas['Anamnesis'];
export type HistoryEvent = Schemas['HistoryEvent'];

export const patientNotesQuery: PaginatedQueryDefinition<Note, string> = {
  resource: 'notes',
  name: 'byPatient',
  fetchPage: (api, patient, cursor) =>
    readBody(api.GET('/notes', { params: { query: { patient, cursor } } })),
};

export const noteSearchQuery: PaginatedQueryDefinition<Note, { patient: string; text: string }> = {
  resource: 'notes',
  name: 'search',
  fetchPage: (api, search, cursor) =>
    readBody(api.POST('/notes/search', { body: { ...search, cursor: Number(cursor ?? 0) } })),
};

export const noteByIdQuery: RowByIdQueryDefinition<Note> = {
  resource: 'notes',
  name: 'detail',
  listQueries: [patientNotesQuery, noteSearchQuery],
  fetchData: async (api, id) => [await readBody(api.GET('/notes/{id}', { params: { path: { id } } }))],
};

export const noteRevisionsQuery: PaginatedQueryDefinition<Schemas['NoteRevision'], string> = {
  resource: 'notes',
  name: 'revisions',
  fetchPage: (api, id, cursor) =>
    readBody(api.GET('/notes/{id}/revisions', { params: { path: { id }, query: { cursor } } })),
};

export const lastPlanQuery: QueryDefinition<Schemas['LastPlan'], string> = {
  resource: 'notes',
  name: 'lastPlan',
  sourceResources: ['sessions'],
  fetchData: (api, session) => readBody(api.GET('/notes/last-plan', { params: { query: { session } } })),
};

export const sessionNotesQuery: QueryDefinition<Schemas['SessionNote'][], PlainMonth> = {
  resource: 'notes',
  name: 'bySession',
  sourceResources: ['sessions'],
  isPersisted: true,
  listsUnsentRows: true,
  fetchData: (api, month) => {
    const query = { year: getYear(month), month: Number(month.slice(-2)) };
    return readBody(api.GET('/notes/by-session', { params: { query } }));
  },
};

export const formulationQuery: QueryDefinition<Formulation, string> = {
  resource: 'formulations',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/formulations/{id}', { params: { path: { id } } })),
};

export const formulationRevisionsQuery: PaginatedQueryDefinition<Formulation, string> = {
  resource: 'formulations',
  name: 'revisions',
  fetchPage: (api, id, cursor) =>
    readBody(api.GET('/formulations/{id}/revisions', { params: { path: { id }, query: { cursor } } })),
};

/** A conflict screen needs the server's present text. No write updates its query, and `routeKey` misses the cache. */
type ConflictParams = { id: string; routeKey: string };

export const conflictingNoteQuery: QueryDefinition<Note, ConflictParams> = {
  resource: 'notes',
  name: 'conflict',
  fetchData: (api, { id }) => readBody(api.GET('/notes/{id}', { params: { path: { id } } })),
};

export const conflictingFormulationQuery: QueryDefinition<Formulation, ConflictParams> = {
  resource: 'formulations',
  name: 'conflict',
  fetchData: (api, { id }) => formulationQuery.fetchData(api, id),
};

export const anamnesesQuery: QueryDefinition<Anamnesis[], string> = {
  resource: 'anamneses',
  name: 'byPatient',
  fetchData: (api, patient) => readBody(api.GET('/anamneses', { params: { query: { patient } } })),
};

export const historyQuery: PaginatedQueryDefinition<HistoryEvent, string> = {
  resource: 'history',
  name: 'byPatient',
  sourceResources: [
    'anamneses',
    'assessment-results',
    'documents',
    'notes',
    'payments',
    'record-exports',
    'sessions',
  ],
  fetchPage: (api, patient, cursor) =>
    readBody(api.GET('/history', { params: { query: { patient, cursor } } })),
};
