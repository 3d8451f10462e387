import { buildProject, buildTask } from '@test/records';

import { expect, launchApp } from './support/fixtures';
import { buyPlan, setBillingMode } from './support/plan';
import { createEmail, signIn, test } from './support/serverFixtures';

function buildLateSite(name: string, start: string) {
  const project = buildProject({ name });
  return [project, buildTask(project, { start, durationDays: 20 })];
}

test('a paid plan lists the most delayed site first @acceptance-7', async ({ page, server }) => {
  const records = [
    ...buildLateSite('Oak Street House', '2027-01-19'),
    ...buildLateSite('Riverside Clinic', '2027-01-13'),
  ];
  const cards = page.getByTestId('site-card');
  const getCardTop = async (text: string) =>
    (await cards.filter({ hasText: text }).boundingBox()).y;
  const isMostDelayedFirst = async () =>
    (await getCardTop('5 days behind')) < (await getCardTop('1 day behind'));
  await launchApp(page, { records });
  await signIn(page, server, { email: createEmail(), name: 'Aiko' });
  expect(await isMostDelayedFirst()).toBe(false);

  await buyPlan(page);

  await expect.poll(isMostDelayedFirst).toBe(true);
});

test('"+" opens the Plan screen on a free plan with 3 sites @acceptance-8', async ({
  page,
  server,
}) => {
  await launchApp(page, { records: [buildProject(), buildProject(), buildProject()] });
  await signIn(page, server, { email: createEmail(), name: 'Aiko' });

  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
  await expect(page.getByText('The free plan covers 3 sites.')).toBeVisible();
});

test("only a completed purchase upgrades the account's other device @plans", async ({
  page,
  secondPage,
  server,
}) => {
  const email = createEmail();
  const upgradeButton = page.getByRole('button', { name: 'Upgrade', exact: true });
  await launchApp(page);
  await signIn(page, server, { email, name: 'Aiko' });
  await launchApp(secondPage);
  await signIn(secondPage, server, { email });
  await secondPage.goto('/plan');
  await page.goto('/plan');

  await setBillingMode(page, 'cancel');
  await upgradeButton.click();
  await expect(page.getByText('Purchase cancelled.')).toBeVisible();
  await setBillingMode(page, 'fail');
  await upgradeButton.click();
  await expect(page.getByText('The purchase did not go through.')).toBeVisible();
  await expect(secondPage.getByRole('heading', { name: 'Free plan' })).toBeVisible();

  await setBillingMode(page, 'grant');
  await upgradeButton.click();
  await expect(secondPage.getByRole('heading', { name: 'Paid plan' })).toBeVisible();
});
