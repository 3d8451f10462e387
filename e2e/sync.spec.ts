import type { Page } from '@playwright/test';
import { buildProject, buildTask } from '@test/records';

import { expect, launchApp, rotatePhone } from './support/fixtures';
import { dragBar, expectBarDates } from './support/gantt';
import { createEmail, signIn, test } from './support/serverFixtures';
import { getSiteCard } from './support/sites';

/** A browser must fetch the app's own files, so only the server stays unreachable meanwhile. */
async function relaunchOffline(page: Page, apiUrl: string) {
  const context = page.context();
  await context.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('gantt-chart')).toBeVisible();
  await context.setOffline(true);
  await context.unrouteAll();
}

async function openGantt(page: Page, projectId: string) {
  await rotatePhone(page, 'landscape');
  await page.goto(`/sites/${projectId}`);
}

test(
  'an offline edit survives a relaunch, and syncs when the network returns',
  { tag: '@acceptance-4' },
  async ({ page, secondPage, context, server }) => {
    const project = buildProject();
    const email = createEmail();
    await launchApp(page, { records: [project, buildTask(project)] });
    await signIn(page, server, { email, name: 'Sato' });
    await openGantt(page, project.id);
    await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible();

    await context.setOffline(true);
    await dragBar(page, 'Formwork', 2);
    await expect(page.getByRole('img', { name: '1 change waiting' })).toBeVisible();
    await relaunchOffline(page, server.apiUrl);
    await expectBarDates(page, 'Formwork', '20 – 26 Jan');
    await expect(page.getByRole('img', { name: '1 change waiting' })).toBeVisible();
    await context.setOffline(false);

    await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible({ timeout: 30_000 });
    await launchApp(secondPage);
    await signIn(secondPage, server, { email });
    await expect(getSiteCard(secondPage, 'Riverside Clinic')).toContainText('Ends 26 Jan');
  },
);

test(
  "a guest's two projects appear on a second device after sign-in",
  { tag: '@acceptance-9' },
  async ({ page, secondPage, server }) => {
    const names = ['Riverside Clinic', 'Oak Street House'];
    const email = createEmail();
    await launchApp(page, { records: names.map((name) => buildProject({ name })) });
    await expect(getSiteCard(page, names[0])).toContainText('On this device');

    await signIn(page, server, { email, name: 'Sato' });
    await launchApp(secondPage);
    await signIn(secondPage, server, { email });

    for (const name of names) await expect(getSiteCard(secondPage, name)).toContainText('Synced');
  },
);

test(
  'the next user of a device sees none of the sites, and their owner gets them back',
  { tag: '@account' },
  async ({ page, server }) => {
    const email = createEmail();
    await launchApp(page, { records: [buildProject()] });
    await signIn(page, server, { email, name: 'Sato' });
    await expect(getSiteCard(page, 'Riverside Clinic')).toContainText('Synced');

    await page.goto('/account');
    await page.getByRole('button', { name: 'Sign out' }).tap();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
    await expect(page.getByText('No projects yet')).toBeVisible();
    await signIn(page, server, { email });

    await expect(getSiteCard(page, 'Riverside Clinic')).toContainText('Synced');
  },
);
