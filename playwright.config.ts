import { mkdtempSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { QUIET_CHROMIUM } from './scripts/lib/chromium';

const port = process.env.E2E_PORT ?? '4380';
process.env.E2E_DATA_DIR ??= mkdtempSync(path.join(tmpdir(), 'royaume-e2e-'));

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: QUIET_CHROMIUM,
  },
  webServer: {
    command: 'npx tsx scripts/web/serve.ts',
    url: `http://127.0.0.1:${port}`,
    env: { PORT: port, DATA_DIR: process.env.E2E_DATA_DIR },
    timeout: 120_000,
  },
});
