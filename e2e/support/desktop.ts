// For tests of the PC client. `page` is a 1440×900 window with a mouse, on the production export
// (`npm run build:e2e:desktop`) and the real server. `phonePage` is the phone-size dev client.
import { type BrowserContext, expect, type Page } from '@playwright/test';
import { TODAY } from '@test/records';
import type { Change } from '@Types/changes';

import type { TestServer } from '../../dev/serverProcess';
import { type DesktopHost, startDesktopHost } from './desktopHost';
import { collectErrors, launchApp } from './fixtures';
import { createEmail, signIn, test as serverTest } from './serverFixtures';

interface DesktopFixtures {
  host: DesktopHost;
  /** Starts Chromium on this test's profile directory. Close the previous context first. */
  launchBrowser: () => Promise<BrowserContext>;
  phonePage: Page;
}

const DESKTOP_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  isMobile: false,
};

/** Fails on any console error, which includes every violation of the content security policy. */
export const test = serverTest.extend<DesktopFixtures>({
  host: async ({ server }, runTest) => {
    const host = await startDesktopHost(server.apiUrl);
    await runTest(host);
    host.stop();
  },
  launchBrowser: async ({ playwright, host }, runTest, testInfo) => {
    const launches: { context: BrowserContext; errors: string[] }[] = [];
    await runTest(async () => {
      const context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        { ...DESKTOP_OPTIONS, baseURL: host.url },
      );
      launches.push({ context, errors: collectErrors(context) });
      return context;
    });
    for (const { context } of launches) await context.close();
    const errors = launches.flatMap((launch) => launch.errors);
    expect(errors.filter((error) => !error.startsWith('Failed to load resource'))).toEqual([]);
  },
  context: async ({ launchBrowser }, runTest) => runTest(await launchBrowser()),
  page: ({ context }, runTest) => runTest(context.pages()[0]),
  phonePage: ({ secondPage }, runTest) => runTest(secondPage),
});

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens the PC client on `TODAY`. */
export async function launchDesktop(page: Page, path = '/') {
  await page.clock.setSystemTime(new Date(`${TODAY}T10:00:00`));
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Gives a new account `records` through the phone, and leaves both clients signed in on Sites. */
export async function signInOnBothClients(
  { page, phonePage, server }: { page: Page; phonePage: Page; server: TestServer },
  records: Change[] = [],
) {
  const email = createEmail();
  await launchApp(phonePage, { records });
  await signIn(phonePage, server, { email, name: 'Sato' });
  await launchDesktop(page);
  await signIn(page, server, { email });
}

export async function waitForPrecache(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
