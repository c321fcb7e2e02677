import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition } from '@/sync/definitions';

import type { TemplateName } from './templates';

export type PatientDocument = Schemas['Document'];
export type DocumentSummary = Schemas['DocumentSummary'];
export type PrefillForm = Schemas['PrefillForm'];

type DocumentFilter = { patient?: string; state?: PatientDocument['state'] };

export const documentsQuery: PaginatedQueryDefinition<DocumentSummary, DocumentFilter> = {
  resource: 'documents',
  name: 'list',
  fetchPage: (api, filter, cursor) =>
    readBody(api.GET('/documents', { params: { query: { ...filter, cursor } } })),
};

export const documentQuery: QueryDefinition<PatientDocument, string> = {
  resource: 'documents',
  name: 'detail',
  fetchData: (api, id) => readBody(api.GET('/documents/{id}', { params: { path: { id } } })),
};

export const documentTemplatesQuery: QueryDefinition<Schemas['DocumentTemplate'][]> = {
  resource: 'document-templates',
  name: 'list',
  fetchData: (api) => readBody(api.GET('/document-templates')),
};

/** The form depends on many resources, so `documentId` gives each new document a request of its own. */
export const prefillFormQuery: QueryDefinition<
  PrefillForm,
  { documentId: string; patient: string; template: TemplateName }
> = {
  resource: 'document-prefill',
  name: 'form',
  fetchData: (api, { patient, template }) =>
    readBody(api.GET('/document-prefill', { params: { query: { patient, template } } })),
};
