import type { Page } from '@playwright/test';
import { buildLateSite } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false });

function getFocusedDialog(page: Page) {
  return page.getByRole('dialog').and(page.locator(':focus-within'));
}

test('a side panel takes the focus, and Escape closes it @desktop', async ({ page }) => {
  const { project, records } = buildLateSite();
  await launchApp(page, { records, path: `/sites/${project.id}/status` });

  await page.getByRole('button', { name: 'Reschedule to forecast' }).press('Enter');
  await expect(getFocusedDialog(page)).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a destructive question starts on its safe answer @desktop', async ({ page }) => {
  await launchApp(page, { path: '/todos/edit' });
  await page.getByRole('textbox').fill('Order sand');

  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeFocused();
});

test('a sheet in a narrow window returns the focus after Escape @desktop', async ({ page }) => {
  await page.setViewportSize({ width: 600, height: 900 });
  await launchApp(page, { path: '/settings' });
  const themeRow = page.getByRole('button', { name: 'Theme' });

  await themeRow.press('Enter');
  await expect(getFocusedDialog(page)).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(themeRow).toBeFocused();
});

test('a field keeps the focus when Enter is refused @desktop', async ({ page }) => {
  await launchApp(page, { path: '/new-site' });
  await page.getByRole('button', { name: 'Start date' }).click();
  const dateField = page.getByLabel('Type a date');

  await dateField.fill('someday');
  await dateField.press('Enter');

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(dateField).toBeFocused();
});
