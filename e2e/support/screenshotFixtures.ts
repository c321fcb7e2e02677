import { createInstance } from 'i18next';

import * as en from '@/i18n/locales/en';
import * as ptBR from '@/i18n/locales/pt-BR';

import { createAccount, createApiCaller, expect, openApp, test as e2eTest } from './fixtures';

export const LONG_NAME = 'Maria Aparecida dos Santos Albuquerque de Vasconcelos Pereira';

type ScreenshotFixtures = {
  /** The variant's language, as an account stores it. */
  language: 'pt-BR' | 'en';
  /** Translates `namespace:key` into the variant's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Writes screenshots/<variant>/<name>.png once a skeleton is in view or, by default, none is. */
  captureScreen: (name: string, options?: { isLoading?: boolean }) => Promise<void>;
  /** Opens the app as a seeded account, which all variants share: leave its data as it is. */
  openSeededApp: (email?: string) => Promise<ReturnType<typeof createApiCaller>>;
};

const LAYOUT_DELAY_MS = 500;

export const test = e2eTest.extend<ScreenshotFixtures>({
  language: ({ locale }, provide) => provide(locale === 'pt-BR' ? locale : 'en'),
  account: async ({ request, language }, provide) => provide(await createAccount(request, { language })),
  t: async ({ locale }, provide) => {
    const resources = { 'pt-BR': { ...ptBR }, en: { ...en } };
    await provide(
      await createInstance().init({
        resources,
        lng: locale,
        defaultNS: 'common',
        interpolation: { escapeValue: false },
      }),
    );
  },
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name, { isLoading } = {}) => {
      const skeleton = page.getByRole('progressbar', { name: /^(Loading|Carregando)$/ }).first();
      await (isLoading ? expect(skeleton) : expect(skeleton).not).toBeInViewport();
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
        fullPage: true,
      });
    });
  },
  openSeededApp: async ({ page, request }, provide) => {
    await provide(async (email = 'helena@example.com') => {
      const response = await request.post('/auth/sign-in', { data: { email, password: 'enquadre-dev' } });
      const { token, account } = await response.json();
      await openApp(page, { id: account.id, token });
      return createApiCaller(request, token);
    });
  },
});
