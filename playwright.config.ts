import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/preview/chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const VITE_CONFIG = '--config dev/preview/vite.config.mts';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 640 },
  PHONE_VIEWPORT,
  { width: 1180, height: 820 },
];

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_VIEWPORTS.map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { viewport, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: {
    command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
