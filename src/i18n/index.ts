// Hermes has no Intl.PluralRules, without which i18next selects the wrong plural form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import 'dayjs/locale/pt-br';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import * as en from './locales/en';
import * as ptBR from './locales/pt-BR';

export const TRANSLATIONS = { 'pt-BR': ptBR, en };

export type Language = keyof typeof TRANSLATIONS;

export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'pt-BR', label: 'Português' },
  { value: 'en', label: 'English' },
];

export function detectDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en';
}

export function useCurrentLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

void i18next.use(initReactI18next).init({
  resources: { 'pt-BR': { ...ptBR }, en: { ...en } },
  lng: detectDeviceLanguage(),
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export { i18next };
