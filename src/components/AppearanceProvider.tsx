import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { detectDeviceLanguage, i18next } from '@/i18n';
import { useServices } from '@/services/Services';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from '@/theme';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { usePreferences } from '@/utils/preferences';

/** Loads the fonts, and applies the stored theme and language. It renders nothing until they are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemAppearance } = useServices();
  const { appearance, language } = usePreferences();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).then(() => setArePreferencesLoaded(true));
  }, []);

  useEffect(() => {
    systemAppearance.setColorScheme(appearance);
  }, [appearance, systemAppearance]);

  useEffect(() => {
    void i18next.changeLanguage(language === 'system' ? detectDeviceLanguage() : language);
  }, [language]);

  if (!arePreferencesLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
