import { DARK_THEME } from '@Constants/theme';
import { enterText, pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import {
  buildCategory,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { screen } from '@testing-library/react-native';
import { sortByOrder } from '@Utils/collections';

const project = buildProject();
const user = buildUser();
const viewerOptions = {
  user,
  records: [
    { ...project, fields: { ownerId: buildUser().id } },
    buildMembership(project, user, { role: 'viewer' }),
    buildCategory('workType', project),
  ],
};

async function openProjectScreen(name, { records = [], ...options } = {}) {
  const app = await renderApp({ ...options, records: [project, ...records] });
  await openScreen(name, { projectId: project.id, type: 'workType' });
  return app;
}

describe('Settings', () => {
  async function openSettings(options) {
    const app = await renderApp(options);
    await pressControl('Settings', 'tab');
    return app;
  }

  it.each([
    ['Sign in', 'SignIn', {}],
    [/^Plan/, 'Plan', {}],
    ['About', 'About', {}],
    ['Account: Site office', 'Account', { user }],
    [/^Sync/, 'Sync', { user }],
    ['Riverside Clinic', 'ProjectSettings', { records: [project] }],
  ])('leads from %s to %s', async (label, expectedRoute, options) => {
    await openSettings(options);

    await pressControl(label);

    expect(getRouteName()).toBe(expectedRoute);
  });

  it('shows the sync state in its row', async () => {
    await openSettings({ user, records: [project] });

    expect(screen.getByRole('button', { name: /^Sync/ })).toHaveTextContent(/1 change waiting/);
  });

  it("keeps the guest's name after a restart", async () => {
    const { restartApp } = await openSettings();
    await pressControl(/^Your name/);
    await enterText('Name', ' Sato ');
    await pressControl('Save');

    await restartApp();
    await pressControl('Settings', 'tab');

    expect(screen.getByText('Sato')).toBeOnTheScreen();
  });

  it('applies a language at once', async () => {
    await openSettings();

    await pressControl(/^Language/);
    await pressControl('日本語', 'radio');

    expect(screen.getByText('言語')).toBeOnTheScreen();
  });

  it('applies a theme at once', async () => {
    await openSettings();

    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');

    expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_THEME.colors.text });
  });
});

describe('project settings', () => {
  const location = { lat: 35.68124, lon: 139.76712 };

  it('makes a report field required', async () => {
    const { readRecords } = await openProjectScreen('ProjectSettings');

    await pressControl('Headcount', 'switch');

    expect(await readRecords('project')).toMatchObject([{ requiredReportFields: ['headcount'] }]);
  });

  it('asks for the location only on a tap, and stores it', async () => {
    const services = { getCurrentLocation: jest.fn(async () => location) };
    const { readRecords } = await openProjectScreen('ProjectSettings', { services });
    expect(services.getCurrentLocation).not.toHaveBeenCalled();

    await pressControl('Use my current location');

    expect(await readRecords('project')).toMatchObject([{ location }]);
  });

  it.each([
    ['a refusal', async () => null, /^Location access is off/],
    ['a missing fix', () => Promise.reject(new Error('No fix')), /could not be found/],
  ])('explains %s without an error', async (_description, getCurrentLocation, expectedText) => {
    await openProjectScreen('ProjectSettings', { services: { getCurrentLocation } });

    await pressControl('Use my current location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes the location', async () => {
    const records = [{ ...project, fields: { location } }];
    const { readRecords } = await openProjectScreen('ProjectSettings', { records });

    await pressControl('Remove location');

    expect(await readRecords('project')).toMatchObject([{ location: null }]);
  });

  it.each([
    ['ProjectSettings', /Name and colour|current location/],
    ['ProjectCalendar', /national holidays/],
    ['Categories', /Add a work type|Concrete/],
  ])('shows a viewer no edit control on %s', async (routeName, name) => {
    await openProjectScreen(routeName, viewerOptions);

    expect(screen.getByText(/You are a viewer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('work types', () => {
  const concrete = buildCategory('workType', project);
  const records = [concrete, buildTask(project, { workTypeId: concrete.id })];

  it('adds one with a colour', async () => {
    const { readRecords } = await openProjectScreen('Categories');

    await pressControl('Add a work type');
    await enterText('Name', 'Roofing');
    await pressControl('Purple', 'radio');
    await pressControl('Save');

    expect(await readRecords('workType')).toMatchObject([{ name: 'Roofing', color: '#8348D6' }]);
  });

  it('renames one', async () => {
    await openProjectScreen('Categories', { records });

    await pressControl(/^Concrete/);
    await enterText('Name', 'Screed');
    await pressControl('Save');

    expect(screen.getByText('Screed')).toBeOnTheScreen();
  });

  it('refuses a repeated name at the field', async () => {
    await openProjectScreen('Categories', { records });

    await pressControl('Add a work type');
    await enterText('Name', 'concrete');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This name is already in the list.');
  });

  it('moves one up', async () => {
    const roofing = buildCategory('workType', project, { name: 'Roofing' });
    const { readRecords } = await openProjectScreen('Categories', { records: [concrete, roofing] });

    await pressControl('Reorder');
    await pressControl('Move up: Roofing');

    expect(sortByOrder(await readRecords('workType'))[0].name).toBe('Roofing');
  });

  it('deletes one after saying how many tasks use it', async () => {
    await openProjectScreen('Categories', { records });
    await pressControl('Delete: Concrete');
    expect(screen.getByText(/^1 task uses it/)).toBeOnTheScreen();

    await pressControl('Delete');

    expect(screen.getByText('No work types yet')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  const tasks = [buildTask(project), buildTask(project, { start: '2027-01-25' })];
  const records = [...tasks, buildDependency(...tasks)];

  async function addRainDay() {
    await pressControl('Thursday, 21 January');
    await pressControl('Rain day');
    await pressControl('Save');
  }

  it('says what a holiday did to the finish', async () => {
    await openProjectScreen('ProjectCalendar', { records });

    await addRainDay();

    expect(screen.getByText('The finish moves from 29 Jan to 1 Feb')).toBeOnTheScreen();
  });

  it('undoes a holiday together with the tasks that it moved', async () => {
    const { readRecords } = await openProjectScreen('ProjectCalendar', { records });
    await addRainDay();

    await pressControl('Undo');

    expect(await readRecords('calendarException')).toEqual([]);
    expect((await readRecords('task')).map((task) => task.propagatedStart)).toEqual([null, null]);
  });

  it('makes a day off an extra working date', async () => {
    const { readRecords } = await openProjectScreen('ProjectCalendar');

    await pressControl('Saturday, 23 January, Day off');
    await pressControl('Save');

    expect(await readRecords('calendarException')).toMatchObject([
      { date: '2027-01-23', isWorking: true },
    ]);
  });

  it('removes a holiday', async () => {
    const { readRecords } = await openProjectScreen('ProjectCalendar');
    await addRainDay();

    await pressControl('Thursday, 21 January, Holiday');
    await pressControl('Follow the work week again');

    expect(await readRecords('calendarException')).toEqual([]);
  });

  it("adds Japan's national holidays in one tap", async () => {
    await openProjectScreen('ProjectCalendar');

    await pressControl(/^Add Japan's national holidays/);

    expect(screen.getByText('31 holidays added')).toBeOnTheScreen();
  });

  it('refuses to switch off the last working weekday', async () => {
    await openProjectScreen('ProjectCalendar', {
      records: [{ ...project, fields: { workWeek: [1, 2] } }],
    });

    await pressControl('Monday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('The week needs at least one working day.');
  });
});
