import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export type PickedFile = {
  name: string;
  byteCount: number;
  /** Call it at most once. */
  readContent(): Promise<ArrayBuffer>;
};

export type FilePicker = {
  /** Resolves to undefined if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
};

async function consumeFile(file: File): Promise<ArrayBuffer> {
  try {
    return await file.arrayBuffer();
  } finally {
    // iOS hands over an unencrypted copy in the app's temporary directory. Android's URI is the original.
    if (Platform.OS === 'ios' && file.exists) {
      file.delete();
    }
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false })).assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readContent: () => consumeFile(file) };
  },
};
