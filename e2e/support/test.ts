import { test as baseTest, expect } from '@playwright/test';

/** A Monday, inside the scenarios' gym hours. */
export const DEFAULT_NOW = '2027-01-11T17:42:00Z';

/** Fails the test on an uncaught exception in the page. */
export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with query `parameters`, such as `{ scenario: 'trained' }`. */
export async function openApp(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...parameters })}`);
  await page.getByRole('button').first().waitFor({ timeout: 30_000 });
}

/** Stops the page's timers until the test runs or resumes them. Requires `page.clock.install`. */
export async function pauseTimers(page) {
  const timestamp = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time in the past, so `Date.now` stays fixed until the clock has paused.
  await page.clock.setFixedTime(timestamp);
  await page.clock.pauseAt(timestamp);
  await page.clock.setSystemTime(timestamp);
}

export { expect };
