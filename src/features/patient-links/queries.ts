import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export type PatientLink = Schemas['PatientLink'];

export const whatsAppAvailabilityQuery: QueryDefinition<boolean> = {
  resource: 'reminder-settings',
  name: 'whatsAppAvailability',
  fetchData: async (api) => (await readBody(api.GET('/reminder-settings'))).is_whatsapp_available,
};
