import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import { TODAY } from '@test/records';
import type { Change } from '@Types/changes';

import { SEED_CHANGES_KEY } from '../../dev/storageKeys';

export { expect };

/** Chromium logs this when Playwright injects its init scripts into a sandboxed frame. */
const BLOCKED_INIT_SCRIPT = "Blocked script execution in 'about:srcdoc'";

/** Returns a list that receives every console error and uncaught exception of `context`. */
export function collectErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? ''));
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !text.startsWith(BLOCKED_INIT_SCRIPT)) errors.push(text);
  });
  return errors;
}

/** Fails on any console error. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const errors = collectErrors(context);
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

/** Starts the app as a guest on `TODAY`, with `records` already on the device. */
export async function launchApp(page: Page, { records = [] as Change[], path = '/' } = {}) {
  await page.clock.setSystemTime(new Date(`${TODAY}T10:00:00`));
  await page.addInitScript(
    ([key, json]) => {
      if (localStorage.getItem('e2e.isSeeded')) return;
      localStorage.setItem('e2e.isSeeded', 'true');
      localStorage.setItem(key, json);
    },
    [SEED_CHANGES_KEY, JSON.stringify(records)],
  );
  await page.goto(path);
}

/** Turns the phone, as the orientation lock does on a device. */
export async function rotatePhone(page: Page, orientation: 'portrait' | 'landscape') {
  await page.setViewportSize(
    orientation === 'portrait' ? { width: 390, height: 844 } : { width: 844, height: 390 },
  );
}
