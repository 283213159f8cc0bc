import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { API_PORT, API_URL } from './apiUrl';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

// Select themes and sizes with `--project 'dark-*'`, and screens and states with `--grep 'wallet.*@empty'`.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  workers: 1,
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
  webServer: [
    { ...baseConfig.webServer, cwd: '../..', reuseExistingServer: true },
    {
      command: 'node --import tsx dev/screenshotServer.ts',
      cwd: '../../server',
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      reuseExistingServer: true,
      timeout: 600_000,
    },
  ],
});
