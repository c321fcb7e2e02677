import { Appearance } from 'react-native';

import type { Preferences } from '@/utils/preferences';

/** The theme of what the system draws for the app: keyboard, pickers and share sheet. */
export type SystemAppearance = { setColorScheme(appearance: Preferences['appearance']): void };

export const deviceSystemAppearance: SystemAppearance = {
  setColorScheme: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};
