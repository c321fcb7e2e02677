import './preview.css';

import type { Services } from '@/services/Services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserAudioFiles, browserAudioRecorder } from './audio';
import { popupAuthBrowser } from './authBrowser';
import { browserDateTimePicker } from './dateTimePicker';
import { browserFilePicker, browserSharing } from './files';

/** Replaces the device services that have no browser implementation. */
export const browserStandIns: Partial<Services> = {
  audioFiles: browserAudioFiles,
  audioRecorder: browserAudioRecorder,
  authBrowser: popupAuthBrowser,
  dateTimePicker: browserDateTimePicker,
  filePicker: browserFilePicker,
  sharing: browserSharing,
  deviceLock: {
    isAvailable: () => Promise.resolve(true),
    authenticate: (prompt) => Promise.resolve(window.confirm(prompt)),
  },
  screenPrivacy: { hideFromAppSwitcher: () => Promise.resolve() },
  systemAppearance: {
    setColorScheme: (appearance) =>
      document.documentElement.style.setProperty(
        'color-scheme',
        appearance === 'system' ? 'light dark' : appearance,
      ),
  },
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
  },
};
