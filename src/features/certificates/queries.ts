import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export type Certificate = Schemas['Certificate'];

export const certificateQuery: QueryDefinition<Certificate> = {
  resource: 'certificate',
  name: 'detail',
  fetchData: (api) => readBody(api.GET('/certificate')),
};
