import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition, RowByIdQueryDefinition } from '@/sync/definitions';
import type { PlainMonth } from '@/utils/plainDates';

export type Entry = Schemas['FinanceEntry'];
export type EntryPayment = Schemas['EntryPayment'];
export type Package = Schemas['Package'];
export type FinanceSummary = Schemas['FinanceSummary'];
export type ProjectedSession = Schemas['ProjectedSession'];

export const summaryQuery: QueryDefinition<FinanceSummary, PlainMonth> = {
  resource: 'finance-summary',
  name: 'cards',
  isPersisted: true,
  fetchData: (api, month) => readBody(api.GET('/finance-summary', { params: { query: { month } } })),
};

export const projectedSessionsQuery: QueryDefinition<ProjectedSession[], PlainMonth> = {
  resource: 'finance-summary',
  name: 'projectedSessions',
  isPersisted: true,
  fetchData: (api, month) => readBody(api.GET('/finance-summary/sessions', { params: { query: { month } } })),
};

export const patientBalancesQuery: QueryDefinition<Schemas['PatientBalance'][]> = {
  resource: 'finance-summary',
  name: 'patientBalances',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/finance-summary/patients')),
};

export const monthEntriesQuery: QueryDefinition<Entry[], PlainMonth> = {
  resource: 'finance-entries',
  name: 'byMonth',
  isPersisted: true,
  fetchData: (api, month) => readBody(api.GET('/finance-entries', { params: { query: { month } } })),
};

export const owedEntriesQuery: QueryDefinition<Entry[], string> = {
  resource: 'finance-entries',
  name: 'owed',
  isPersisted: true,
  fetchData: (api, patient) => readBody(api.GET('/finance-entries/owed', { params: { query: { patient } } })),
};

export const receivableEntriesQuery: PaginatedQueryDefinition<Entry> = {
  resource: 'finance-entries',
  name: 'receivable',
  fetchPage: (api, _, cursor) =>
    readBody(api.GET('/finance-entries/receivable', { params: { query: { cursor } } })),
};

export const paymentEntriesQuery: QueryDefinition<Entry[], string> = {
  resource: 'payments',
  name: 'entries',
  fetchData: (api, id) => readBody(api.GET('/payments/{id}/entries', { params: { path: { id } } })),
};

export const patientPaymentsQuery: PaginatedQueryDefinition<Schemas['PatientPayment'], string> = {
  resource: 'payments',
  name: 'byPatient',
  fetchPage: (api, patient, cursor) =>
    readBody(api.GET('/payments', { params: { query: { patient, cursor } } })),
};

export const sessionChargeQuery: QueryDefinition<Schemas['SessionCharge'], string> = {
  resource: 'session-charges',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/session-charges/{id}', { params: { path: { id } } })),
};

export const openPackagesQuery: QueryDefinition<Package[]> = {
  resource: 'packages',
  name: 'open',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/packages/open')),
};

export const finishedPackagesQuery: PaginatedQueryDefinition<Package> = {
  resource: 'packages',
  name: 'finished',
  fetchPage: (api, _, cursor) => readBody(api.GET('/packages/finished', { params: { query: { cursor } } })),
};

export const packageByIdQuery: RowByIdQueryDefinition<Package> = {
  resource: 'packages',
  name: 'detail',
  listQueries: [openPackagesQuery, finishedPackagesQuery],
  fetchData: async (api, id) => [await readBody(api.GET('/packages/{id}', { params: { path: { id } } }))],
};

export const packageEntriesQuery: QueryDefinition<Entry[], string> = {
  resource: 'packages',
  name: 'entries',
  fetchData: (api, id) => readBody(api.GET('/packages/{id}/entries', { params: { path: { id } } })),
};

export const entryByIdQuery: RowByIdQueryDefinition<Entry> = {
  resource: 'finance-entries',
  name: 'detail',
  listQueries: [
    monthEntriesQuery,
    owedEntriesQuery,
    receivableEntriesQuery,
    packageEntriesQuery,
    paymentEntriesQuery,
  ],
  fetchData: async (api, id) => [
    await readBody(api.GET('/finance-entries/{id}', { params: { path: { id } } })),
  ],
};

export const reportQuery: QueryDefinition<Schemas['FinanceReport'], PlainMonth> = {
  resource: 'finance-reports',
  name: 'totals',
  fetchData: (api, month) => readBody(api.GET('/finance-reports', { params: { query: { month } } })),
};

export const financeSettingsQuery: QueryDefinition<Schemas['FinanceSettings']> = {
  resource: 'finance-settings',
  name: 'detail',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/finance-settings')),
};
