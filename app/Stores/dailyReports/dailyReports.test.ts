import { selectStoredRecords } from '@Database/storedRecords';
import { buildDailyReport, buildReportEntry } from '@test/dailyRecords';
import { buildMembership, buildProject, buildTask, buildUser, MONDAY, TODAY } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { addDays } from '@Utils/dates';
import { deriveDailyReportId, deriveReportEntryId } from '@Utils/ids';

import { requireEditAccess } from '../editRules';
import { commitChanges, revertLastStep } from '../edits';
import { EMPTY_DRAFT, storeReportDraft } from './drafts';
import { deleteDailyReport, saveDailyReport } from './edits';
import { loadReportDays } from './list';
import { loadReportSource } from './source';
import { listReportTasks } from './tasks';

const TUESDAY = '2027-01-19';
const project = buildProject();
const rebar = buildTask(project, { name: 'Rebar', progress: 10 });
const reportId = deriveDailyReportId(project.id, TODAY);

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) }));
afterEach(() => jest.useRealTimers());

function getKey(date = TODAY) {
  return { projectId: project.id, date };
}

function saveReport(workspace, draft = {}, date = TODAY) {
  return saveDailyReport(workspace, getKey(date), { ...EMPTY_DRAFT, ...draft });
}

function saveProgress(workspace, progress, date = TODAY) {
  return saveReport(workspace, { progressByTaskId: { [rebar.id]: progress } }, date);
}

function readSource(workspace, date = TODAY) {
  return workspace.database.read((sql) => loadReportSource(workspace, sql, getKey(date)));
}

async function listTasks(workspace, date = TODAY, addedTaskIds = []) {
  const access = requireEditAccess(workspace, project.id);
  return listReportTasks(await readSource(workspace, date), { addedTaskIds, access, today: TODAY });
}

async function listWrittenFields(workspace, type, id) {
  const records = await workspace.database.read((sql) => selectStoredRecords(sql, type, [id]));
  return Object.keys(records.get(id).timestamps).sort();
}

function updateRebar(workspace, fields) {
  return commitChanges(workspace, [{ type: 'task', id: rebar.id, fields }]);
}

describe('the tasks of a report', () => {
  const phase = buildTask(project, { name: 'Groundworks' });
  const later = buildTask(project, { name: 'Roof', start: '2027-03-01' });
  const lastWeek = { start: '2027-01-11', parentId: phase.id };
  const records = [
    project,
    rebar,
    phase,
    buildTask(project, { name: 'Drains', ...lastWeek, progress: 95 }),
    buildTask(project, { name: 'Excavation', ...lastWeek, progress: 100 }),
    later,
  ];

  it('are the active and the overdue unfinished leaves', async () => {
    expect(await listTasks(await createWorkspace(records))).toMatchObject([
      { name: 'Rebar', section: 'active' },
      { name: 'Drains', section: 'overdue' },
    ]);
  });

  it('include any other task on request', async () => {
    const tasks = await listTasks(await createWorkspace(records), TODAY, [later.id]);
    expect(tasks.at(-1)).toMatchObject({ name: 'Roof', section: 'other' });
  });

  it('keep their names in a past report after a rename', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveReport(workspace, {}, MONDAY);
    await updateRebar(workspace, { name: 'Slab rebar' });
    expect(await listTasks(workspace, MONDAY)).toMatchObject([{ name: 'Rebar' }]);
  });

  it('stay readable after a task is deleted', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 30, MONDAY);
    await updateRebar(workspace, { deleted: true });
    expect(await listTasks(workspace, MONDAY)).toMatchObject([
      { name: 'Rebar', previousProgress: 10, savedProgress: 30, leaf: null },
    ]);
  });

  it('gain no task that is scheduled after a past report was saved', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveReport(workspace, {}, MONDAY);
    await commitChanges(workspace, [buildTask(project)]);
    expect(await listTasks(workspace, MONDAY)).toHaveLength(1);
  });

  it('start from the last earlier report when the report is written late', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    await saveProgress(workspace, 20, MONDAY);
    expect(await listTasks(workspace, TUESDAY)).toMatchObject([{ previousProgress: 20 }]);
  });

  it('start where the next report started when there is no earlier one', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    expect(await listTasks(workspace, MONDAY)).toMatchObject([{ previousProgress: 10 }]);
  });
});

