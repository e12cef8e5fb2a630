import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Selects the installed Chromium, so that Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(path => path !== null);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
