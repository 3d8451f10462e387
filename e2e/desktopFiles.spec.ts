import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { buildProject, buildTask } from '@test/records';

import { getButton, launchDesktop, signInOnBothClients, test } from './support/desktop';
import { buyPlan } from './support/plan';

const TAG = { tag: '@desktop' };
const CSV_TEXT = 'Task,Start,End\nRebar,2027-02-01,2027-02-03\nPour,2027-02-04,2027-02-05';

async function dropCsvFile(page: Page) {
  await launchDesktop(page, '/import');
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'house.csv'));
    return transfer;
  }, CSV_TEXT);
  await page.getByRole('heading').first().dispatchEvent('drop', { dataTransfer });
}

test('a dropped file is imported', TAG, async ({ page }) => {
  await dropCsvFile(page);

  await expect(page.getByText(/2 tasks/).first()).toBeVisible();
});

test('a report prints and downloads under the policy', TAG, async ({ page, phonePage, server }) => {
  const project = buildProject();
  await signInOnBothClients({ page, phonePage, server }, [project, buildTask(project)]);
  await buyPlan(phonePage);
  await page.goto('/plan');
  await getButton(page, 'Done').click();
  await getButton(page, 'Report: Riverside Clinic').click();

  await getButton(page, 'Print').click();
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText('Formwork');
  await page.getByRole('button', { name: /CSV/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('button', { name: 'Schedule' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Formwork');
});

test('Ctrl+P on the Report screen is its Print button', TAG, async ({ page }) => {
  await dropCsvFile(page);
  await getButton(page, 'Import 2 tasks').click();
  await page.waitForURL(/sites/);
  await page.goto(`${new URL(page.url()).pathname}/report`);
  await expect(getButton(page, 'Print')).toBeEnabled();

  await page.keyboard.press('Control+P');

  // Printing needs the paid plan.
  await expect(page).toHaveURL(/\/plan/);
});
