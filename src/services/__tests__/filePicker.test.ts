import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { deviceFilePicker } from '../filePicker';

const mockFile = { exists: true, size: 7, arrayBuffer: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File() {
    return mockFile;
  },
}));

function pickFile(size?: number) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'patients.csv', uri: 'file:///patients.csv', lastModified: 0, size }],
  });
  return deviceFilePicker.pickFile(['text/csv']);
}

afterEach(() => {
  jest.restoreAllMocks();
  mockFile.delete.mockClear();
});

it('asks for the given types without a copy in the cache', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['text/csv'], copyToCacheDirectory: false });
});

it('resolves to undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile(['text/csv'])).toBeUndefined();
});

it.each([
  [3, 3],
  [undefined, 7],
])('turns a reported size of %s into %s bytes', async (size, expectedByteCount) => {
  expect(await pickFile(size)).toMatchObject({ name: 'patients.csv', byteCount: expectedByteCount });
});

it("reads the file's bytes", async () => {
  const content = new ArrayBuffer(3);
  mockFile.arrayBuffer.mockResolvedValue(content);

  expect(await (await pickFile())?.readContent()).toBe(content);
});

it('deletes the temporary copy on iOS after reading it', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await (await pickFile())?.readContent();

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});

it("never deletes the user's original on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await (await pickFile())?.readContent();

  expect(mockFile.delete).not.toHaveBeenCalled();
});
