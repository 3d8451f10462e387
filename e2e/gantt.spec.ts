import { buildDependency, buildProject, buildTask } from '@test/records';

import { expect, launchApp, rotatePhone, test } from './support/fixtures';
import {
  addRows,
  dragBar,
  drawDependency,
  expectBarDates,
  getBar,
  launchGantt,
} from './support/gantt';
import { createSite } from './support/sites';
import { dragFinger, getCenter, startTouch } from './support/touch';

const project = buildProject();
const formwork = buildTask(project, { name: 'Formwork', durationDays: 3 });
const rebar = buildTask(project, { name: 'Rebar', start: '2027-01-21', durationDays: 2 });
const records = [project, formwork, rebar, buildDependency(formwork, rebar)];

test('a guest creates a project and three tasks', { tag: '@acceptance-1' }, async ({ page }) => {
  await launchApp(page);
  await createSite(page, 'Riverside Clinic');
  await rotatePhone(page, 'landscape');

  await addRows(page, ['Formwork', 'Rebar', 'Pour slab']);

  for (const name of ['1 Formwork', '2 Rebar', '3 Pour slab']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport();
  }
});

test(
  'a drag moves the successor and survives a restart',
  { tag: '@acceptance-2' },
  async ({ page }) => {
    await launchGantt(page, records);

    await dragBar(page, 'Formwork', 2);
    await expect(page.getByText('2 tasks moved')).toBeVisible();
    await page.reload();

    await expectBarDates(page, 'Formwork', '20 – 22 Jan');
    await expectBarDates(page, 'Rebar', '25 – 26 Jan');
  },
);

test('a selected bar is dragged @gantt', async ({ page }) => {
  await launchGantt(page, records);
  await page.getByRole('button', { name: '1 Formwork' }).tap();

  await dragBar(page, 'Formwork', 2);

  await expectBarDates(page, 'Formwork', '20 – 22 Jan');
});

test('a cyclic dependency is refused', { tag: '@acceptance-3' }, async ({ page }) => {
  await launchGantt(page, records);

  await drawDependency(page, 'Rebar', 'Formwork');

  await expect(page.getByText('This would create a loop.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a vertical swipe on a bar scrolls the rows', { tag: '@gantt' }, async ({ page }) => {
  const tasks = Array.from({ length: 20 }, (_, index) =>
    buildTask(project, { name: `Task ${index + 1}` }),
  );
  await launchGantt(page, [project, ...tasks]);
  const center = await getCenter(getBar(page, 'Task 6'));

  await dragFinger(page, center, { ...center, y: center.y - 220 });

  await expect(getBar(page, 'Task 11')).toBeInViewport();
  await expectBarDates(page, 'Task 6', '18 – 22 Jan');
});

test('a pinch zooms out to weeks', { tag: '@gantt' }, async ({ page }) => {
  await launchGantt(page, records);
  await expect(getBar(page, 'Formwork')).toBeVisible();

  const touch = await startTouch(page, { x: 250, y: 300 }, { x: 750, y: 300 });
  await touch.moveTo({ x: 420, y: 300 }, { x: 580, y: 300 });
  await touch.endTouch();

  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  await expect(getBar(page, 'Formwork')).toBeInViewport();
});

test(
  'the Return that confirms an IME conversion adds no row',
  { tag: '@gantt' },
  async ({ page }) => {
    await launchGantt(page, [project]);
    await page.getByRole('button', { name: 'Add a task' }).tap();
    await expect(page.getByLabel('Task name')).toBeFocused();
    const session = await page.context().newCDPSession(page);

    await session.send('Input.imeSetComposition', {
      text: 'かたわく',
      selectionStart: 4,
      selectionEnd: 4,
    });
    await session.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await session.send('Input.insertText', { text: '型枠' });

    await expect(page.getByLabel('Task name')).toHaveValue('型枠');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: '1 型枠', exact: true })).toBeVisible();
  },
);
