import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { CIPHER_OVERHEAD_BYTE_COUNT } from '@/services/cipher';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import type { Services } from '@/services/Services';

import { FakeAudioFiles, FakeAudioRecorder } from './fakeAudio';
import { FakeServer } from './FakeServer';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Encodes instead of encrypting, and still rejects a wrong key. */
const fakeCipher: Services['cipher'] = {
  generateKey: async () => randomUUID(),
  encryptText: async (key, plaintext) => Buffer.from(key + plaintext).toString('base64'),
  async decryptText(key, ciphertext) {
    const text = Buffer.from(ciphertext, 'base64').toString();
    if (!text.startsWith(key)) {
      throw new Error(`ciphertext was not encrypted with key=${key}`);
    }
    return text.slice(key.length);
  },
  encryptBytes: async (_, plaintext) =>
    Buffer.concat([plaintext, Buffer.alloc(CIPHER_OVERHEAD_BYTE_COUNT)]).reverse(),
  decryptBytes: async (_, ciphertext) =>
    Buffer.from(ciphertext.subarray(CIPHER_OVERHEAD_BYTE_COUNT)).reverse(),
};

function FakePicker({ value, onChange }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onChange} />;
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const audioFiles = new FakeAudioFiles();
  return {
    audioFiles,
    audioRecorder: new FakeAudioRecorder(audioFiles),
    authBrowser: { createReturnUrl: (path) => `enquadre://${path}`, openAuthSession: jest.fn() },
    cipher: fakeCipher,
    dateTimePicker: { presentation: 'dialog', Picker: FakePicker },
    deviceLock: { isAvailable: async () => false, authenticate: jest.fn(async () => true) },
    filePicker: { pickFile: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    network: new FakeServer(),
    screenPrivacy: { hideFromAppSwitcher: jest.fn() },
    secureStorage: createMemoryStorage(),
    sharing: {
      shareFile: jest.fn(),
      printPdf: jest.fn(),
      shareText: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
    },
    systemAppearance: { setColorScheme: jest.fn() },
    ...overrides,
  };
}
