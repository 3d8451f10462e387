import { buildProject, buildTask } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';
import { expectBarDates, launchGantt } from './support/gantt';
import { chooseSiteMenuItem, createSite, getSiteCard } from './support/sites';
import { dragFinger } from './support/touch';

test('a new site is listed after a restart', { tag: '@sites' }, async ({ page }) => {
  await launchApp(page);
  await createSite(page, 'Oak Street House');

  await page.goto('/');

  await expect(getSiteCard(page, 'Oak Street House')).toContainText('Starts 20 Jan');
});

test('a duplicate opens with its tasks moved to today', { tag: '@sites' }, async ({ page }) => {
  const project = buildProject();
  await launchApp(page, { records: [project, buildTask(project, { start: '2026-06-01' })] });

  await chooseSiteMenuItem(page, 'Riverside Clinic', 'Duplicate');
  await page.getByRole('button', { name: 'Create site' }).tap();

  await expectBarDates(page, 'Formwork', '20 – 26 Jan');
});

test('deleting a site from its Gantt returns to Sites', { tag: '@sites' }, async ({ page }) => {
  await launchGantt(page, [buildProject()]);

  await page.getByRole('button', { name: 'More' }).tap();
  await expect(page.getByText('Colour by')).toBeInViewport();
  const deleteButton = page.getByRole('button', { name: 'Delete site' });
  // The sheet does not scroll until its opening animation has ended.
  await expect(async () => {
    await dragFinger(page, { x: 420, y: 360 }, { x: 420, y: 100 });
    await expect(deleteButton).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await deleteButton.tap();
  await page.getByLabel("Type the site's name to confirm").fill('Riverside Clinic');
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('No projects yet')).toBeVisible();
});
