import { buildProject } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';

test('a guest issues an instruction and records its receipt @instructions', async ({ page }) => {
  const project = buildProject();
  await launchApp(page, { records: [project], path: `/sites/${project.id}/instructions` });

  await page.getByRole('button', { name: 'New instruction' }).tap();
  await page.getByLabel('Your name').fill('Aiko');
  await page.getByLabel('To', { exact: true }).fill('Rebar crew');
  await page.getByLabel('Subject').fill('Add spacers, grid C');
  await page.getByRole('button', { name: 'Issue instruction' }).tap();
  const card = page.getByRole('button', { name: /Add spacers, grid C/ });
  await expect(card).toContainText('Not received');

  await card.tap();
  await page.getByRole('button', { name: 'Record receipt' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Record receipt' }).tap();
  await expect(page.getByText('Recorded by Aiko')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(card).toContainText(/ReceivedToday 10:0\d/);
});