describe('saving a report', () => {
  it('writes only the fields that were filled in, under the derived id', async () => {
    const workspace = await createWorkspace([project]);
    await saveReport(workspace, { fields: { weather: 'rain' } });
    expect(await listWrittenFields(workspace, 'dailyReport', reportId)).toEqual([
      'date',
      'deleted',
      'projectId',
      'weather',
    ]);
  });

  it('keeps the fields that a colleague wrote meanwhile', async () => {
    const report = buildDailyReport(project, { notes: 'Crane at 8\n', tempC: 1.125 });
    const workspace = await createWorkspace([project, report]);
    await saveReport(workspace, { fields: { headcount: '14' } });
    expect(await readRecords(workspace, 'dailyReport')).toMatchObject([
      { ...report.fields, headcount: 14 },
    ]);
  });

  it('reads full-width digits and a decimal comma', async () => {
    const workspace = await createWorkspace([project]);
    await saveReport(workspace, { fields: { tempC: '-2,5', headcount: '１４' } });
    expect(await readRecords(workspace, 'dailyReport')).toMatchObject([
      { tempC: -2.5, headcount: 14 },
    ]);
  });

  it('writes a moved slider to the task with the date of the report', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60, TUESDAY);
    expect(await readRecords(workspace, 'task')).toMatchObject([
      { progress: 60, progressDate: TUESDAY },
    ]);
  });

  it('writes no progress for a slider that was not moved', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveReport(workspace);
    const entryId = deriveReportEntryId(reportId, rebar.id);
    expect(await listWrittenFields(workspace, 'reportEntry', entryId)).not.toContain('progress');
    expect(await readRecords(workspace, 'task')).toMatchObject([{ progressDate: null }]);
  });

  it('keeps newer progress when the report is older', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    await saveProgress(workspace, 30, MONDAY);
    expect(await readRecords(workspace, 'task')).toMatchObject([
      { progress: 60, progressDate: TODAY },
    ]);
  });

  it('corrects the progress of the same date and keeps the previous progress', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    await saveProgress(workspace, 50);
    expect(await listTasks(workspace)).toMatchObject([
      { previousProgress: 10, savedProgress: 50, leaf: { task: { progress: 50 } } },
    ]);
  });

  it('leaves a row past the free limit unchanged', async () => {
    const earlierTasks = Array.from({ length: 50 }, () => buildTask(project, { order: -1 }));
    const workspace = await createWorkspace([project, ...earlierTasks, rebar]);
    await saveProgress(workspace, 60);
    expect((await listTasks(workspace)).at(-1).leaf.task.progress).toBe(10);
  });

  it('is undone in the schedule without deleting the report', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    await revertLastStep(workspace, project.id, 'undo');
    expect(await readRecords(workspace, 'task')).toMatchObject([{ progress: 10 }]);
    expect(await readRecords(workspace, 'dailyReport')).toHaveLength(1);
  });

  it('refuses a future date', async () => {
    const result = saveReport(await createWorkspace([project]), {}, addDays(TODAY, 1));
    await expect(result).rejects.toMatchObject({ code: 'dateOutOfRange' });
  });

  it('refuses a viewer', async () => {
    const user = buildUser();
    const sharedProject = { ...project, fields: { ...project.fields, ownerId: buildUser().id } };
    const membership = buildMembership(project, user, { role: 'viewer' });
    const result = saveReport(await createWorkspace([sharedProject, membership], user));
    await expect(result).rejects.toMatchObject({ code: 'readOnlyRole' });
  });
});

describe('a stored draft', () => {
  const draft = { ...EMPTY_DRAFT, fields: { notes: 'Pump delayed' } };

  it('is removed by the save', async () => {
    const workspace = await createWorkspace([project]);
    await storeReportDraft(workspace, getKey(), draft);
    await saveReport(workspace, draft);
    expect((await readSource(workspace)).draft).toBeNull();
  });

  it('stays when the save fails', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await storeReportDraft(workspace, getKey(), draft);
    await workspace.database.read((sql) =>
      sql.execAsync(
        "CREATE TRIGGER fail BEFORE INSERT ON tasks BEGIN SELECT raise(ABORT, 'disk full'); END",
      ),
    );
    await expect(saveProgress(workspace, 60)).rejects.toMatchObject({ message: 'disk full' });
    expect(await readSource(workspace)).toMatchObject({ draft, report: null });
  });
});

describe('deleting a report', () => {
  it('keeps the progress of its tasks', async () => {
    const workspace = await createWorkspace([project, rebar]);
    await saveProgress(workspace, 60);
    await deleteDailyReport(workspace, getKey());
    expect(await readRecords(workspace, 'task')).toMatchObject([{ progress: 60 }]);
  });

  it('leaves none of its values to a new report of the same date', async () => {
    const report = buildDailyReport(project, { notes: 'Wrong site' });
    const entry = buildReportEntry(report, rebar, { progress: 60 });
    const workspace = await createWorkspace([project, rebar, report, entry]);
    await deleteDailyReport(workspace, getKey());
    await saveReport(workspace, { fields: { headcount: '3' } });
    expect(await readSource(workspace)).toMatchObject({
      report: { weather: null, notes: '', headcount: 3 },
      entries: [{ previousProgress: 10, progress: null }],
    });
  });
});

describe('the report list', () => {
  async function listDays(records, limit = 30) {
    const { database, store } = await createWorkspace(records);
    const [storedProject] = store.getState().projects.values();
    const days = await database.read((sql) => loadReportDays(sql, storedProject, TODAY, limit));
    return days.map(({ date, report }) => [date, report !== null]);
  }

  it('includes the working days without a report since the project started', async () => {
    const fridayProject = buildProject({ startDate: '2027-01-15' });
    const report = buildDailyReport(fridayProject, { date: TUESDAY });
    expect(await listDays([fridayProject, report])).toEqual([
      [TODAY, false],
      [TUESDAY, true],
      [MONDAY, false],
      ['2027-01-15', false],
    ]);
  });

  it('marks missing reports for two weeks only', async () => {
    expect(await listDays([buildProject({ startDate: '2026-01-05' })])).toHaveLength(10);
  });

  it('returns the newest days up to the limit', async () => {
    const reports = [MONDAY, TUESDAY].map((date) => buildDailyReport(project, { date }));
    expect(await listDays([project, ...reports], 2)).toEqual([
      [TODAY, false],
      [TUESDAY, true],
    ]);
  });
});

it('suggests the numbers of the last report that has any', async () => {
  const workspace = await createWorkspace([project]);
  await saveReport(workspace, { fields: { headcount: '16' } }, MONDAY);
  await saveReport(workspace, { fields: { weather: 'rain' } }, TUESDAY);

  expect((await readSource(workspace)).previousReport).toMatchObject({ headcount: 16 });
});

it('gives a report task the name of its summary', async () => {
  const summary = buildTask(project, { name: 'Level 2' });
  const task = buildTask(project, { parentId: summary.id });
  const workspace = await createWorkspace([project, summary, task]);

  expect(await listTasks(workspace)).toMatchObject([{ parentName: 'Level 2' }]);
});
