import { buildProject } from '@test/records';

import { expect, launchApp, test } from './support/fixtures';

test('each tab opens its screen', { tag: '@navigation' }, async ({ page }) => {
  await launchApp(page);

  for (const name of ['Today', 'To-do', 'Settings', 'Sites']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
});

test(
  'a list keeps its scroll offset below another screen',
  { tag: '@navigation' },
  async ({ page }) => {
    const records = Array.from({ length: 20 }, (_, index) =>
      buildProject({ name: `Site ${index}`, createdAt: new Date(index).toISOString() }),
    );
    const shortcut = page.getByRole('button', { name: 'Instructions: Site 8' });
    await launchApp(page, { records });
    await page.getByText('Site 0').hover();
    await page.mouse.wheel(0, 1200);
    await expect(shortcut).toBeInViewport();

    await shortcut.tap();
    await expect(page.getByText('No instructions yet')).toBeVisible();
    await expect(page.getByText('Site 19')).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(shortcut).toBeInViewport();
  },
);

test(
  'the Tab key skips the screen of an unselected tab',
  { tag: '@navigation' },
  async ({ page }) => {
    await launchApp(page);
    await page.getByRole('tab', { name: 'Today' }).tap();
    await page.getByRole('tab', { name: 'Sites' }).tap();

    await page.getByRole('tab', { name: 'Sites' }).press('Shift+Tab');

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeFocused();
  },
);

test(
  'a sheet closes when an item is chosen in its first frame',
  { tag: '@navigation' },
  async ({ page }) => {
    await launchApp(page, { records: [buildProject()] });
    await page.evaluate(() => {
      new MutationObserver((_mutations, observer) => {
        const item = document.querySelector<HTMLElement>('[role=dialog] [aria-label=Members]');
        if (!item) return;
        observer.disconnect();
        item.click();
      }).observe(document.body, { childList: true, subtree: true });
    });

    await page.getByRole('button', { name: 'Menu' }).tap();

    await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  },
);
