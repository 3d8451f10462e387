// `npm run screenshots`: writes screenshots/<size>/<language>-<theme>/<scenario>-<state>.png.
import { createI18n } from '@Locales/i18n';
import { expect, type Page } from '@playwright/test';
import { buildProject, TODAY } from '@test/records';
import type { Change } from '@Types/changes';
import { type Language, LANGUAGES } from '@Types/language';

import { buildDemoSites } from '../../dev/demoSites';
import { launchApp } from '../support/fixtures';
import { buyPlan } from '../support/plan';
import { createEmail, signIn, test } from '../support/serverFixtures';
import { inviteMember } from '../support/team';
import {
  GUEST_STATES,
  LIST_STATES,
  OWNER_STATES,
  type ScreenStates,
  SITE,
  VIEWER_STATES,
} from './screenStates';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1440, height: 900 },
];
const POLL_INTERVAL_MILLIS = 300;
const NAME_FIELDS = ['name', 'subject', 'text', 'taskName', 'personName', 'fromName', 'toName'];
const LONG_NAME_SUFFIX = ' for the east wing and the underground car park, second phase';

interface Variant {
  width: number;
  height: number;
  language: Language;
  projectId: string;
}

function lengthenNames(record: Change): Change {
  const entries = Object.entries(record.fields).map(([field, value]) => [
    field,
    NAME_FIELDS.includes(field) ? `${value}${LONG_NAME_SUFFIX}` : value,
  ]);
  return { ...record, fields: Object.fromEntries(entries) };
}

/** Waits until no sheet or dialog is below the viewport or moves between two polls. */
async function waitForDialogs(page: Page) {
  let previousOffsets: number[] | undefined;
  await expect(async () => {
    const expectedOffsets = previousOffsets;
    previousOffsets = await page
      .getByRole('dialog')
      .evaluateAll((dialogs) =>
        dialogs.map((dialog) => dialog.getBoundingClientRect().top / innerHeight),
      );
    expect(previousOffsets).toEqual(expectedOffsets);
    expect(Math.max(...previousOffsets)).toBeLessThan(1);
  }).toPass({ intervals: [POLL_INTERVAL_MILLIS], timeout: 20_000 });
}

async function captureStates(page: Page, scenario: string, states: ScreenStates, variant: Variant) {
  const { width, height, language, projectId } = variant;
  const { t } = createI18n(language);
  const preferences = JSON.stringify({ state: { language }, version: 0 });
  await page.evaluate((json) => localStorage.setItem('preferences', json), preferences);

  for (const [name, [path, ...steps]] of Object.entries(states)) {
    const isRotated = path === SITE && width < height;
    await page.setViewportSize(isRotated ? { width: height, height: width } : { width, height });
    await page.goto(path.replace(':projectId', projectId));
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(page.getByLabel(t('common.loading'), { exact: true }).last()).toBeHidden();
    for (const runStep of steps) await runStep(page, t);
    // Moving the pointer away clears the hover state that a step's click leaves.
    await page.mouse.move(0, 0);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForDialogs(page);
      const directory = `screenshots/${width}x${height}/${language}-${colorScheme}`;
      await page.screenshot({ path: `${directory}/${scenario}-${name}.png` });
    }
    await page.context().setOffline(false);
  }
}

const EDGE_CASE_RECORDS = {
  'empty-site': [buildProject()],
  'long-names': buildDemoSites(TODAY).map(lengthenNames),
};

for (const size of SIZES) {
  test.describe(`${size.width}x${size.height}`, () => {
    const isPhone = size.width < size.height;
    test.use({ viewport: size, hasTouch: isPhone, isMobile: isPhone });

    for (const language of LANGUAGES) {
      test(language, async ({ page, secondPage, server }) => {
        const records = buildDemoSites(TODAY);
        const variant = { ...size, language, projectId: records[0].id };
        const viewerEmail = createEmail('partner');

        await launchApp(page, { records });
        await signIn(page, server, { email: createEmail('office'), name: 'Site office' });
        await buyPlan(page);
        await page.goto(`/sites/${variant.projectId}/members`);
        await inviteMember(page, viewerEmail, 'Viewer');
        await captureStates(page, 'owner', OWNER_STATES, variant);

        await launchApp(secondPage);
        await captureStates(secondPage, 'guest', GUEST_STATES, variant);

        await secondPage.evaluate(() => localStorage.removeItem('preferences'));
        await signIn(secondPage, server, { email: viewerEmail, name: 'Partner company' });
        await expect(secondPage.getByText('Riverside Clinic')).toBeVisible();
        await captureStates(secondPage, 'viewer', VIEWER_STATES, variant);
      });

      for (const [scenario, records] of Object.entries(EDGE_CASE_RECORDS)) {
        test(`${language} ${scenario}`, async ({ page }) => {
          const variant = { ...size, language, projectId: records[0].id };
          await launchApp(page, { records });
          await expect(page.getByText('Riverside Clinic')).toBeVisible();
          await captureStates(page, scenario, LIST_STATES, variant);
        });
      }
    }
  });
}
