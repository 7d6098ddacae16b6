import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  // The simulator runs in real time, so a stalled machine can miss a dwell. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'walkthrough', testMatch: '*.spec.ts' },
    ...(['light', 'dark'] as const).flatMap((colorScheme) =>
      [
        { width: 390, height: 844 },
        { width: 320, height: 568 },
      ].map((viewport) => ({
        name: `screens-${colorScheme}-${viewport.width}`,
        testMatch: '*.screens.ts',
        use: { colorScheme, viewport, deviceScaleFactor: 1.5 },
      })),
    ),
    {
      name: 'screens-large-text',
      testMatch: '*.screens.ts',
      use: { baseURL: `http://localhost:${port}/?fontScale=2`, deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
