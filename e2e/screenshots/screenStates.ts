import { TODAY } from '@test/records';

import { drawDependency } from '../support/gantt';
import { setBillingMode } from '../support/plan';
import { createEmail } from '../support/serverFixtures';
import { GANTT_PATH, type ScreenState, type ScreenStates } from './captureStates';
import { LONG_NAME_SUFFIX } from './scenarioRecords';
import {
  chooseFile,
  failRequests,
  fillField,
  goOffline,
  ignoreErrorReports,
  pressBar,
  pressControl,
  pressLabel,
  pressText,
  scrollToEnd,
  type Step,
  waitForText,
  waitForToastToHide,
} from './steps';

const PHONE_WIDTHS = [360, 390];

function createState(path: string, ...steps: Step[]): ScreenState {
  return { path, steps };
}

function extendState(state: ScreenState, ...steps: Step[]): ScreenState {
  return { ...state, steps: [...state.steps, ...steps] };
}

/** The end of a page that is too long for a phone. */
function scrollState(state: ScreenState): ScreenState {
  return { ...extendState(state, scrollToEnd), widths: PHONE_WIDTHS };
}

const sites = createState('/');
const siteMenu = extendState(sites, pressLabel(/^Menu: Riverside Clinic/));
const today = createState('/today');
const todos = createState('/todos');
const todoEditor = createState('/todos/edit');
const settings = createState('/settings');
const account = createState('/account');
const sync = createState('/sync');
const plan = createState('/plan');
const newSite = createState('/new-site');
const signIn = createState('/sign-in');
const signInCode = extendState(
  signIn,
  (page, t) => fillField('account.email', createEmail())(page, t),
  pressControl('account.signIn.sendCode'),
  waitForText('account.signIn.codeTitle'),
);
const fileImport = createState('/import');
const importPreview = extendState(
  fileImport,
  chooseFile('Depot.csv', [
    'WBS,Name,Start,End,Predecessors',
    '1,Excavation,2027-03-01,2027-03-03,',
    '2,Rebar,2027-03-03,2027-03-06,1',
    '3,Pour slab,2027-03-08,2027-03-09,9',
  ]),
  waitForText('fileImport.submit', { count: 3 }),
);
const gantt = createState(GANTT_PATH);
const ganttMenu = extendState(gantt, pressControl('gantt.toolbar.more'));
const taskEditor = extendState(gantt, pressBar('Underslab drains'));
const status = createState(`${GANTT_PATH}/status`);
const dailyReports = createState(`${GANTT_PATH}/daily-reports`);
const dailyReport = createState(`${GANTT_PATH}/daily-reports/${TODAY}`);
const savedDailyReport = createState(`${GANTT_PATH}/daily-reports/2027-01-19`);
const instructions = createState(`${GANTT_PATH}/instructions`);
const instruction = extendState(instructions, pressText('Add spacers, grid C'));
const newInstruction = createState(`${GANTT_PATH}/new-instruction`);
const siteTodos = createState(`${GANTT_PATH}/todos`);
const workload = createState(`${GANTT_PATH}/workload`);
const report = createState(`${GANTT_PATH}/report`);
const members = createState(`${GANTT_PATH}/members`);
const invite = extendState(members, pressControl('members.invite.title'));
const siteSettings = createState(`${GANTT_PATH}/settings`);
const calendar = createState(`${GANTT_PATH}/calendar`);
const calendarDate = extendState(calendar, pressLabel(/22 January/));
const workTypes = createState(`${GANTT_PATH}/categories/workType`);

export const FIRST_LAUNCH_STATES: ScreenStates = {
  sites,
  today,
  todos,
  settings,
  'settings-name': extendState(settings, pressControl('settings.name.title')),
  'settings-language': extendState(settings, pressControl('settings.language')),
  'settings-theme': extendState(settings, pressControl('settings.theme.title')),
  about: createState('/about'),
  'new-site': newSite,
  'new-site-end': scrollState(newSite),
  'new-site-invalid': { ...newSite, messageSteps: [pressControl('sites.new.submit')] },
  'date-picker': { ...newSite, dialogSteps: [pressControl('sites.form.startDate')] },
  import: fileImport,
  'import-preview': importPreview,
  'import-tasks': extendState(importPreview, pressLabel(/^Tasks$/)),
  'import-changes': extendState(importPreview, pressControl('fileImport.tabs.warnings')),
  'import-columns': extendState(importPreview, pressControl('fileImport.tabs.columns')),
  'import-date-order': extendState(
    fileImport,
    chooseFile('Depot.csv', ['Name,Start,End', 'Excavation,3/4/2027,5/6/2027']),
    waitForText('fileImport.dateOrder.explanation'),
  ),
  'import-no-dates': extendState(
    fileImport,
    chooseFile('Depot.csv', ['Name,Duration', 'Excavation,3']),
    waitForText('fileImport.submit', { count: 1 }),
  ),
  'import-no-year': extendState(
    fileImport,
    chooseFile('Depot.csv', ['Name,Start,End', 'Excavation,15 Mar,18 Mar']),
    waitForText('fileImport.submit', { count: 1 }),
  ),
  'import-error': extendState(
    fileImport,
    chooseFile('Depot.xml', ['<Project><Tasks>']),
    waitForText('fileImport.failed'),
  ),
  'sign-in': signIn,
  'sign-in-invalid': { ...signIn, messageSteps: [pressControl('account.signIn.sendCode')] },
  'sign-in-code': signInCode,
  account,
  plan: createState('/plan?reason=criticalPath'),
  'missing-site': createState('/sites/deleted/settings'),
  'missing-page': createState('/no-such-page'),
};

