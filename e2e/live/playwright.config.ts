import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

// Run through run.sh, which provides the network namespace.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 480_000,
  expect: { timeout: 45_000 },
  // MediaMTX listens on fixed ports.
  workers: 1,
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.bench.ts' },
  ],
  use: {
    ...baseConfig.use,
    actionTimeout: 60_000,
    launchOptions: {
      ...baseConfig.use.launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
