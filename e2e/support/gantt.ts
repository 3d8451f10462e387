import type { Page } from '@playwright/test';
import { ZOOM_DAY_WIDTHS } from '@Screens/Gantt/model/timeScale';
import type { Change } from '@Types/changes';

import { expect, launchApp, rotatePhone } from './fixtures';
import { dragFinger, getCenter, startTouch } from './touch';

/** Opens, in landscape, the Gantt of the project that is the first of `records`. */
export async function launchGantt(page: Page, records: Change[]) {
  await rotatePhone(page, 'landscape');
  await launchApp(page, { records, path: `/sites/${records[0].id}` });
}

/** A bar's accessible name is "Formwork, 18 – 22 Jan, 60% done". */
export function getBar(page: Page, taskName: string) {
  return page
    .getByTestId('gantt-chart')
    .locator(`[aria-label^=${JSON.stringify(`${taskName}, `)}]`);
}

export async function expectBarDates(page: Page, taskName: string, dates: string) {
  await expect(getBar(page, taskName)).toHaveAccessibleName(new RegExp(`, ${dates}, `));
}

/** Drags a bar by `dayCount` calendar days, at day zoom. */
export async function dragBar(page: Page, taskName: string, dayCount: number) {
  const center = await getCenter(getBar(page, taskName));
  await dragFinger(page, center, { ...center, x: center.x + dayCount * ZOOM_DAY_WIDTHS.day });
}

export async function drawDependency(page: Page, fromTaskName: string, toTaskName: string) {
  const touch = await startTouch(page, await getCenter(getBar(page, fromTaskName)));
  await touch.waitForLongPress();
  await touch.moveTo(await getCenter(getBar(page, toTaskName)));
  await touch.endTouch();
}

export async function addRows(page: Page, taskNames: string[]) {
  await page.getByRole('button', { name: 'Add row' }).tap();
  await expect(page.getByLabel('Task name')).toBeFocused();
  await page.keyboard.type(`${taskNames.join('\n')}\n\n`);
  await expect(getBar(page, taskNames.at(-1))).toBeVisible();
}
