import { readBody, type Schemas } from '@/api/client';

import type { QueryDefinition } from './definitions';

export type Account = Schemas['Account'];

export const accountQuery: QueryDefinition<Account> = {
  resource: 'account',
  name: 'detail',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/account')),
};
