import type { KeyValueStorage } from '@/services/storage';

/** Android's AsyncStorage accepts a value above 2 MB, but cannot read it back. */
export const MAX_CHUNK_LENGTH = 500_000;

const INDEX_SEPARATOR = '#chunk-';

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${INDEX_SEPARATOR}${index}`;
}

export function isFirstChunkKey(key: string): boolean {
  return !key.includes(INDEX_SEPARATOR);
}

export async function readChunks(
  storage: KeyValueStorage,
  key: string,
  firstIndex = 0,
): Promise<string | null> {
  const chunk = await storage.getItem(getChunkKey(key, firstIndex));
  return chunk?.length === MAX_CHUNK_LENGTH
    ? chunk + ((await readChunks(storage, key, firstIndex + 1)) ?? '')
    : chunk;
}

/** Writes the first chunk last, so a failure leaves a previous value of one chunk intact. */
export async function writeChunks(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
  for (let index = chunkCount - 1; index >= 0; index -= 1) {
    const offset = index * MAX_CHUNK_LENGTH;
    await storage.setItem(getChunkKey(key, index), text.slice(offset, offset + MAX_CHUNK_LENGTH));
  }
  await removeChunks(storage, key, chunkCount);
}

export async function removeChunks(storage: KeyValueStorage, key: string, firstIndex = 0): Promise<void> {
  for (let index = firstIndex; (await storage.getItem(getChunkKey(key, index))) !== null; index += 1) {
    await storage.removeItem(getChunkKey(key, index));
  }
}
