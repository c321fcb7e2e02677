import type { FilePicker } from '@/services/filePicker';
import type { SharedFile, Sharing } from '@/services/sharing';
import { getDocumentAsync } from 'expo-document-picker';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  return Promise.resolve();
}

/** Shares and prints by downloading. */
export const browserSharing: Sharing = {
  shareFile: downloadFile,
  printPdf: downloadFile,
  shareText: (text) =>
    downloadFile({
      name: 'message.txt',
      mimeType: 'text/plain',
      content: new TextEncoder().encode(text).buffer,
    }),
  deleteTemporaryFiles: () => undefined,
};

export const browserFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes })).assets?.[0]?.file;
    return file && { name: file.name, byteCount: file.size, readContent: () => file.arrayBuffer() };
  },
};
