import { defineConfig, type Project } from '@playwright/test';
import which from 'which';
import { DEMO_REDMINE_URL } from './dev/redmine/demoAddress';

const PREVIEW_PORT = 8083;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const SCREENSHOT_VARIANTS: Project[] = [
  { name: 'screens-en', use: { locale: 'en-GB' } },
  { name: 'screens-ru-dark', use: { locale: 'ru-RU', colorScheme: 'dark' } },
  { name: 'screens-kk-320', use: { locale: 'kk-KZ', viewport: { width: 320, height: 640 } } },
  { name: 'screens-zh', use: { locale: 'zh-CN' } },
];

export default defineConfig({
  // The first page load waits for Metro to build the preview.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    navigationTimeout: 180_000,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    ...SCREENSHOT_VARIANTS.map((variant) => ({ ...variant, testDir: 'tests/screenshots' })),
  ],
  webServer: [
    { command: 'tsx dev/redmine/main.ts', url: DEMO_REDMINE_URL, reuseExistingServer: true },
    {
      command: `expo start dev/preview --no-dev --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
      reuseExistingServer: true,
      timeout: 120_000,
    },
  ],
});
