import { expect } from '@playwright/test';
import { buildProject, buildTask } from '@test/records';

import { getButton, launchDesktop, signInOnBothClients, test } from './support/desktop';
import { createSite } from './support/sites';

const TAG = { tag: '@desktop' };

test('Back, Forward and reload follow the screens', TAG, async ({ page }) => {
  await launchDesktop(page);
  await createSite(page, 'Oak Street House');
  await page.goBack();
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Oak Street House').click();
  await expect(page).toHaveURL(/sites\/.+\/settings$/);

  await page.goBack();
  await expect(page).toHaveTitle('Settings · Mizuito');
  await page.goBack();
  await expect(page).toHaveTitle('Today · Mizuito');
  await page.goForward();
  await expect(page).toHaveTitle('Settings · Mizuito');
  await page.goForward();
  await page.reload();
  await expect(page).toHaveTitle('Site settings · Oak Street House · Mizuito');
  await page.goBack();
  await expect(page).toHaveTitle('Settings · Mizuito');
});

test('Back from a changed form asks first, and keeps the URL', TAG, async ({ page }) => {
  await launchDesktop(page);
  await getButton(page, 'Add').click();
  await page.getByLabel('Site name', { exact: true }).fill('Oak Street House');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page).toHaveURL(/new-site$/);
  await expect(page.getByLabel('Site name', { exact: true })).toHaveValue('Oak Street House');
});

test('a malformed URL opens a sensible screen', TAG, async ({ page }) => {
  await launchDesktop(page);
  const sitePath = `/sites/${await createSite(page, 'Oak Street House')}`;
  const expectedHeadings = {
    '/no/such/page': 'Page not found',
    '/sites/%E0%A4%A': 'Page not found',
    '/sites/unknown': 'Site not available',
    [`${sitePath}/daily-reports/2027-02-30`]: 'Page not found',
    [`${sitePath}/categories/task`]: 'Page not found',
    [`${sitePath}/instructions?filter=mine&projectId=x`]: 'Instructions',
    '/todos/edit?type=task&projectId=': 'New to-do',
  };

  for (const [path, name] of Object.entries(expectedHeadings)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name, exact: true }), path).toBeVisible();
  }
});

test("the page's language and title follow the chosen language", TAG, async ({ page }) => {
  await launchDesktop(page, '/settings');

  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).press('Space');

  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await expect(page).toHaveTitle('設定 · Mizuito');
});

test('Escape closes a sheet and returns the focus', TAG, async ({ page }) => {
  await launchDesktop(page, '/today');
  await getButton(page, 'Add').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Add')).toBeFocused();
});

test('Enter submits a dialog', TAG, async ({ page }) => {
  await launchDesktop(page);
  await page.goto(`/sites/${await createSite(page, 'Oak Street House')}/categories/group`);
  await page.getByRole('button', { name: /^(Add|New).* group$/ }).click();

  await page.getByRole('textbox').fill('East wing');
  await page.keyboard.press('Enter');

  await expect(page.getByText('East wing')).toBeVisible();
});

test('an icon button has a tooltip', TAG, async ({ page }) => {
  await launchDesktop(page, '/about');

  await getButton(page, 'Back').hover();

  await expect(getButton(page, 'Back')).toHaveAttribute('title', 'Back');
});

test('the keyboard moves a progress slider', TAG, async ({ page, phonePage, server }) => {
  const project = buildProject();
  await signInOnBothClients({ page, phonePage, server }, [project, buildTask(project)]);
  await getButton(page, 'Daily reports: Riverside Clinic').click();

  for (const key of ['End', 'PageDown', 'ArrowLeft']) await page.getByRole('slider').press(key);

  await expect(page.getByText('70%', { exact: true })).toBeVisible();
});

test('Enter picks a typed date', TAG, async ({ page }) => {
  await launchDesktop(page, '/new-site');
  await page.getByRole('button', { name: /Start date/ }).press('Enter');

  await page.locator('input:focus').fill('2027-03-01');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Mon 1 Mar 2027')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('in a browser that puts the month first', () => {
  test.use({ locale: 'en-US' });

  test("a date is typed in the app's order, also after a mistake", TAG, async ({ page }) => {
    await launchDesktop(page, '/new-site');
    await page.getByRole('button', { name: /Start date/ }).click();
    await page.getByLabel('Type a date').fill('1/');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Write the date like 20 Jan 2027.')).toBeVisible();

    await page.keyboard.type('3\n');

    await expect(page.getByText('Mon 1 Mar 2027')).toBeVisible();
  });
});
