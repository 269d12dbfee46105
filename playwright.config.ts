import {defineConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/settings';

const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts', grepInvert: /@clock/},
    // These move the server's clock, so they need a run of their own.
    {name: 'clock', testMatch: '*.spec.ts', grep: /@clock/, workers: 1},
    {name: 'accessibility', testMatch: 'review/accessibility.ts'},
    {name: 'screenshots', testMatch: 'review/screenshots.ts'},
  ],
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev -reset',
      env: {PORT: String(API_PORT), DATABASE_URL},
      url: `${API_URL}/readyz`,
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      name: 'preview',
      command: `npx vite build --logLevel error && npx vite preview --port ${PREVIEW_PORT}`,
      env: {VITE_API_URL: API_URL},
      url: PREVIEW_URL,
      timeout: 300_000,
      reuseExistingServer,
    },
  ],
});
