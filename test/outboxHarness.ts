import { createApiClient } from '@/api/client';
import type { Services } from '@/services/Services';
import type { WriteDefinition } from '@/sync/definitions';
import { EncryptedStore } from '@/sync/EncryptedStore';
import { Outbox } from '@/sync/Outbox';

/** Creates the row `id`, which can refer to another row. */
export const createRowWrite: WriteDefinition<{ id: string; parentId?: string }> = {
  kind: 'row.create',
  resources: [],
  send: (api, body) => api.POST('/patients', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates: () => [],
  describeInput: ({ id }) => ({ title: id, details: [] }),
};

/** Opens the stored outbox, as a start of the app does. */
export async function openOutbox(services: Services) {
  const store = await EncryptedStore.open(services, 'account-1');
  const api = createApiClient(services.network);
  const outbox = new Outbox({ api, store, definitions: [createRowWrite], onAccepted: () => undefined });
  await outbox.loadItems();
  return outbox;
}
