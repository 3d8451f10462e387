import { expect, type Page } from '@playwright/test';

import { getPrintPreview } from './support/report';
import { test } from './support/serverFixtures';
import { chooseSiteMenuItem } from './support/sites';
import { launchTeam, SITE_NAME } from './support/team';

async function startReport(page: Page, notes: string) {
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Write report' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
}

async function saveReport(page: Page) {
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

/** Brings the app to the foreground on `date`. */
async function resumeOnDate(page: Page, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T07:00:00`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test("every note of two days without a signal reaches Friday's print @working-week", async ({
  page,
  secondPage,
  server,
}) => {
  await launchTeam({ page, secondPage, server }, 'Editor');
  await page.getByRole('button', { name: 'Back' }).click();
  const devices = [page, secondPage];

  await test.step("both write Wednesday's report offline", async () => {
    for (const device of devices) await device.context().setOffline(true);
    await startReport(page, 'Drains passed');
    await saveReport(page);
    await startReport(secondPage, 'Crane stood down');
    await saveReport(secondPage);
  });

  await test.step("the owner leaves Thursday's report as a draft", async () => {
    await resumeOnDate(page, '2027-01-21');
    await startReport(page, 'Boards delivered');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'Finish report' })).toBeVisible();
  });

  await test.step('on Friday, Today leads the owner to both reports', async () => {
    for (const device of devices) {
      await resumeOnDate(device, '2027-01-22');
      await device.context().setOffline(false);
    }
    await page.getByText('2 daily reports to finish').click();
    await page.getByRole('radio', { name: 'Two versions of the notes' }).click();
    await page.getByRole('button', { name: 'Keep both' }).click();
    await saveReport(page);
    await page.getByText('1 daily report to finish').click();
    await saveReport(page);
  });

  await secondPage.getByRole('tab', { name: 'Sites' }).click();
  await chooseSiteMenuItem(secondPage, SITE_NAME, 'Report');
  await secondPage.getByRole('button', { name: 'Show all pages' }).click();
  const printedPages = getPrintPreview(secondPage).contentFrame().locator('body');
  for (const notes of ['Drains passed', 'Crane stood down', 'Boards delivered']) {
    await expect(printedPages).toContainText(notes);
  }
});
