import type { Page } from '@playwright/test';
import { CLINIC_XML } from '@test/import/fixtures';
import { buildWorkbook } from '@test/import/parsing';
import iconv from 'iconv-lite';

import { expect, launchApp, test } from './support/fixtures';
import { getSiteCard } from './support/sites';

async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).tap();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test.describe('import', { tag: '@import' }, () => {
  test('an MS Project file becomes a site that survives a restart', async ({ page }) => {
    await launchApp(page);
    await page.getByRole('button', { name: 'Import' }).tap();
    await chooseFile(page, 'clinic.xml', CLINIC_XML);
    await page.getByRole('button', { name: 'Import 2 tasks' }).tap();
    await expect(page).toHaveURL(/\/sites\/[\w-]+$/);

    await page.goto('/');
    await expect(getSiteCard(page, 'Riverside Clinic')).toBeVisible();
  });

  test('a Shift_JIS CSV file keeps its Japanese names', async ({ page }) => {
    await launchApp(page, { path: '/import' });
    const text =
      '作業名,開始日,終了日\nコンクリート打設,2027/3/1,2027/3/3\n根切り・掘削,2027/3/4,2027/3/5';
    await chooseFile(page, 'plan.csv', iconv.encode(text, 'Shift_JIS'));
    await page.getByRole('radio', { name: 'Tasks' }).tap();

    await expect(page.getByText('コンクリート打設')).toBeVisible();
  });

  test('another sheet of a workbook can be chosen', async ({ page }) => {
    await launchApp(page, { path: '/import' });
    const sheets = { North: [['Task'], ['Piling']], South: [['Task'], ['Paving'], ['Kerbs']] };
    await chooseFile(page, 'plan.xlsx', buildWorkbook(sheets));
    await page.getByRole('radio', { name: 'Columns' }).tap();
    await page.getByRole('button', { name: 'Sheet North' }).tap();
    await page.getByRole('radio', { name: 'South' }).tap();

    await expect(page.getByRole('button', { name: 'Import 2 tasks' })).toBeEnabled();
  });
});
