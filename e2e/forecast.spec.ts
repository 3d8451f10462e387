import { buildLateSite, TODAY } from '@test/records';

import { expect, launchApp, rotatePhone, test } from './support/fixtures';
import { expectBarDates, launchGantt } from './support/gantt';
import { getCenter } from './support/touch';

const { project, records } = buildLateSite();

test('a rain day takes three touches from the daily report @forecast', async ({ page }) => {
  await launchApp(page, { records, path: `/sites/${project.id}/daily-reports/${TODAY}` });
  const controls = [
    page.getByRole('radio', { name: 'Rain' }),
    page.getByRole('button', { name: 'Make this a rain day' }),
    page.getByRole('button', { name: 'Close this day' }),
  ];

  for (const control of controls) {
    await expect(control).toBeInViewport();
    await control.tap();
  }

  await expect(page.getByText('Site closed: Rain')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Ends 10 Feb')).toBeVisible();
});

test('a rain day from the Gantt header is undone in one step @forecast', async ({ page }) => {
  await launchGantt(page, records);

  const { x, y } = await getCenter(
    page.getByTestId('gantt-chart').getByText('21', { exact: true }).first(),
  );
  await page.touchscreen.tap(x, y);
  await page.getByRole('button', { name: 'Close this day' }).tap();
  await expectBarDates(page, 'Slab', '4 – 10 Feb');
  await page.getByText('Undo', { exact: true }).tap();

  await expectBarDates(page, 'Slab', '3 – 9 Feb');
});

test('rescheduling to the forecast shows as slip against the baseline @forecast', async ({
  page,
}) => {
  await launchApp(page, { records });
  await expect(page.getByText('Forecast 16 Feb')).toBeVisible();

  await page.getByRole('button', { name: '5 days behind' }).tap();
  await page.getByRole('button', { name: 'Save baseline' }).tap();
  await page.getByRole('button', { name: 'Reschedule to forecast' }).tap();
  await page.getByRole('button', { name: 'Reschedule', exact: true }).tap();
  await page.getByRole('button', { name: /Ends 9 Feb → 16 Feb/ }).tap();
  await rotatePhone(page, 'landscape');

  await expectBarDates(page, 'Slab', '10 – 16 Feb');
  await expect(page.getByTestId('gantt-chart').getByText('+5 d')).toHaveCount(2);
});
