import { buildPatient } from '@test/factories/patients';
import { createFakeServices, createMemoryStorage } from '@test/fakeServices';

import { MAX_CHUNK_LENGTH, readChunks, writeChunks } from '../chunks';
import { EncryptedStore } from '../EncryptedStore';

const MEGABYTE = 2 ** 20;
const PATIENTS = Array.from({ length: 5000 }, () => buildPatient({ id: crypto.randomUUID() }));

/** Fails as AsyncStorage does on Android: on reading a value above 2 MB, and on writing past `capacity`. */
function createAndroidStorage(capacity: number) {
  const storage = createMemoryStorage();
  return {
    ...storage,
    async getItem(key: string) {
      const value = await storage.getItem(key);
      if (value !== null && value.length > 2 * MEGABYTE) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key: string, value: string) {
      const otherKeys = (await storage.getAllKeys()).filter((otherKey) => otherKey !== key);
      const otherValues = await Promise.all(otherKeys.map(storage.getItem));
      if (otherValues.join('').length + value.length > capacity) {
        throw new Error('database or disk is full');
      }
      await storage.setItem(key, value);
    },
  };
}

async function openStore(capacity = Infinity) {
  const storage = createAndroidStorage(capacity);
  const store = await EncryptedStore.open(createFakeServices({ keyValueStorage: storage }), 'account-1');
  return { storage, store };
}

it('reads back a cached list of 5,000 patients', async () => {
  const { store } = await openStore();

  await store.writeEntry('cache', 'patients', PATIENTS);

  expect(await store.readEntry('cache', 'patients')).toHaveLength(5000);
});

it('lists an entry of several chunks once', async () => {
  const { store } = await openStore();

  await store.writeEntry('cache', 'patients', PATIENTS);

  expect(await store.listNames('cache')).toEqual(['patients']);
});

it('removes the chunks that a shorter value does not need', async () => {
  const { storage, store } = await openStore();
  await store.writeEntry('cache', 'patients', PATIENTS);

  await store.writeEntry('cache', 'patients', []);

  expect(await storage.getAllKeys()).toHaveLength(1);
});

it.each([-1, 0, 1])('reads back a text of MAX_CHUNK_LENGTH + %i characters', async (extraLength) => {
  const storage = createMemoryStorage();

  await writeChunks(storage, 'key', 'x'.repeat(MAX_CHUNK_LENGTH + extraLength));

  expect(await readChunks(storage, 'key')).toHaveLength(MAX_CHUNK_LENGTH + extraLength);
});

it('leaves nothing of a cache entry that does not fit', async () => {
  const { storage, store } = await openStore(MEGABYTE);
  await store.writeEntry('cache', 'patients', []);

  await store.writeEntry('cache', 'patients', PATIENTS);

  expect(await storage.getAllKeys()).toEqual([]);
});

it.each(['outbox', 'drafts', 'recordings'] as const)('evicts the cache for an entry of %s', async (area) => {
  const { store } = await openStore(2000);
  await store.writeEntry('cache', 'patients', 'x'.repeat(1000));

  await store.writeEntry(area, 'note', 'y'.repeat(1000));

  expect(await store.listNames(area)).toEqual(['note']);
});

it('rejects unsent work that does not fit', async () => {
  const { store } = await openStore(1000);

  await expect(store.writeEntry('outbox', 'note', 'y'.repeat(1000))).rejects.toThrow('area=outbox');
});

it('keeps the previous draft after a failed write', async () => {
  const { store } = await openStore(1000);
  await store.writeEntry('drafts', 'note', 'Sono');

  await store.writeEntry('drafts', 'note', 'y'.repeat(1000)).catch(() => undefined);

  expect(await store.readEntry('drafts', 'note')).toBe('Sono');
});
