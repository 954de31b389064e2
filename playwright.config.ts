import { defineConfig } from '@playwright/test';
import { tourOn } from './test/e2e/tour/devices';
import { chromiumOptions } from './test/support/chromium';

const port = Number(process.env.MIMETRY_TEST_PORT ?? 4179);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // More than the cores, as many tests wait out a countdown.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
  },
  projects: [{ name: 'app', testIgnore: 'tour/*' }, tourOn('small', 2)],
  webServer: {
    command: `npm run -s build:web && vite preview --config dev/vite.config.mts --strictPort --port ${port}`,
    port,
    timeout: 300_000,
  },
});
