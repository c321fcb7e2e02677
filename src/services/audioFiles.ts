import { File, FileMode, Paths } from 'expo-file-system';

/** Relative, because iOS moves the app's directories on each update. */
export type FileLocation = { directory: 'cache' | 'document'; path: string };

export type AudioFiles = {
  /** Returns epoch milliseconds, or undefined if the file does not exist. */
  getModificationTime(location: FileLocation): Promise<number | undefined>;
  /** Returns fewer than `byteCount` bytes at the end of the file. Rejects if the file does not exist. */
  readBytes(location: FileLocation, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file if it does not exist. */
  appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
};

function getFile({ directory, path }: FileLocation): File {
  return new File(Paths[directory], path);
}

export const deviceAudioFiles: AudioFiles = {
  getModificationTime(location) {
    const file = getFile(location);
    return Promise.resolve(file.exists ? (file.lastModified ?? undefined) : undefined);
  },
  async readBytes(location, offset, byteCount) {
    const handle = getFile(location).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  appendBytes: (location, bytes) => getFile(location).write(bytes, { append: true }),
  deleteFile(location) {
    const file = getFile(location);
    if (file.exists) {
      file.delete();
    }
    return Promise.resolve();
  },
};
