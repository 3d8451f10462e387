import { buildProject } from '@test/records';

import { expect, rotatePhone } from './support/fixtures';
import { addRows, dragBar, expectBarDates } from './support/gantt';
import { buyPlan } from './support/plan';
import { test } from './support/serverFixtures';
import { chooseSiteMenuItem } from './support/sites';
import { launchTeam, runMemberAction, SITE_NAME } from './support/team';

async function openGantt(page) {
  await page.getByText(SITE_NAME, { exact: true }).click();
  await rotatePhone(page, 'landscape');
  await expectBarDates(page, 'Formwork', '18 – 22 Jan');
}

test('an invited viewer cannot drag bars until made an editor @acceptance-10', async ({
  page,
  secondPage,
  server,
}) => {
  const { memberEmail } = await launchTeam({ page, secondPage, server }, 'Viewer');
  const [inviteMail] = await server.readMails(memberEmail);
  expect(inviteMail.subject).toContain(SITE_NAME);

  await openGantt(secondPage);
  await expect(secondPage.getByText('View only. You are a viewer of this site.')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Add row' })).toBeHidden();
  await dragBar(secondPage, 'Formwork', 2);
  await expectBarDates(secondPage, 'Formwork', '18 – 22 Jan');

  await runMemberAction(page, 'Ken', 'Make editor');
  await expect(secondPage.getByRole('button', { name: 'Add row' })).toBeVisible();
  await dragBar(secondPage, 'Formwork', 1);
  await expectBarDates(secondPage, 'Formwork', '19 – 25 Jan');
});

test("a viewer's receipt, tapped offline, reaches the sender @acceptance-6", async ({
  page,
  secondPage,
  server,
}) => {
  await launchTeam({ page, secondPage, server }, 'Viewer');
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseSiteMenuItem(page, SITE_NAME, 'Instructions');
  await page.getByRole('button', { name: 'New instruction' }).click();
  await page.getByText('Ken', { exact: true }).click();
  await page.getByLabel('Subject').fill('Keep gate B clear');
  await page.getByRole('button', { name: 'Issue instruction' }).click();
  const card = page.getByRole('button', { name: /Keep gate B clear/ });
  await expect(card).toContainText('Not received');

  const todayTab = secondPage.getByRole('tab', { name: 'Today' });
  await expect(todayTab.getByLabel('1 instruction is waiting for you')).toHaveText('1');
  await todayTab.click();
  await secondPage.getByText('1 instruction is waiting for you').click();
  await secondPage.context().setOffline(true);
  const receiveButton = secondPage.getByRole('button', { name: 'Received', exact: true });
  await receiveButton.click();
  await expect(receiveButton).toBeHidden();
  await secondPage.context().setOffline(false);

  await expect(card).toContainText(/Received.*Issued.*Received.*\d\d:\d\d/);
  await expect(card).not.toContainText('Not received');
});

test("a removed editor's unsent edit stays readable @teams", async ({
  page,
  secondPage,
  server,
}) => {
  await launchTeam({ page, secondPage, server }, 'Editor');
  await openGantt(secondPage);
  await secondPage.context().setOffline(true);
  await addRows(secondPage, ['Pour slab']);

  await runMemberAction(page, 'Ken', 'Remove from site', 'Remove');
  await expect(page.getByText('Bring in your team')).toBeVisible();
  await secondPage.context().setOffline(false);

  await expect(secondPage.getByText('Site not available')).toBeVisible();
  await secondPage.goto('/sync');
  await expect(secondPage.getByText('Pour slab').first()).toBeVisible();
});

test('an owner transfers a site and then leaves it @teams', async ({
  page,
  secondPage,
  server,
}) => {
  await launchTeam({ page, secondPage, server }, 'Viewer');
  await chooseSiteMenuItem(secondPage, SITE_NAME, 'Members');

  await runMemberAction(page, 'Ken', 'Transfer ownership', 'Transfer');
  await expect(secondPage.getByRole('button', { name: /Aiko.*Editor/ })).toBeVisible();
  await page.getByRole('button', { name: 'Leave site' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(secondPage.getByText('Bring in your team')).toBeVisible();
});

test("a free owner's fourth site is read-only for an editor until the owner upgrades @plans", async ({
  page,
  secondPage,
  server,
}) => {
  const olderProjects = ['A', 'B', 'C'].map((name) =>
    buildProject({ name, createdAt: '2026-01-01T00:00:00.000Z' }),
  );
  const addRowButton = secondPage.getByRole('button', { name: 'Add row' });
  await launchTeam({ page, secondPage, server }, 'Editor', olderProjects);
  await openGantt(secondPage);
  await expect(addRowButton).toBeHidden();

  await buyPlan(page);

  await expect(addRowButton).toBeVisible();
});
