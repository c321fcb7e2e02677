import type { Services } from '@/services/Services';

export const FORMAT_VERSION = 1;

/** Only `cache` can be fetched again. The other areas hold unsent work. */
export type StoreArea = 'cache' | 'outbox' | 'drafts' | 'recordings';

type StorageServices = Pick<Services, 'cipher' | 'keyValueStorage' | 'secureStorage'>;
type Envelope = { version: number; value: unknown };

function getKeyName(accountId: string): string {
  return `storage-key.${accountId}`;
}

/** One account's JSON entries on the device, encrypted with a key that only the secure storage holds. */
export class EncryptedStore {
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
      const ciphertext = await this.services.keyValueStorage.getItem(this.getStorageKey(area, name));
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

  writeEntry(area: StoreArea, name: string, value: unknown): Promise<void> {
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, value } satisfies Envelope);
    return this.runInOrder(async () => {
      // An editor that unmounts during sign-out must not leave a draft behind.
      if (!this.isErased) {
        const ciphertext = await this.services.cipher.encryptText(this.encryptionKey, plaintext);
        await this.services.keyValueStorage.setItem(this.getStorageKey(area, name), ciphertext);
      }
    });
  }

  removeEntry(area: StoreArea, name: string): Promise<void> {
    return this.runInOrder(() => this.services.keyValueStorage.removeItem(this.getStorageKey(area, name)));
  }

  listNames(area: StoreArea): Promise<string[]> {
    const prefix = this.getStorageKey(area, '');
    return this.runInOrder(async () => (await this.listKeys(prefix)).map((key) => key.slice(prefix.length)));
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
