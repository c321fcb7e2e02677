import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export type SharedFile = { name: string; mimeType: string; content: ArrayBuffer };

export type Sharing = {
  shareFile(file: SharedFile): Promise<void>;
  printPdf(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the files that were being shared when the app was last stopped. */
  deleteTemporaryFiles(): void;
};

// Android resolves before the receiving app has read the file.
const DELETION_DELAY_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

// File systems reserve most of these. On Android, expo-file-system cannot parse a URI with [, ] or ^.
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#[\]^]/g;

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'sharing');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

async function runWithTemporaryFile(
  file: SharedFile,
  consumeFile: (uri: string) => Promise<void>,
): Promise<void> {
  const directory = new Directory(getSharingDirectory(), randomUUID());
  directory.create({ intermediates: true });
  try {
    const temporaryFile = new File(directory, file.name.replace(RESERVED_CHARACTERS, '-'));
    await temporaryFile.write(file.content);
    await consumeFile(temporaryFile.uri);
  } finally {
    setTimeout(() => deleteDirectory(directory), DELETION_DELAY_MS);
  }
}

async function printFile(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') {
      throw error;
    }
  }
}

export const deviceSharing: Sharing = {
  shareFile: (file) => runWithTemporaryFile(file, (uri) => shareAsync(uri, { mimeType: file.mimeType })),
  printPdf: (file) => runWithTemporaryFile(file, printFile),
  async shareText(text) {
    await Share.share({ message: text });
  },
  deleteTemporaryFiles: () => deleteDirectory(getSharingDirectory()),
};
