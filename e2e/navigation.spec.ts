import { expect, launchApp, test } from './support/fixtures';

test('each tab opens its screen', { tag: '@navigation' }, async ({ page }) => {
  await launchApp(page);

  for (const name of ['Today', 'To-do', 'Settings', 'Sites']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
});
