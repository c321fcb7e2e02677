import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export const currentExportQuery: QueryDefinition<Schemas['CurrentExport']> = {
  resource: 'account-export',
  name: 'current',
  fetchData: (api) => readBody(api.GET('/account-export')),
};
