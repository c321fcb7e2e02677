import { createFakeServices } from '@test/fakeServices';

import { EncryptedStore } from '../EncryptedStore';

async function openStoreWithDraft() {
  const services = createFakeServices();
  const store = await EncryptedStore.open(services, 'account-1');
  await store.writeEntry('drafts', 'note', { text: 'Ansiedade' });
  return { services, store };
}

async function storeEnvelope(json: string) {
  const { services, store } = await openStoreWithDraft();
  await services.keyValueStorage.setItem(
    'account-1/drafts/note',
    await services.cipher.encryptText(store.encryptionKey, json),
  );
  return store;
}

it('reads an entry after a restart', async () => {
  const { services } = await openStoreWithDraft();

  const reopenedStore = await EncryptedStore.open(services, 'account-1');

  expect(await reopenedStore.readEntry('drafts', 'note')).toEqual({ text: 'Ansiedade' });
});

it('reads an entry of format version 1', async () => {
  const store = await storeEnvelope('{"version":1,"value":{"text":"Sono"}}');

  expect(await store.readEntry('drafts', 'note')).toEqual({ text: 'Sono' });
});

it('refuses an entry of a later format version', async () => {
  const store = await storeEnvelope('{"version":2,"value":{}}');

  await expect(store.readEntry('drafts', 'note')).rejects.toThrow('version=2');
});

it("hides an account's entries from another account", async () => {
  const { services } = await openStoreWithDraft();

  const otherStore = await EncryptedStore.open(services, 'account-2');

  expect(await otherStore.listNames('drafts')).toEqual([]);
});

it('keeps drafts when the cache is cleared', async () => {
  const { store } = await openStoreWithDraft();

  await store.clearArea('cache');

  expect(await store.listNames('drafts')).toEqual(['note']);
});

it('stores nothing after an erasure', async () => {
  const { services, store } = await openStoreWithDraft();

  await store.eraseAll();
  await store.writeEntry('drafts', 'late', {});

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});
