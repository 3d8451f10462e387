import { expect, type Page } from '@playwright/test';

/** Invites `email` from the open Members screen. */
export async function inviteMember(page: Page, email: string, role: 'Editor' | 'Viewer') {
  await page.getByRole('button', { name: 'Invite by e-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the sheet of the member with `name`, chooses an action and confirms it. */
export async function runMemberAction(
  page: Page,
  name: string,
  action: string,
  confirmLabel = action,
) {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('dialog', { name }).getByRole('button', { name: action }).click();
  await page.getByRole('button', { name: confirmLabel, exact: true }).click();
}
