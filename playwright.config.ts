import { defineConfig } from '@playwright/test';
import which from 'which';

import { PORTS, PREVIEW_URL } from './dev/addresses';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  // Each emulated function starts its own process on first use.
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // The browser reaches loopback addresses only.
      args: [
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 900_000 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --port ${PORTS.preview}`,
    url: PREVIEW_URL,
  },
});
