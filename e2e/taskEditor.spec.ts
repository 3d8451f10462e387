import { buildProject, buildTask } from '@test/records';

import { expect, test } from './support/fixtures';
import { expectBarDates, getBar, launchGantt } from './support/gantt';
import { getSiteCard } from './support/sites';

const project = buildProject();
const records = [project, buildTask(project), buildTask(project, { name: 'Rebar' })];

async function openEditor(page, taskName) {
  await launchGantt(page, records);
  await getBar(page, taskName).tap();
  return page.getByRole('dialog', { name: 'Task Editor' });
}

test.describe('Task Editor', { tag: '@task-editor' }, () => {
  test('a new predecessor moves the bar, which stays there after a restart', async ({ page }) => {
    const editor = await openEditor(page, 'Rebar');

    await editor.getByRole('button', { name: 'Add predecessor' }).tap();
    await editor.getByRole('radio', { name: '1 Formwork' }).tap();
    await editor.getByRole('button', { name: 'Save' }).tap();
    await expect(editor).toBeHidden();
    await page.reload();

    await expectBarDates(page, 'Rebar', '25 – 29 Jan');
  });

  test("a longer duration shows on the site's card", async ({ page }) => {
    const editor = await openEditor(page, 'Rebar');

    await editor.getByRole('textbox', { name: 'Duration (working days)' }).fill('10');
    await editor.getByRole('button', { name: 'Save' }).tap();
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(getSiteCard(page, 'Riverside Clinic')).toContainText('Ends 29 Jan');
  });

  test('a field and Save both fit in the height that a landscape keyboard leaves', async ({
    page,
  }) => {
    const editor = await openEditor(page, 'Rebar');

    await page.setViewportSize({ width: 640, height: 150 });

    await expect(editor.getByRole('textbox', { name: 'Name' })).toBeInViewport({ ratio: 1 });
    await expect(editor.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });
});
