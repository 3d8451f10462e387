import { expect, type Page } from '@playwright/test';
import { buildProject } from '@test/records';

import {
  getButton,
  launchDesktop,
  signInOnBothClients,
  test,
  waitForPrecache,
} from './support/desktop';
import { buyPlan } from './support/plan';
import { createSite, getSiteCard } from './support/sites';

const TAG = { tag: '@desktop' };
const OTHER_WINDOW_TITLE = 'Mizuito is open in another window';

async function startSiteForm(page: Page) {
  await getButton(page, 'Add').click();
  const nameField = page.getByLabel('Site name', { exact: true });
  await nameField.fill('Oak Street House');
  return nameField;
}

async function takeOverInNewWindow(page: Page) {
  const newPage = await page.context().newPage();
  await newPage.goto(page.url());
  await getButton(newPage, 'Use this window').click();
  return newPage;
}

test('Chromium reports the app installable', TAG, async ({ page, context }) => {
  await launchDesktop(page);
  const session = await context.newCDPSession(page);

  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test(
  'a force-reloaded page still gets its files without a network',
  TAG,
  async ({ page, context, host }) => {
    await launchDesktop(page);
    await waitForPrecache(page);
    const session = await context.newCDPSession(page);

    await Promise.all([
      page.waitForEvent('load'),
      session.send('Page.reload', { ignoreCache: true }),
    ]);
    await expect(getButton(page, 'Add')).toBeVisible();
    await waitForPrecache(page);
    host.setIsReachable(false);

    expect(await page.evaluate(async () => (await fetch('/index.html')).ok)).toBe(true);
  },
);

test(
  'a relaunch without a network opens a deep URL, and its edit syncs later',
  TAG,
  async ({ page, phonePage, server, context, host, launchBrowser }) => {
    await signInOnBothClients({ page, phonePage, server });
    const path = `/sites/${await createSite(page, 'Oak Street House')}/daily-reports`;
    await waitForPrecache(page);
    host.setIsReachable(false);
    await context.close();

    const offlineContext = await launchBrowser();
    await offlineContext.setOffline(true);
    const [offlinePage] = offlineContext.pages();
    await launchDesktop(offlinePage, path);
    await offlinePage.getByRole('radio', { name: 'Rain' }).click();
    await offlinePage.getByRole('textbox', { name: /Notes/ }).fill('Pour postponed');
    await getButton(offlinePage, 'Save report').click();
    await expect(offlinePage.getByRole('button', { name: /Pour postponed/ })).toBeVisible();
    host.setIsReachable(true);
    await offlineContext.setOffline(false);

    await phonePage.goto(path);
    await expect(phonePage.getByText('Pour postponed')).toBeVisible();
  },
);

test(
  'Ctrl+V imports cells without a network, through the lazy parser',
  TAG,
  async ({ page, context, host }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await launchDesktop(page);
    await waitForPrecache(page);
    host.setIsReachable(false);
    await launchDesktop(page, '/import');

    await page.evaluate(() =>
      navigator.clipboard.writeText(
        'Task\tStart\tEnd\nRebar\t2027-02-01\t2027-02-03\nPour\t2027-02-04\t2027-02-05',
      ),
    );
    await page.keyboard.press('Control+V');

    await expect(page.getByText(/2 tasks/).first()).toBeVisible();
  },
);

test('a second window takes over with the last keystroke of the first', TAG, async ({ page }) => {
  await launchDesktop(page);
  await page.goto(`/sites/${await createSite(page, 'Oak Street House')}/daily-reports`);
  await page.getByRole('textbox', { name: /Notes/ }).waitFor();
  const newPage = await page.context().newPage();
  await newPage.goto(page.url());
  await expect(newPage.getByText(OTHER_WINDOW_TITLE)).toBeVisible();

  await page.getByRole('textbox', { name: /Notes/ }).pressSequentially('Crane at 9');
  await getButton(newPage, 'Use this window').click();

  await expect(newPage.getByRole('textbox', { name: /Notes/ })).toHaveValue('Crane at 9');
  await expect(page.getByText(OTHER_WINDOW_TITLE)).toBeVisible();
});

test('a window with a changed form is taken over only after it is saved', TAG, async ({ page }) => {
  await launchDesktop(page);
  await startSiteForm(page);

  const newPage = await takeOverInNewWindow(page);
  await expect(newPage.getByText(/has unsaved changes/)).toBeVisible();
  await getButton(page, 'Create site').click();
  await expect(page).toHaveURL(/sites/);
  await getButton(newPage, 'Use this window').click();
  await newPage.getByRole('tab', { name: 'Sites' }).click();

  await expect(getSiteCard(newPage, 'Oak Street House')).toBeVisible();
});

test("a second window can discard the first window's form", TAG, async ({ page }) => {
  await launchDesktop(page);
  await startSiteForm(page);

  const newPage = await takeOverInNewWindow(page);
  await getButton(newPage, 'Discard them and continue here').click();

  await expect(newPage.getByLabel('Site name', { exact: true })).toHaveValue('');
  await expect(page.getByText(OTHER_WINDOW_TITLE)).toBeVisible();
});

test('an update restarts the app only after the form is saved', TAG, async ({ page, host }) => {
  await launchDesktop(page);
  await waitForPrecache(page);
  await startSiteForm(page);

  host.publishRelease();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(getButton(page, 'Restart now')).toBeDisabled();
  await getButton(page, 'Create site').click();
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Restart now').click()]);

  await expect(page).toHaveTitle('Oak Street House · Mizuito');
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});

test('closing the window with a changed form asks first', TAG, async ({ page }) => {
  await launchDesktop(page);
  const nameField = await startSiteForm(page);

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
  await expect(nameField).toHaveValue('Oak Street House');
});

test('a plan bought on the phone applies on the PC', TAG, async ({ page, phonePage, server }) => {
  await signInOnBothClients(
    { page, phonePage, server },
    ['A', 'B', 'C'].map((name) => buildProject({ name })),
  );
  await expect(page.getByTestId('site-card')).toHaveCount(3);
  await getButton(page, 'Add').click();
  await expect(page).toHaveURL(/plan/);

  await buyPlan(phonePage);
  await getButton(page, 'Done').click();
  await createSite(page, 'Fourth site');

  await expect(page).toHaveTitle('Fourth site · Mizuito');
});
