import { File } from 'expo-file-system';

import { deviceAudioFiles } from '../audioFiles';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
}));

const LOCATION = { directory: 'cache', path: 'ExpoAudio/recording-1.aac' } as const;
const CONTENT = Uint8Array.of(10, 11, 12, 13, 14);

const handle = {
  offset: 0,
  readBytes: jest.fn(async (length: number) => CONTENT.slice(handle.offset, handle.offset + length)),
  close: jest.fn(),
};
const file = { exists: true, lastModified: 1234, open: () => handle, write: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  File.mockImplementation(() => file);
});

it('resolves a location against the current directory', async () => {
  await deviceAudioFiles.readBytes(LOCATION, 0, 1);

  expect(File).toHaveBeenCalledWith('file:///cache', 'ExpoAudio/recording-1.aac');
});

it('reads only the requested range', async () => {
  expect(await deviceAudioFiles.readBytes(LOCATION, 1, 2)).toEqual(Uint8Array.of(11, 12));
});

it('closes the handle after a failed read', async () => {
  handle.readBytes.mockRejectedValueOnce(new Error('I/O error'));

  await deviceAudioFiles.readBytes(LOCATION, 0, 1).catch(() => undefined);

  expect(handle.close).toHaveBeenCalled();
});

it('appends instead of overwriting', async () => {
  await deviceAudioFiles.appendBytes(LOCATION, CONTENT);

  expect(file.write).toHaveBeenCalledWith(CONTENT, { append: true });
});

it.each([
  [true, 1234],
  [false, undefined],
])('with exists=%s, returns the modification time %s', async (exists, expectedTime) => {
  file.exists = exists;

  expect(await deviceAudioFiles.getModificationTime(LOCATION)).toBe(expectedTime);
});

it.each([
  [true, 1],
  [false, 0],
])('with exists=%s, deletes %i files', async (exists, expectedCount) => {
  file.exists = exists;

  await deviceAudioFiles.deleteFile(LOCATION);

  expect(file.delete).toHaveBeenCalledTimes(expectedCount);
});
