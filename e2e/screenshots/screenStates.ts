import type { Page } from '@playwright/test';
import { TODAY } from '@test/records';
import type { TFunction } from 'i18next';

import { getBar } from '../support/gantt';
import { createEmail } from '../support/serverFixtures';

type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** A path, in which `SITE` stands for a demo site's, and the steps that lead to the state. */
export type ScreenStates = Record<string, [path: string, ...steps: Step[]]>;

export const SITE = '/sites/:projectId';

const SCHEDULE_CSV = [
  'WBS,Name,Start,End,Predecessors',
  '1,Excavation,2027-03-01,2027-03-03,',
  '2,Rebar,2027-03-03,2027-03-06,1',
].join('\n');

function pressButton(key: string): Step {
  return (page, t) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
}

function pressText(text: string): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().click();
}

function chooseFile(name: string, content: string): Step {
  return async (page, t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton('fileImport.chooseFile')(page, t);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  };
}

const openTaskEditor: Step = (page) => getBar(page, 'Underslab drains').click();

const goOffline: Step = (page) => page.context().setOffline(true);

const chooseRain: Step = (page, t) =>
  page.getByRole('radio', { name: t('dailyReports.weather.rain'), exact: true }).click();

const requestSignInCode: Step = async (page, t) => {
  await page.getByLabel(t('account.email')).fill(createEmail());
  await pressButton('account.signIn.sendCode')(page, t);
  await page.getByLabel(t('account.signIn.code')).waitFor();
};

export const GUEST_STATES: ScreenStates = {
  sites: ['/'],
  today: ['/today'],
  todos: ['/todos'],
  settings: ['/settings'],
  'new-site': ['/new-site'],
  'new-site-invalid': ['/new-site', pressButton('sites.new.submit')],
  import: ['/import'],
  'import-preview': ['/import', chooseFile('Depot.csv', SCHEDULE_CSV)],
  'import-error': ['/import', chooseFile('Depot.xml', '<Project><Tasks>')],
  'sign-in': ['/sign-in'],
  'sign-in-code': ['/sign-in', requestSignInCode],
  plan: ['/plan?reason=criticalPath'],
  about: ['/about'],
  'missing-site': [`${SITE}/settings`],
};

export const VIEWER_STATES: ScreenStates = {
  sites: ['/'],
  'site-menu': ['/', pressButton('sites.menu.open')],
  today: ['/today'],
  gantt: [SITE],
  'task-editor': [SITE, openTaskEditor],
  status: [`${SITE}/status`],
  'daily-reports': [`${SITE}/daily-reports`],
  'daily-report-saved': [`${SITE}/daily-reports/2027-01-19`],
  instructions: [`${SITE}/instructions`],
  instruction: [`${SITE}/instructions`, pressText('Add spacers, grid C')],
  report: [`${SITE}/report`],
  members: [`${SITE}/members`],
};

export const OWNER_STATES: ScreenStates = {
  ...VIEWER_STATES,
  'site-delete': ['/', pressButton('sites.menu.open'), pressButton('sites.delete.action')],
  'site-edit': [`${SITE}/edit`],
  'site-duplicate': [`${SITE}/duplicate`],
  create: ['/today', pressButton('common.add')],
  'gantt-menu': [SITE, pressButton('gantt.toolbar.more')],
  'daily-report': [`${SITE}/daily-reports/${TODAY}`],
  'rain-day': [`${SITE}/daily-reports/${TODAY}`, chooseRain, pressButton('status.rainDay.offer')],
  'new-instruction': [`${SITE}/new-instruction`],
  todos: ['/todos'],
  'todo-editor': ['/todos/edit'],
  workload: [`${SITE}/workload`],
  invite: [`${SITE}/members`, pressButton('members.invite.title')],
  settings: ['/settings'],
  'site-settings': [`${SITE}/settings`],
  calendar: [`${SITE}/calendar`],
  'work-types': [`${SITE}/categories/workType`],
  account: ['/account'],
  sync: ['/sync'],
  plan: ['/plan'],
  'sites-offline': ['/', goOffline],
  'sync-offline': ['/sync', goOffline],
};

/** The screens that list a site's records. */
export const LIST_STATES: ScreenStates = {
  sites: ['/'],
  today: ['/today'],
  todos: ['/todos'],
  gantt: [SITE],
  status: [`${SITE}/status`],
  'daily-reports': [`${SITE}/daily-reports`],
  'daily-report': [`${SITE}/daily-reports/${TODAY}`],
  instructions: [`${SITE}/instructions`],
  workload: [`${SITE}/workload`],
  report: [`${SITE}/report`],
  'work-types': [`${SITE}/categories/workType`],
};
