import { expect, type Page } from '@playwright/test';

import {
  getButton,
  launchDesktop,
  signInOnBothClients,
  test,
  waitForPrecache,
} from './support/desktop';
import { rotatePhone } from './support/fixtures';
import { dragBar, expectBarDates, getBar } from './support/gantt';
import { createSite } from './support/sites';
import {
  expectNames,
  getCells,
  getInput,
  getRows,
  launchTable,
  pasteText,
  pressKeys,
  typeCells,
} from './support/taskTable';
import { getCenter, type Point } from './support/touch';

const TAG = { tag: '@desktop' };

function listStageNames(length: number) {
  return Array.from({ length }, (_, index) => `Stage ${index + 1}`);
}

async function dragMouse(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

test(
  'a schedule typed at the desk reaches the phone, and goes on offline',
  TAG,
  async ({ page, phonePage, server, context, host, launchBrowser }) => {
    test.slow();
    const names = listStageNames(20);
    await signInOnBothClients({ page, phonePage, server });
    const path = `/sites/${await createSite(page, 'Oak Street House')}`;
    await expect(getButton(page, 'Add a task')).toBeVisible();

    await page.keyboard.press('Insert');
    await typeCells(
      page,
      names.map((name, index) => `${name}\t\t\t2\t\t${index || ''}\n`).join(''),
    );
    // The keys have outrun most of their 59 writes.
    await expect(getRows(page)).toHaveCount(names.length, { timeout: 90_000 });
    await expectNames(page, names);
    await expect(getCells(page, 'Stage 20')).toHaveText([
      '20',
      'Stage 20',
      '15 Mar 2027',
      '16 Mar 2027',
      '2',
      '0%',
      '19',
    ]);

    await rotatePhone(phonePage, 'landscape');
    await expect(async () => {
      await phonePage.goto(path);
      await expect(getBar(phonePage, 'Stage 2')).toHaveAccessibleName(/22 – 25 Jan/, {
        timeout: 5000,
      });
    }).toPass();
    await dragBar(phonePage, 'Stage 1', 1);
    await expect(getCells(page, 'Stage 20').nth(2)).toHaveText('16 Mar 2027', { timeout: 45_000 });

    await waitForPrecache(page);
    host.setIsReachable(false);
    await context.close();
    const offlineContext = await launchBrowser();
    await offlineContext.setOffline(true);
    const [offlinePage] = offlineContext.pages();
    await launchDesktop(offlinePage, path);
    await getCells(offlinePage, 'Stage 1').nth(4).click();
    await typeCells(offlinePage, '3\n');
    await expect(getCells(offlinePage, 'Stage 20').nth(2)).toHaveText('17 Mar 2027');
  },
);

test('refused text stays in its cell, with the reason', TAG, async ({ page }) => {
  await launchTable(page);

  await page.keyboard.press('End');
  await typeCells(page, '2\n');
  await expect(page.getByText('This would create a loop.')).toBeVisible();
  await expect(getInput(page)).toHaveValue('2');

  await page.keyboard.press('Backspace');
  await typeCells(page, '3ss+1\n');
  await expect(getCells(page, 'Formwork').last()).toHaveText('3SS+1');
});

test('keys insert, indent, move, delete and restore rows', TAG, async ({ page }) => {
  await launchTable(page);

  await pressKeys(page, 'Control+End', 'Alt+Shift+ArrowUp', 'Insert');
  await typeCells(page, 'Cure');
  await pressKeys(page, 'Alt+Shift+ArrowRight', 'F2');
  await typeCells(page, ' slab\t');
  await expect(getCells(page, 'Cure slab').first()).toHaveText('2.1');

  await pressKeys(page, 'Home', 'Delete');
  await expectNames(page, ['Formwork', 'Pour', 'Rebar']);
  await pressKeys(page, 'Control+Z');
  await expectNames(page, ['Formwork', 'Pour', 'Cure slab', 'Rebar']);
  await pressKeys(page, 'Control+Y');
  await expectNames(page, ['Formwork', 'Pour', 'Rebar']);
});

test('the focus can leave the table and return', TAG, async ({ page }) => {
  await launchTable(page);

  await pressKeys(page, 'Shift+Tab');
  await expect(getButton(page, 'Add row')).toBeFocused();
  await pressKeys(page, 'ArrowDown');
  await expect(getInput(page)).toBeFocused();
  await pressKeys(page, 'Escape', 'Tab');
  await expect(getInput(page)).not.toBeFocused();
});

test('F1 lists the shortcuts', TAG, async ({ page }) => {
  await launchTable(page);

  await pressKeys(page, 'F1');
  await expect(page.getByText('Indent, outdent')).toBeVisible();
  await pressKeys(page, 'Escape');
  await expect(getInput(page)).toBeFocused();
});

test('a composition that starts on a selected cell keeps its keys', TAG, async ({ page }) => {
  await launchTable(page);
  const session = await page.context().newCDPSession(page);

  // The first key arrives while the previous cell is being written.
  await typeCells(page, 'Shuttering\n');
  for (const text of ['ｔ', 'て', 'てっきん', '鉄筋']) {
    const caret = text.length;
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: caret,
      selectionEnd: caret,
    });
  }
  for (const key of ['ArrowDown', 'Enter']) {
    await session.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key,
      windowsVirtualKeyCode: 229,
    });
  }
  await expectNames(page, ['Shuttering', 'Rebar', 'Pour']);
  await session.send('Input.insertText', { text: '鉄筋' });
  await expect(getInput(page)).toHaveValue('鉄筋');

  await pressKeys(page, 'Enter');
  await expectNames(page, ['Shuttering', '鉄筋', 'Pour']);
});

