// For tests that need the real server. Guest tests import ./fixtures, which starts none.
import { randomUUID } from 'node:crypto';

import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { startTestServer, type TestServer } from '../../dev/serverProcess';
import { API_URL_KEY } from '../../dev/storageKeys';
import { collectErrors } from './fixtures';

/** Returns a function that fails on any console error but Chromium's own for a failed request. */
async function connectToServer(context: BrowserContext, server: TestServer) {
  const errors = collectErrors(context);
  await context.addInitScript(
    ([key, apiUrl]) => location.protocol === 'http:' && localStorage.setItem(key, apiUrl),
    [API_URL_KEY, server.apiUrl],
  );
  return () =>
    expect(errors.filter((error) => !error.startsWith('Failed to load resource'))).toEqual([]);
}

export const test = baseTest.extend<{ secondPage: Page }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, runTests) => {
      const server = await startTestServer();
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  context: async ({ context, server }, runTest) => {
    const expectNoErrors = await connectToServer(context, server);
    await runTest(context);
    expectNoErrors();
  },
  /** Another device: it shares no storage with `page`. */
  secondPage: async ({ browser, server }, runTest) => {
    const context = await browser.newContext();
    const expectNoErrors = await connectToServer(context, server);
    await runTest(await context.newPage());
    await context.close();
    expectNoErrors();
  },
});

/** A worker's tests share one server, so each account needs its own address. */
export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Signs in through the screens, after `launchApp`, and ends on Sites. Give `name` exactly when
 * the account is new.
 */
export async function signIn(
  page: Page,
  server: TestServer,
  { email, name }: { email: string; name?: string },
) {
  // The seed of `launchApp` must have been stored before the page is left.
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.goto('/sign-in');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.readSignInCode(email));
  if (name) {
    await page.getByLabel('Your name').fill(name);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await expect(page.getByRole('heading', { name: 'Sites', exact: true })).toBeVisible();
}
