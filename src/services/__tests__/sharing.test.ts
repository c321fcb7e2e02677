import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '../sharing';

const mockFileUris = new Set<string>();

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write() {
      mockFileUris.add(this.uri);
    }
    delete() {
      [...mockFileUris].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockFileUris.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const file = { name: 'Prontuário.pdf', mimeType: 'application/pdf', content: new ArrayBuffer(4) };

beforeEach(() => {
  jest.useFakeTimers();
  mockFileUris.clear();
});

it('shares a file under its name', async () => {
  await deviceSharing.shareFile(file);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Prontuário\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

it('keeps a name with path separators inside its directory', async () => {
  await deviceSharing.printPdf({ ...file, name: '../Ana/Lopes.pdf' });

  expect(printAsync).toHaveBeenLastCalledWith({ uri: expect.stringMatching(/\/\.\.-Ana-Lopes\.pdf$/) });
});

it('replaces the characters that Android refuses in a file URI', async () => {
  await deviceSharing.printPdf({ ...file, name: 'Ana[2]^.pdf' });

  expect(printAsync).toHaveBeenLastCalledWith({ uri: expect.stringMatching(/\/Ana-2--\.pdf$/) });
});

it('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(deviceSharing.printPdf(file)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(deviceSharing.printPdf(file)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

it('deletes the temporary file when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Share failed'));

  await expect(deviceSharing.shareFile(file)).rejects.toThrow('Share failed');
  jest.runAllTimers();

  expect(mockFileUris.size).toBe(0);
});

it('deletes the files that a stopped app left', async () => {
  await deviceSharing.shareFile(file);

  deviceSharing.deleteTemporaryFiles();

  expect(mockFileUris.size).toBe(0);
});
