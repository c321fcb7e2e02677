import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = { name: string; byteCount: number; readContent(): Promise<ArrayBuffer> };

export type FilePicker = {
  /** Resolves to undefined if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
};

export const deviceFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false })).assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readContent: () => file.arrayBuffer() };
  },
};