test('rows pasted without a header are one undo step', TAG, async ({ page }) => {
  await launchTable(page);

  await pasteText(page, 'Strip\t15/2/2027\t16/2/2027\r\nBackfill\t17/2/2027\t19/2/2027\r\n');
  await expect(getCells(page, 'Backfill').nth(4)).toHaveText('3');

  await pressKeys(page, 'Control+Z');
  await expectNames(page, ['Formwork', 'Rebar', 'Pour']);
});

test('a cell is copied to another cell, and a row to a spreadsheet', TAG, async ({ page }) => {
  await launchTable(page);

  await getCells(page, 'Formwork').nth(4).click();
  await pressKeys(page, 'Control+C', 'ArrowDown', 'Control+V');
  await expect(getCells(page, 'Rebar').nth(4)).toHaveText('3');

  await pressKeys(page, 'Shift+Space', 'Control+C');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Rebar\t2027-01-25\t2027-01-27\t3\t0%\t1\t',
  );
});

test('the wheel and the scrollbar scroll the chart', TAG, async ({ page }) => {
  await launchTable(page, listStageNames(50).join('\n'));
  const bar = getBar(page, 'Stage 10');
  const { x, y } = await getCenter(bar);

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 64);
  await page.keyboard.down('Shift');
  await page.mouse.wheel(0, -100);
  await page.keyboard.up('Shift');
  await expect.poll(() => getCenter(bar)).toEqual({ x: x + 100, y: y - 64 });

  const thumb = await getCenter(page.getByTestId('gantt-scrollbar-y'));
  await dragMouse(page, thumb, { ...thumb, y: 899 });
  await expect(getBar(page, 'Stage 50')).toBeInViewport();
});

test('a bar that the browser scrolls to stays level with its name', TAG, async ({ page }) => {
  await launchTable(page, listStageNames(50).join('\n'));
  const bar = getBar(page, 'Stage 29');

  await bar.focus();

  const name = getCells(page, 'Stage 29').nth(1);
  await expect(name).toBeInViewport();
  expect((await getCenter(bar)).y).toBeCloseTo((await getCenter(name)).y, -1);
});

test('Ctrl+wheel zooms around the pointer', TAG, async ({ page }) => {
  await launchTable(page);
  const bar = getBar(page, 'Formwork');
  const { x, y } = await getCenter(bar);
  const { width } = await bar.boundingBox();

  await page.mouse.move(x, y);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -300);

  await expect.poll(async () => (await bar.boundingBox())?.width).toBe(width * 2);
  expect(await getCenter(bar)).toEqual({ x, y });
});

test('the handle of a hovered bar draws a dependency', TAG, async ({ page }) => {
  await launchTable(page);

  await getBar(page, 'Rebar').hover();
  await dragMouse(
    page,
    await getCenter(page.getByTestId('gantt-FS-handle')),
    await getCenter(getBar(page, 'Pour')),
  );

  await expect(getCells(page, 'Pour').last()).toHaveText('2');
  await expectBarDates(page, 'Pour', '27 – 28 Jan');
});

test('a narrowed table keeps the columns that fit', TAG, async ({ page }) => {
  await launchTable(page);

  const edge = await getCenter(page.getByRole('separator', { name: 'Table width' }));
  await dragMouse(page, edge, { ...edge, x: 380 });
  await expect(getCells(page, 'Pour')).toHaveText(['3', 'Pour', '20 Jan 2027']);
});

test(
  'the Task Editor beside the chart asks before another task replaces it',
  TAG,
  async ({ page }) => {
    await launchTable(page);
    const nameField = page.getByRole('dialog').getByRole('textbox').first();

    await pressKeys(page, 'Shift+F2');
    await nameField.fill('Shuttering');
    await getBar(page, 'Pour').click();
    await getButton(page, 'Keep editing').click();

    await expect(nameField).toHaveValue('Shuttering');
  },
);

test('a row past the limit of the free plan takes no typing', TAG, async ({ page }) => {
  await launchTable(page, listStageNames(51).join('\n'));

  await pressKeys(page, 'Control+End');

  await expect(getInput(page)).toHaveAccessibleName('Task 51: Stage 51');
  await expect(getInput(page)).not.toBeEditable();
});
