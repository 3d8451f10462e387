import { buildAssignment, buildProject, buildTask } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';

test('a to-do is created, ticked and kept after a restart @todos', async ({ page }) => {
  await launchApp(page, { records: [buildProject()], path: '/todos' });
  await page.getByRole('button', { name: 'Riverside Clinic', exact: true }).tap();
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByLabel('What needs doing?').fill('Book the pump');
  await page.getByRole('button', { name: 'Tomorrow' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('checkbox', { name: 'Book the pump' }).tap();
  await expect(page.getByText('0 open')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Done 1' }).tap();

  await expect(page.getByRole('checkbox', { name: 'Book the pump' })).toBeChecked();
});

test('the workload of all sites lists both bookings of a crew @workload', async ({ page }) => {
  const projects = [buildProject(), buildProject({ name: 'Oak Street House' })];
  const tasks = projects.map((project) => buildTask(project));
  const records = [...projects, ...tasks, ...tasks.map((task) => buildAssignment(task))];
  await launchApp(page, { records, path: `/sites/${projects[0].id}/workload` });

  await page.getByRole('switch', { name: 'All sites' }).tap();
  await page.getByRole('button', { name: 'Rebar crew, Wed 20 Jan, 16 h, Over 8 h' }).tap();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Formwork' })).toHaveText([
    /Riverside Clinic/,
    /Oak Street House/,
  ]);
});
