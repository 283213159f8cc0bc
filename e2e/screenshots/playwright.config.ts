import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { API_PORT, API_URL } from './apiUrl';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VITE_OPTIONS =
  '--config dev/vite.config.mts --mode development --outDir ../build/screenshots --logLevel error';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: '100%',
  projects: VIEWPORTS.map(viewport => ({
    name: String(viewport.width),
    use: { viewport },
  })),
  webServer: [
    {
      ...baseConfig.webServer,
      // Only a development build logs React's warnings.
      command: `NODE_ENV=development vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      cwd: '../..',
      reuseExistingServer: true,
    },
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
