import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

// Not the port of `npm run dev`, so that both can run at once.
const previewPort = process.env.E2E_PREVIEW_PORT ?? '5183';
const viteOptions = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['**/e2e/live/**', '**/e2e/screenshots/**'],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
    env: { HOST: '127.0.0.1', PREVIEW_PORT: previewPort },
    url: `http://127.0.0.1:${previewPort}`,
    timeout: 180_000,
  },
});
