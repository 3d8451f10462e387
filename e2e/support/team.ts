import { expect, type Page } from '@playwright/test';
import { buildProject, buildTask } from '@test/records';
import type { Change } from '@Types/changes';

import type { TestServer } from '../../dev/serverProcess';
import { launchApp } from './fixtures';
import { createEmail, signIn } from './serverFixtures';
import { chooseSiteMenuItem, getSiteCard } from './sites';

export const SITE_NAME = 'Riverside Clinic';

/** Invites `email` from the open Members screen. */
export async function inviteMember(page: Page, email: string, role: 'Editor' | 'Viewer') {
  await page.getByRole('button', { name: 'Invite by e-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Leaves the owner on Members in `page`, and the member Ken on Sites in `secondPage`. */
export async function launchTeam(
  { page, secondPage, server }: { page: Page; secondPage: Page; server: TestServer },
  role: 'Editor' | 'Viewer',
  otherRecords: Change[] = [],
) {
  const project = buildProject({ name: SITE_NAME });
  const memberEmail = createEmail('member');
  await launchApp(page, {
    records: [project, buildTask(project, { name: 'Formwork' }), ...otherRecords],
  });
  await signIn(page, server, { email: createEmail('owner'), name: 'Aiko' });
  await chooseSiteMenuItem(page, SITE_NAME, 'Members');
  await inviteMember(page, memberEmail, role);
  await launchApp(secondPage);
  await signIn(secondPage, server, { email: memberEmail, name: 'Ken' });
  await expect(getSiteCard(secondPage, SITE_NAME)).toBeVisible();
  return { memberEmail };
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