/** The screens that list a site's records. */
export const LIST_STATES: ScreenStates = {
  sites,
  today,
  todos,
  gantt,
  status,
  'daily-reports': dailyReports,
  'daily-report': dailyReport,
  instructions,
  workload,
  report,
  'work-types': workTypes,
};

export const LONG_NAME_STATES: ScreenStates = {
  ...LIST_STATES,
  'site-menu': siteMenu,
  'task-editor': extendState(gantt, pressBar(`Underslab drains${LONG_NAME_SUFFIX}`)),
  instruction,
  'site-settings': siteSettings,
};

export const LARGE_SITE_STATES: ScreenStates = {
  today,
  todos,
  gantt,
  'daily-report': extendState(dailyReport, scrollToEnd),
  workload,
  'workload-cell': extendState(workload, pressLabel(/, 15 h/)),
  members,
  plan: createState('/plan?reason=rowLimit'),
};

export const LOCKED_SITE_STATES: ScreenStates = {
  sites: extendState(sites, scrollToEnd),
  gantt,
  'task-editor': taskEditor,
  'daily-report': dailyReport,
  'site-todos': siteTodos,
  'site-settings': siteSettings,
  calendar,
  plan: createState('/plan?reason=projectLimit'),
};

export const SITE_STATES: ScreenStates = {
  sites,
  sort: extendState(sites, pressControl('sites.sort.title')),
  'no-match': extendState(
    sites,
    pressControl('sites.search.open'),
    fillField('sites.search.label', 'Depot'),
  ),
  menu: siteMenu,
  delete: extendState(siteMenu, pressControl('sites.delete.action')),
  edit: createState(`${GANTT_PATH}/edit`),
  duplicate: createState(`${GANTT_PATH}/duplicate`),
  settings: siteSettings,
  'settings-end': scrollState(siteSettings),
  'work-types': workTypes,
  'work-types-reorder': extendState(workTypes, pressControl('projectSettings.categories.reorder')),
  'work-type-edit': extendState(workTypes, pressText('Carpentry')),
  'work-type-delete': {
    ...workTypes,
    dialogSteps: [pressControl('projectSettings.categories.delete', { name: 'Carpentry' })],
  },
  groups: createState(`${GANTT_PATH}/categories/group`),
  workload,
  report,
  'report-end': scrollState(report),
  'report-pages': {
    ...extendState(report, pressControl('report.preview.enlarge')),
    widths: PHONE_WIDTHS,
  },
  'report-csv': extendState(report, pressControl('report.csv.button')),
  calendar,
  'calendar-date': calendarDate,
  'calendar-saved': extendState(
    calendarDate,
    pressControl('common.save'),
    waitForText('common.undo'),
  ),
};

export const SCHEDULE_STATES: ScreenStates = {
  gantt,
  'gantt-row': extendState(gantt, pressText('Underslab drains')),
  'gantt-new-row': extendState(gantt, pressControl('gantt.toolbar.addRow')),
  'gantt-filter': extendState(gantt, pressControl('gantt.filter.title')),
  'gantt-zoom': { ...extendState(gantt, pressLabel(/^Day$/)), widths: [360] },
  'gantt-menu': ganttMenu,
  'gantt-menu-end': extendState(ganttMenu, pressControl('gantt.colorBy.workType'), scrollToEnd),
  'gantt-shortcuts': {
    ...extendState(gantt, pressControl('taskTable.shortcuts.title')),
    widths: [1440],
  },
  'gantt-cycle': {
    ...gantt,
    messageSteps: [
      (page) => drawDependency(page, 'Pour slab', 'Underslab drains'),
      waitForText('common.editErrors.cycle'),
    ],
    widths: PHONE_WIDTHS,
  },
  'task-editor': taskEditor,
  'task-editor-end': extendState(taskEditor, scrollToEnd),
  'task-milestone': extendState(gantt, pressBar('Slab inspection')),
  'task-work-type': extendState(taskEditor, pressControl('taskEditor.workType.label')),
  'task-assignee': extendState(taskEditor, pressControl('taskEditor.assignees.add')),
  'task-predecessor': extendState(taskEditor, pressControl('taskEditor.predecessors.add')),
  status,
  'status-end': scrollState(status),
  'baseline-replace': { ...status, dialogSteps: [pressControl('status.baseline.replace')] },
  reschedule: extendState(status, pressControl('status.reschedule.title')),
  // These change what later states would show, so they come last.
  'gantt-critical-path': extendState(gantt, pressControl('gantt.criticalPath')),
  'gantt-progress-line': extendState(
    ganttMenu,
    pressControl('status.progressLine'),
    pressControl('common.close'),
  ),
};

