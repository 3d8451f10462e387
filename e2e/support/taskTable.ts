import { expect, type Page } from '@playwright/test';

import { getButton, launchDesktop } from './desktop';
import { createSite } from './sites';

const THREE_TASKS = [
  'Task\tStart\tDays\tPredecessors',
  'Formwork\t2027-01-20\t3\t',
  'Rebar\t2027-01-25\t2\t1',
  'Pour\t2027-01-20\t2\t',
].join('\n');

export function getRows(page: Page) {
  return page.getByTestId('task-table-row');
}

/** Number, name, start, end, days, progress and predecessors. */
export function getCells(page: Page, name: string) {
  return getRows(page)
    .filter({ has: page.getByText(name, { exact: true }) })
    .locator('> div');
}

export function getInput(page: Page) {
  return page.getByTestId('task-table-input');
}

export async function expectNames(page: Page, names: string[]) {
  await expect(getRows(page).locator('> :nth-child(2)')).toHaveText(names);
}

/** Types `text` without a pause. A tab is the Tab key, and a line break is Enter. */
export async function typeCells(page: Page, text: string) {
  for (const part of text.split(/(\t)/)) {
    await (part === '\t' ? page.keyboard.press('Tab') : page.keyboard.type(part));
  }
}

export async function pressKeys(page: Page, ...chords: string[]) {
  for (const chord of chords) await page.keyboard.press(chord);
}

export async function pasteText(page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((content) => navigator.clipboard.writeText(content), text);
  await page.keyboard.press('Control+V');
}

/** Leaves the cursor on the first name. */
export async function launchTable(page: Page, rows = THREE_TASKS) {
  await launchDesktop(page);
  await createSite(page, 'Oak Street House');
  await expect(getButton(page, 'Add a task')).toBeVisible();
  await pasteText(page, rows);
  await expect(getInput(page)).toBeFocused();
}
