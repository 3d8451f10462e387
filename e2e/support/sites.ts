import { expect, type Page } from '@playwright/test';

const GANTT_PATH = /\/sites\/([\w-]+)$/;

/** Creates a site from the Sites tab, which leaves its Gantt open. Returns the project's id. */
export async function createSite(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Site name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Create site' }).click();
  await expect(page).toHaveURL(GANTT_PATH);
  return GANTT_PATH.exec(page.url())[1];
}

export function getSiteCard(page: Page, name: string) {
  return page.getByTestId('site-card').filter({ has: page.getByText(name, { exact: true }) });
}

/** Opens the menu of a site's card and chooses the item with `itemLabel`. */
export async function chooseSiteMenuItem(page: Page, name: string, itemLabel: string) {
  await page.getByRole('button', { name: `Menu: ${name}`, exact: true }).click();
  await page
    .getByRole('dialog', { name })
    .getByRole('button', { name: itemLabel, exact: true })
    .click();
}