export const DAILY_WORK_STATES: ScreenStates = {
  today,
  'day-off': extendState(today, pressLabel(/23 January/)),
  create: extendState(today, pressControl('common.add')),
  'create-for-site': extendState(
    today,
    pressControl('common.add'),
    pressControl('sites.create.dailyReports'),
  ),
  todos,
  'site-todos': siteTodos,
  'todo-new': todoEditor,
  'todo-site': extendState(todoEditor, pressControl('todos.personal')),
  'todo-edit': extendState(todos, pressText('Book the concrete pump')),
  'memo-edit': extendState(siteTodos, pressText('No deliveries')),
  discard: {
    ...extendState(todoEditor, fillField('todos.todo.textLabel', 'Order sand')),
    dialogSteps: [pressControl('common.back')],
  },
  instructions,
  instruction,
  'instruction-receipt': {
    ...instruction,
    dialogSteps: [pressControl('instructions.record.action')],
  },
  'instruction-withdraw': {
    ...instruction,
    dialogSteps: [pressControl('instructions.withdraw.action')],
  },
  'instruction-new': newInstruction,
  'instruction-invalid': {
    ...newInstruction,
    messageSteps: [pressControl('instructions.form.submit')],
  },
  reports: dailyReports,
  report: dailyReport,
  'report-invalid': { ...dailyReport, messageSteps: [pressControl('dailyReports.save')] },
  'report-add-task': extendState(dailyReport, pressControl('dailyReports.addTask')),
  'report-saved': savedDailyReport,
  'report-saved-end': scrollState(savedDailyReport),
  'report-delete': {
    ...extendState(savedDailyReport, scrollToEnd),
    dialogSteps: [pressControl('dailyReports.delete.action')],
  },
  'rain-day': extendState(
    dailyReport,
    (page) => page.getByRole('radio', { name: 'Rain' }).click(),
    pressControl('status.rainDay.offer'),
  ),
  // The rain day's choice of weather has left a draft.
  'report-draft': dailyReport,
  'today-draft': today,
  'todo-done': {
    ...todos,
    messageSteps: [
      (page) => page.getByRole('checkbox').first().click(),
      waitForText('todos.markedDone'),
    ],
  },
};

/** An account on the free plan. */
export const ACCOUNT_STATES: ScreenStates = {
  settings,
  profile: account,
  name: extendState(account, pressControl('account.changeName')),
  'sign-out': { ...account, dialogSteps: [pressControl('account.signOut.action')] },
  delete: extendState(account, pressControl('account.deletion.action')),
  plan,
  'plan-sales': extendState(
    plan,
    failRequests(/purchase/, 503, 'purchase_unavailable'),
    pressControl('plan.actions.upgrade'),
    waitForText('plan.sales.title'),
  ),
  'plan-failed': {
    ...extendState(plan, (page) => setBillingMode(page, 'fail')),
    messageSteps: [pressControl('plan.actions.upgrade'), waitForText('plan.outcome.failed')],
  },
  sync: extendState(sync, waitForText('sync.badge.synced')),
  'sites-offline': extendState(sites, goOffline, waitForText('sync.badge.offline')),
  'sync-offline': extendState(sync, goOffline, waitForText('sync.badge.offline')),
  'members-offline': extendState(members, goOffline, waitForText('members.offline')),
  'sync-pending': extendState(
    todos,
    goOffline,
    pressLabel('Book the concrete pump'),
    (page, t) => page.getByRole('tab', { name: t('navigation.tabs.Sites') }).click(),
    pressControl('sync.badge.pending', { count: 1 }),
    waitForToastToHide,
  ),
  'sync-failed': {
    ...extendState(sync, ignoreErrorReports, failRequests(/\/sync\//, 503, 'service_unavailable')),
    messageSteps: [pressControl('sync.syncNow'), waitForText('sync.toasts.failed')],
  },
  'session-expired': extendState(
    sync,
    goOffline,
    failRequests(/\/sync\//, 401, 'session_expired'),
    (page) => page.context().setOffline(false),
    waitForText('sync.badge.sessionExpired'),
    waitForToastToHide,
  ),
};

export const OWNER_STATES: ScreenStates = {
  plan,
  members,
  invite,
  'invite-invalid': { ...invite, messageSteps: [pressControl('members.invite.send')] },
  member: extendState(members, pressText('Partner company')),
  transfer: {
    ...members,
    dialogSteps: [pressText('Partner company'), pressControl('members.actions.transfer.label')],
  },
};

export const VIEWER_STATES: ScreenStates = {
  sites,
  'site-menu': siteMenu,
  today,
  gantt,
  'task-editor': taskEditor,
  status,
  'daily-reports': dailyReports,
  'daily-report': savedDailyReport,
  'daily-report-missing': dailyReport,
  instructions,
  instruction: extendState(instructions, pressText('Keep gate B clear')),
  members,
  leave: { ...members, dialogSteps: [pressControl('members.actions.leave.label')] },
  'missing-feature': siteTodos,
};
