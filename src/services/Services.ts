import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

import type { AudioFiles } from './audioFiles';
import type { AudioRecorder } from './audioRecorder';
import type { AuthBrowser } from './authBrowser';
import type { Cipher } from './cipher';
import type { DateTimePickerService } from './dateTimePicker';
import type { DeviceLock } from './deviceLock';
import type { FilePicker } from './filePicker';
import type { Network } from './network';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemAppearance } from './systemAppearance';

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export type Services = {
  audioFiles: AudioFiles;
  audioRecorder: AudioRecorder;
  authBrowser: AuthBrowser;
  cipher: Cipher;
  dateTimePicker: DateTimePickerService;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  keyValueStorage: KeyValueStorage;
  network: Network;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemAppearance: SystemAppearance;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
