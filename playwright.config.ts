import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '8100';
const baseURL = `http://127.0.0.1:${port}`;
const poetry = 'poetry -C server run';

const SCREENSHOT_VARIANTS = {
  light: { locale: 'pt-BR', colorScheme: 'light' },
  dark: { locale: 'en-US', colorScheme: 'dark' },
  narrow: { locale: 'pt-BR', colorScheme: 'light', viewport: { width: 320, height: 640 } },
} as const;

export default defineConfig({
  testDir: 'e2e',
  // A test that advances the server's clock affects every account.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name: `screenshots-${name}`,
      testMatch: 'screenshots/*.ts',
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: [
      `${poetry} python manage.py prepare_database --reset &&`,
      'concurrently --kill-others --raw',
      `"${poetry} python manage.py runserver --noreload 127.0.0.1:${port}"`,
      `"${poetry} celery --quiet --app config worker --queues short,integrations,long --concurrency 2"`,
    ].join(' '),
    env: { DJANGO_SETTINGS_MODULE: 'dev.e2e.settings', PUBLIC_URL: baseURL },
    url: `${baseURL}/dev`,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
  },
});
