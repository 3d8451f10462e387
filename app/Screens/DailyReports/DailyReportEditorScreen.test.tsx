import { applyChanges } from '@Database/applyChanges';
import { Database } from '@Database/Database';
import { buildDailyReport, buildOverwrittenNotes, buildReportEntry } from '@test/dailyRecords';
import { enterText, moveSlider, pressControl } from '@test/phone/actions';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import { buildMembership, buildProject, buildTask, buildUser, MONDAY, TODAY } from '@test/records';
import { fireEvent, screen } from '@testing-library/react-native';
import { deriveCalendarExceptionId } from '@Utils/ids';
import { Platform } from 'react-native';

const project = buildProject();
const rebar = buildTask(project, { name: 'Rebar', progress: 40 });

async function openEditor(records = [project, rebar], user = undefined) {
  const app = await renderApp({ records, user });
  await openScreen('DailyReportEditor', { projectId: records[0].id, date: TODAY });
  return app;
}

function buildTasks(count) {
  return Array.from({ length: count }, (_, index) => buildTask(project, { name: `Bay ${index}` }));
}

describe('the report editor', () => {
  test('a slider saved at 60 shows on the Gantt bar @acceptance-5', async () => {
    await openEditor();

    await moveSlider('Progress: Rebar', 60);
    await pressControl('Save report');
    await openScreen('Gantt', { projectId: project.id });

    expect(await screen.findByLabelText('Rebar, 18 – 22 Jan, 60% done')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('VoiceOver raises a slider by one step', async () => {
      await openEditor();
      const slider = await screen.findByRole('adjustable');

      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
      await flushUpdates();

      expect(slider).toHaveAccessibilityValue({ text: '45%' });
    });
  }

  test('a missing required field is named, and nothing is saved', async () => {
    const app = await openEditor([buildProject({ requiredReportFields: ['weather'] })]);

    await pressControl('Save report');

    expect(screen.getByText('Choose the weather.')).toBeOnTheScreen();
    expect(await app.readRecords('dailyReport')).toEqual([]);
  });

  test('a temperature out of range is named, and stays as typed', async () => {
    await openEditor();
    await enterText('Temperature (°C)', '85');

    await pressControl('Save report');

    expect(screen.getByText('Enter a number from -60 to 60.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('85')).toBeOnTheScreen();
  });

  test('a half-written report survives a restart', async () => {
    const app = await openEditor();
    await pressControl('Rain', 'radio');
    await moveSlider('Progress: Rebar', 55);
    await enterText('Notes', 'Pump delayed');

    await app.restartApp();
    await pressControl('Today', 'tab');
    await pressControl('Finish report: Riverside Clinic');

    expect(screen.getByRole('radio', { name: 'Rain' })).toBeChecked();
    expect(screen.getByText('55%')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Pump delayed')).toBeOnTheScreen();
  });

  test('discarding the draft returns to the saved values', async () => {
    await openEditor([project, buildDailyReport(project, { notes: 'Crane at 8' })]);
    await enterText('Notes', 'Wrong site');

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.getByDisplayValue('Crane at 8')).toBeOnTheScreen();
    expect(screen.queryByText('Discard draft')).toBeNull();
  });

  test('one tap takes over the numbers of the previous report', async () => {
    const numbers = { tempC: 6, headcount: 14 };
    const app = await openEditor([
      project,
      buildDailyReport(project, { date: MONDAY, ...numbers }),
    ]);

    await pressControl('Same as 18 Jan: 6 °C · 14 people');
    await pressControl('Save report');

    expect(await app.readRecords('dailyReport')).toMatchObject([numbers, numbers]);
  });

  test('a task that is not active is found by search', async () => {
    await openEditor([project, buildTask(project, { name: 'Roof sheets', start: '2027-03-01' })]);

    await pressControl('Add a task');
    await enterText('Find a task to add', 'roof');
    await pressControl(/Roof sheets/, 'radio');

    expect(screen.getByLabelText('Progress: Roof sheets')).toBeOnTheScreen();
  });

  test('only the cards near the viewport are rendered for hundreds of tasks', async () => {
    await openEditor([project, ...buildTasks(300)]);

    await pressControl('Show all 300');

    expect(screen.getByText('Bay 10')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Bay /).length).toBeLessThan(50);
  });

  test('tomorrow cannot be chosen', async () => {
    await openEditor();

    expect(screen.getByRole('button', { name: 'Thursday, 21 January' })).toBeDisabled();
  });

  test('a report is deleted after a question', async () => {
    const app = await openEditor([project, buildDailyReport(project)]);

    await pressControl('Delete report');
    await pressControl('Delete');

    expect(await app.readRecords('dailyReport')).toEqual([]);
  });

  test('a report can be deleted on a site past the free limit', async () => {
    const newestProject = buildProject({ createdAt: '2027-01-05T00:00:00.000Z' });
    const olderProjects = [buildProject(), buildProject(), buildProject()];
    const app = await openEditor([
      newestProject,
      ...olderProjects,
      buildDailyReport(newestProject),
    ]);

    await pressControl('Delete report');
    await pressControl('Delete');

    expect(await app.readRecords('dailyReport')).toEqual([]);
  });

  test("a colleague's report names its author", async () => {
    const user = buildUser();
    const colleague = buildUser({ displayName: 'Ken Mori' });
    const site = buildProject({ ownerId: user.id });

    await openEditor(
      [site, buildMembership(site, colleague), buildDailyReport(site, { authorId: colleague.id })],
      user,
    );

    expect(screen.getByText('Written by Ken Mori')).toBeOnTheScreen();
  });

  test('a viewer sees why a day without a report is closed', async () => {
    const site = buildProject({ ownerId: buildUser().id });
    const closure = {
      type: 'calendarException',
      id: deriveCalendarExceptionId(site.id, TODAY),
      fields: { projectId: site.id, date: TODAY, reason: 'Rain' },
    };

    await openEditor([site, closure], buildUser());

    expect(screen.getByText('Site closed: Rain')).toBeOnTheScreen();
  });

  test('a viewer reads the report without edit controls', async () => {
    const user = buildUser();
    const sharedProject = buildProject({ ownerId: buildUser().id });
    const task = buildTask(sharedProject);
    const report = buildDailyReport(sharedProject);
    const entry = buildReportEntry(report, task, { progress: 25 });
    const membership = buildMembership(sharedProject, user, { role: 'viewer' });

    await openEditor([sharedProject, membership, task, report, entry], user);

    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Progress: |Save report|Add a task|Notes/)).toBeNull();
    expect(screen.queryByText('Delete report')).toBeNull();
  });
});

describe('notes that a colleague saves while a draft has its own', () => {
  async function openWithColleagueNotes() {
    const app = await openEditor();
    await enterText('Notes', 'Pump delayed');
    const database = await Database.open(app.connection);
    const report = buildDailyReport(project, { notes: 'Crane at 8' });
    await database.write((transaction) => applyChanges(transaction, [report]));
    await app.restartApp();
    await openScreen('DailyReportEditor', { projectId: project.id, date: TODAY });
    return app;
  }

  test('are not overwritten without a choice', async () => {
    const app = await openWithColleagueNotes();

    await pressControl('Save report');

    expect(await app.readRecords('dailyReport')).toMatchObject([{ notes: 'Crane at 8' }]);
  });

  test("can be kept together with the draft's", async () => {
    const app = await openWithColleagueNotes();

    await pressControl('Keep both');
    await pressControl('Save report');

    expect(await app.readRecords('dailyReport')).toMatchObject([
      { notes: 'Crane at 8\nPump delayed' },
    ]);
  });
});

describe('notes that a concurrent edit overwrote', () => {
  const report = buildDailyReport(project, { notes: 'Crane stood down' });
  const records = [project, report, buildOverwrittenNotes(report, 'Drains passed')];

  test.each([
    ['Keep both', 'Drains passed\nCrane stood down'],
    ['Use this text', 'Drains passed'],
  ])('are restored by "%s"', async (label, expectedNotes) => {
    const app = await openEditor(records);

    await pressControl(label);
    await pressControl('Save report');

    expect(await app.readRecords('dailyReport')).toMatchObject([{ notes: expectedNotes }]);
  });

  test('are offered again when the draft that restored them is discarded', async () => {
    await openEditor(records);
    await pressControl('Keep both');
    expect(screen.queryByText('Drains passed')).toBeNull();

    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.getByText('Drains passed')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openEditor(records);

    await pressControl('Dismiss');
    await pressControl('Dismiss');

    expect(screen.queryByText('Drains passed')).toBeNull();
  });
});
