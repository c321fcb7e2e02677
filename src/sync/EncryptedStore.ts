import { createStore } from 'zustand';

import type { Services } from '@/services/Services';

import { isFirstChunkKey, readChunks, removeChunks, writeChunks } from './chunks';

const FORMAT_VERSION = 1;

/** Only `cache` can be fetched again. The other areas hold unsent work. */
type StoreArea = 'cache' | 'outbox' | 'drafts' | 'recordings';

type StorageServices = Pick<Services, 'cipher' | 'keyValueStorage' | 'secureStorage'>;
type Envelope = { version: number; value: unknown };

function getKeyName(accountId: string): string {
  return `storage-key.${accountId}`;
}

/** One account's JSON entries on the device, encrypted with a key that only the secure storage holds. */
export class EncryptedStore {
  /** `writeError` is set from a failed write of unsent work until the next one succeeds. */
  readonly state = createStore<{ writeError: Error | undefined }>(() => ({ writeError: undefined }));

  private lastOperation: Promise<unknown> = Promise.resolve();
  private isErased = false;

  private constructor(
    private readonly services: StorageServices,
    private readonly accountId: string,
    readonly encryptionKey: string,
  ) {}

  static async open(services: StorageServices, accountId: string): Promise<EncryptedStore> {
    const storedKey = await services.secureStorage.getItem(getKeyName(accountId));
    const store = new EncryptedStore(services, accountId, storedKey ?? (await services.cipher.generateKey()));
    if (storedKey === null) {
      // Entries that outlived their key can never be decrypted.
      await store.removeByPrefix(`${accountId}/`);
      await services.secureStorage.setItem(getKeyName(accountId), store.encryptionKey);
    }
    return store;
  }

  readEntry<Value>(area: StoreArea, name: string): Promise<Value | undefined> {
    return this.runInOrder(async () => {
      const ciphertext = await readChunks(this.services.keyValueStorage, this.getStorageKey(area, name));
      if (ciphertext === null) {
        return undefined;
      }
      const envelope = JSON.parse(
        await this.services.cipher.decryptText(this.encryptionKey, ciphertext),
      ) as Envelope;
      if (envelope.version !== FORMAT_VERSION) {
        throw new Error(`Entry ${area}/${name} has version=${envelope.version}, expected ${FORMAT_VERSION}`);
      }
      return envelope.value as Value;
    });
  }

  /** A cache entry that cannot be stored is dropped. For any other area, a failure rejects. */
  writeEntry(area: StoreArea, name: string, value: unknown): Promise<void> {
    const key = this.getStorageKey(area, name);
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, value } satisfies Envelope);
    return this.runInOrder(async () => {
      // An editor that unmounts during sign-out must not leave a draft behind.
      if (this.isErased) {
        return;
      }
      if (area === 'cache') {
        await this.writeText(key, plaintext).catch(() => this.removeByPrefix(key));
      } else {
        await this.writeUnsentWork(area, key, plaintext);
      }
    });
  }

  removeEntry(area: StoreArea, name: string): Promise<void> {
    return this.runInOrder(() => removeChunks(this.services.keyValueStorage, this.getStorageKey(area, name)));
  }

  listNames(area: StoreArea): Promise<string[]> {
    const prefix = this.getStorageKey(area, '');
    return this.runInOrder(async () =>
      (await this.listKeys(prefix)).filter(isFirstChunkKey).map((key) => key.slice(prefix.length)),
    );
  }

  clearArea(area: StoreArea): Promise<void> {
    return this.runInOrder(() => this.removeByPrefix(this.getStorageKey(area, '')));
  }

  /** Deletes the key first, so an interrupted erasure leaves nothing readable. */
  eraseAll(): Promise<void> {
    this.isErased = true;
    return this.runInOrder(async () => {
      await this.services.secureStorage.removeItem(getKeyName(this.accountId));
      await this.removeByPrefix(`${this.accountId}/`);
    });
  }

  private async writeText(key: string, plaintext: string): Promise<void> {
    const ciphertext = await this.services.cipher.encryptText(this.encryptionKey, plaintext);
    await writeChunks(this.services.keyValueStorage, key, ciphertext);
  }

  /** The storage can be full, so a failed write is repeated after evicting the cache. */
  private async writeUnsentWork(area: StoreArea, key: string, plaintext: string): Promise<void> {
    try {
      await this.writeText(key, plaintext).catch(async () => {
        await this.removeByPrefix(this.getStorageKey('cache', ''));
        await this.writeText(key, plaintext);
      });
      this.state.setState({ writeError: undefined });
    } catch (cause) {
      const writeError = new Error(`An entry of area=${area} was not stored`, { cause });
      this.state.setState({ writeError });
      throw writeError;
    }
  }

  private getStorageKey(area: StoreArea, name: string): string {
    return `${this.accountId}/${area}/${name}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.services.keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async removeByPrefix(prefix: string): Promise<void> {
    await Promise.all(
      (await this.listKeys(prefix)).map((key) => this.services.keyValueStorage.removeItem(key)),
    );
  }

  /** Encryption is asynchronous, so without a queue an earlier write could finish after a later one. */
  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
