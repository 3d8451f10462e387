import type { Page } from '@playwright/test';

export function getPrintPreview(page: Page) {
  return page.locator('iframe[title="Print preview"]:not([inert])');
}
