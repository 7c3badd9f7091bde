import type { LaunchOptions } from '@playwright/test';

/** A browser that talks to nothing but the page under test. */
export const QUIET_CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
