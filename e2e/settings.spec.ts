import { buildProject, buildTask } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';

test('the chosen language is kept after a restart @settings', async ({ page }) => {
  await launchApp(page, { path: '/settings' });
  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('radio', { name: 'Español' }).tap();
  await expect(page.getByRole('button', { name: 'Idioma' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Idioma' })).toBeVisible();
});

test("Japan's holidays are added offline, and can be undone @settings", async ({ page }) => {
  const project = buildProject();
  const records = [project, buildTask(project, { durationDays: 20 })];
  await launchApp(page, { records, path: `/sites/${project.id}/calendar` });
  await page.getByRole('button', { name: 'Next month' }).tap();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: "Add Japan's national holidays" }).tap();
  await expect(page.getByText('The finish moves from 12 Feb to 15 Feb')).toBeVisible();
  await expect(page.getByText('National Foundation Day')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByText('National Foundation Day')).toBeHidden();
});
