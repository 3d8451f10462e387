import type { Page } from '@playwright/test';
import { buildProject, buildTask, TODAY } from '@test/records';

import { expect, launchApp, rotatePhone, test } from './support/fixtures';
import { getBar } from './support/gantt';

const project = buildProject();
const records = [project, buildTask(project, { name: 'Rebar' })];

/** One touch on the slider's track. */
async function tapSlider(page: Page, taskName: string, percent: number) {
  const slider = page.getByRole('slider', { name: `Progress: ${taskName}` });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  await page.touchscreen.tap(x + (width * percent) / 100, y + height / 2);
}

test('progress saved in a daily report shows on the Gantt bar @acceptance-5', async ({ page }) => {
  await launchApp(page, { records, path: '/today' });
  await page.getByRole('button', { name: 'Write report' }).tap();

  await tapSlider(page, 'Rebar', 60);
  await page.getByRole('button', { name: 'Save report' }).tap();
  await page.getByRole('button', { name: /Rebar/ }).tap();
  await rotatePhone(page, 'landscape');

  await expect(getBar(page, 'Rebar')).toHaveAccessibleName(/60% done/);
  await expect(page.getByTestId('gantt-chart').getByText('60%').last()).toBeVisible();
});

test("today's report with weather and one slider takes at most six touches from launch @daily-report", async ({
  page,
}) => {
  let touchCount = 0;
  await page.exposeFunction('countTouch', () => touchCount++);
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTouch(), true));
  await launchApp(page, { records });

  await page.getByRole('tab', { name: 'Today' }).tap();
  await page.getByRole('button', { name: 'Write report' }).tap();
  await page.getByRole('radio', { name: 'Cloudy' }).tap();
  await tapSlider(page, 'Rebar', 60);
  await page.getByRole('button', { name: 'Save report' }).tap();

  await expect(page.getByRole('button', { name: 'Reported' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Rebar/ })).toContainText('60%');
  expect(touchCount).toBe(5);
});

test('a half-written report survives closing the app @daily-report', async ({ page }) => {
  await launchApp(page, { records, path: '/today' });
  await page.getByRole('button', { name: 'Write report' }).tap();
  await page.getByLabel('Notes').pressSequentially('Pump delayed');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Finish report' })).toBeVisible();

  await page.goto(`/sites/${project.id}/daily-reports/${TODAY}`);

  await expect(page.getByLabel('Notes')).toHaveValue('Pump delayed');
});

test('a missing required field is scrolled into view @daily-report', async ({ page }) => {
  const site = buildProject({ requiredReportFields: ['notes'] });
  const tasks = Array.from({ length: 10 }, () => buildTask(site));
  const path = `/sites/${site.id}/daily-reports/${TODAY}`;
  await launchApp(page, { records: [site, ...tasks], path });

  await page.getByRole('button', { name: 'Save report' }).tap();

  await expect(page.getByText('Fill in this field.')).toBeInViewport();
});
