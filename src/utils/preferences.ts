import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n';

export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
};

/** Device-wide display choices. They hold no account data, so they are stored unencrypted. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
