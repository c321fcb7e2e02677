import type { Services } from '@/services/Services';

import { browserDateTimePicker } from './dateTimePicker';
import { browserFilePicker, browserSharing } from './files';

/** Replaces the device services that have no browser implementation. */
export const browserStandIns: Partial<Services> = {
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
    getItem: (key) => Promise.resolve(localStorage.getItem(`secure.${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure.${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure.${key}`)),
  },
};
