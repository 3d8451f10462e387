import { expect } from '@playwright/test';

import { test } from './support/desktop';
import { expectBarDates } from './support/gantt';
import {
  getCells,
  getInput,
  getRows,
  launchTable,
  pasteText,
  pressKeys,
  typeCells,
} from './support/taskTable';

const TAG = { tag: '@desktop' };
const TO_DAYS_COLUMN = ['Tab', 'Tab', 'Tab'];

function expectDays(page, values) {
  return expect(getRows(page).locator('> :nth-child(5)')).toHaveText(values);
}

test('Ctrl+D fills the selected cells from the top one', TAG, async ({ page }) => {
  await launchTable(page);

  await pressKeys(page, ...TO_DAYS_COLUMN, 'Shift+ArrowDown', 'Shift+ArrowDown', 'Control+D');

  await expectDays(page, ['3', '3', '3']);
});

test('Shift and a click select the rows that Ctrl+F2 chains', TAG, async ({ page }) => {
  await launchTable(page);

  await getCells(page, 'Pour')
    .nth(1)
    .click({ modifiers: ['Shift'] });
  await pressKeys(page, 'Control+F2');

  await expectBarDates(page, 'Pour', '27 – 28 Jan');
});

test('copied cells paste down their column', TAG, async ({ page }) => {
  await launchTable(page);

  await pressKeys(page, ...TO_DAYS_COLUMN, 'Shift+ArrowDown', 'Control+C');
  await pressKeys(page, 'ArrowUp', 'ArrowDown', 'Control+V');

  await expectDays(page, ['3', '3', '2']);
});

for (const [text, message] of [
  ['5\r\nsoon\r\n', 'soon: Enter whole working days'],
  ['5\r\n6\r\n7\r\n8\r\n', 'There are more values than rows'],
]) {
  test(`a pasted column is refused whole with "${message}"`, TAG, async ({ page }) => {
    await launchTable(page);
    await pressKeys(page, ...TO_DAYS_COLUMN);

    await pasteText(page, text);

    await expect(page.getByText(message)).toBeVisible();
    await expectDays(page, ['3', '2', '2']);
  });
}

test('Escape returns to refused text, and then discards it', TAG, async ({ page }) => {
  await launchTable(page);
  await typeCells(page, '\t\t\tsoon\n');
  await expect(page.getByRole('alert').filter({ hasText: 'whole working days' })).toBeVisible();
  await getInput(page).blur();
  await getCells(page, 'Pour').nth(1).click();

  await pressKeys(page, 'Escape');
  await expect(getInput(page)).toHaveAccessibleName('Days 1: 3');
  await pressKeys(page, 'Escape');

  await expect(page.getByText('soon')).toBeHidden();
});
