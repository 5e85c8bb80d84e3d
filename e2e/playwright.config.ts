import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from '../scripts/setup/chromium.ts';
import { DESKTOP, LAN_HOST, PHONE } from './kit/devices.ts';

const launching = (executablePath) => ({
  ...(executablePath && { executablePath }),
  args: [
    '--disable-quic',
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
  ],
});

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test keeps a browser and a server busy, but also waits, so two cores still take two.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  // Generous, because a slow machine must not fail a test: speed is for the benchmarks.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    // Far from the co-op's, so that a screen which leans on the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: launching(findHeadlessShell()),
  },
  // Node runs the source as it does in production.
  build: { external: ['**/apps/server/**', '**/packages/**'] },
  projects: [
    { name: 'desktop', testDir: 'dashboard', use: DESKTOP },
    { name: 'phone', testDir: 'app', grepInvert: /@notifications/, use: PHONE },
    {
      name: 'notifications',
      testDir: 'app',
      grep: /@notifications/,
      use: { ...PHONE, channel: 'chromium', launchOptions: launching(findChromium()) },
    },
  ],
});
