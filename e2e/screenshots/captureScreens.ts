// `npm run screenshots`: writes screenshots/<size>/<language>-<theme>/<scenario>-<state>.png.
import { expect, type Page, test as baseTest } from '@playwright/test';
import { buildProject, TODAY } from '@test/records';

import { buildDemoSites } from '../../dev/demoSites';
import type { TestServer } from '../../dev/serverProcess';
import { SEED_CHANGES_KEY } from '../../dev/storageKeys';
import { getButton, launchDesktop, test as desktopTest, waitForPrecache } from '../support/desktop';
import { launchApp, test as guestTest } from '../support/fixtures';
import { buyPlan } from '../support/plan';
import { createEmail, signIn, test } from '../support/serverFixtures';
import { inviteMember, runMemberAction } from '../support/team';
import { addPageStyles, capturePage, captureStates } from './captureStates';
import { buildLargeSite, buildLockedSites, buildLongNameSites } from './scenarioRecords';
import {
  ACCOUNT_STATES,
  DAILY_WORK_STATES,
  FIRST_LAUNCH_STATES,
  LARGE_SITE_STATES,
  LIST_STATES,
  LOCKED_SITE_STATES,
  LONG_NAME_STATES,
  OWNER_STATES,
  SCHEDULE_STATES,
  SITE_STATES,
  VIEWER_STATES,
} from './screenStates';
import { fillField, pressControl, waitForText } from './steps';

const GUEST_SCENARIOS = [
  { name: 'empty', records: [buildProject()], states: LIST_STATES },
  { name: 'long-names', records: buildLongNameSites(), states: LONG_NAME_STATES },
  { name: 'large', records: buildLargeSite(), states: LARGE_SITE_STATES },
  { name: 'locked', records: buildLockedSites(), states: LOCKED_SITE_STATES },
];

const PAID_SCENARIOS = { site: SITE_STATES, schedule: SCHEDULE_STATES, daily: DAILY_WORK_STATES };

/** Gives a new account the demo sites, and returns the id of the first. */
async function launchOwner(page: Page, server: TestServer) {
  const records = buildDemoSites(TODAY);
  await launchApp(page, { records });
  await signIn(page, server, { email: createEmail('office'), name: 'Site office' });
  await expect(page.getByText('Synced')).toHaveCount(3);
  return records[0].id;
}

/** Leaves a paid owner on Members in `page`, and a member with `role` on Sites in `secondPage`. */
async function launchTeam({ page, secondPage, server }, role: 'Editor' | 'Viewer') {
  const projectId = await launchOwner(page, server);
  const email = createEmail('partner');
  await buyPlan(page);
  await page.goto(`/sites/${projectId}/members`);
  await inviteMember(page, email, role);
  await launchApp(secondPage);
  await signIn(secondPage, server, { email, name: 'Partner company' });
  await expect(secondPage.getByText('Synced', { exact: true })).toBeVisible();
  return projectId;
}

async function saveMemo(page: Page, text: string) {
  await page.getByText('No deliveries').click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox')).toBeHidden();
}

for (const [name, states] of Object.entries(PAID_SCENARIOS)) {
  test(name, async ({ page, server }) => {
    const projectId = await launchOwner(page, server);
    await buyPlan(page);
    await captureStates(page, name, states, projectId);
  });
}

test('first-launch', async ({ page, server }) => {
  await launchApp(page);
  await captureStates(page, 'first-launch', FIRST_LAUNCH_STATES);

  const email = createEmail();
  const steps = [
    fillField('account.email', email),
    pressControl('account.signIn.sendCode'),
    waitForText('account.signIn.codeTitle'),
    async (_page, t) =>
      fillField('account.signIn.code', await server.readSignInCode(email))(page, t),
    waitForText('account.signIn.nameTitle'),
  ];
  await captureStates(page, 'first-launch', { 'sign-in-name': { path: '/sign-in', steps } });
});

// The app reports this failure on the console, which the other fixtures do not allow.
baseTest('database', async ({ page }) => {
  await page.route('**/*.wasm', () => undefined);
  await launchApp(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capturePage(page, 'database-loading');

  await page.evaluate((key) => localStorage.setItem(key, 'invalid JSON'), SEED_CHANGES_KEY);
  await captureStates(page, 'database', {
    error: { path: '/', steps: [waitForText('common.loadFailed.title')] },
  });
});

desktopTest.describe(() => {
  desktopTest.skip(({ isMobile }) => isMobile, 'Only the PC client has these states.');

  desktopTest('desktop', async ({ page, context, host }) => {
    await launchDesktop(page);
    await waitForPrecache(page);
    host.publishRelease();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(getButton(page, 'Restart now')).toBeVisible();
    await capturePage(page, 'desktop-update');

    const newPage = await context.newPage();
    await newPage.goto('/');
    await expect(getButton(newPage, 'Use this window')).toBeVisible();
    await capturePage(newPage, 'desktop-other-window');
  });
});

test('account', async ({ page, server }) => {
  await captureStates(page, 'account', ACCOUNT_STATES, await launchOwner(page, server));
});

test('owner and viewer', async ({ page, secondPage, server }) => {
  const projectId = await launchTeam({ page, secondPage, server }, 'Viewer');
  await inviteMember(page, createEmail('foreman'), 'Editor');
  await page.goto(`/sites/${projectId}/new-instruction`);
  await page.getByText('Partner company').click();
  await page.getByLabel('Subject').fill('Keep gate B clear');
  await page.getByRole('button', { name: 'Issue instruction' }).click();
  await expect(secondPage.getByLabel('1 instruction is waiting for you').first()).toBeVisible();

  await captureStates(page, 'owner', OWNER_STATES, projectId);
  await captureStates(secondPage, 'viewer', VIEWER_STATES, projectId);
});

test('editor', async ({ page, secondPage, server }) => {
  const projectId = await launchTeam({ page, secondPage, server }, 'Editor');
  await secondPage.goto(`/sites/${projectId}/todos`);
  await expect(secondPage.getByText('No deliveries')).toBeVisible();
  await secondPage.context().setOffline(true);
  await saveMemo(secondPage, 'No deliveries before 9:00.');
  await page.goto(`/sites/${projectId}/todos`);
  await saveMemo(page, 'No deliveries on Friday.');
  await secondPage.context().setOffline(false);
  await page.getByText('No deliveries').click();
  await expect(page.getByText('Use this text')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.mouse.move(0, 0);
  await addPageStyles(page);
  await capturePage(page, 'editor-overwritten-text');

  await secondPage.context().setOffline(true);
  await saveMemo(secondPage, 'No deliveries before 9:00, or on Friday.');
  await page.goto(`/sites/${projectId}/members`);
  await runMemberAction(page, 'Partner company', 'Make viewer');
  await expect(page.getByText('is now a viewer')).toBeVisible();
  await secondPage.context().setOffline(false);
  await secondPage.getByRole('button', { name: 'Review' }).click();
  await expect(secondPage.getByText('What you entered is kept below')).toBeVisible();
  await addPageStyles(secondPage);
  await capturePage(secondPage, 'editor-sync-refused');
});

for (const { name, records, states } of GUEST_SCENARIOS) {
  guestTest(name, async ({ page }) => {
    await launchApp(page, { records });
    await expect(page.getByTestId('site-card').first()).toBeVisible();
    await captureStates(page, name, states, records[0].id);
  });
}
