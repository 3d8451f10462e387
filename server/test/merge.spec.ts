import { buildChange } from './support/changes.js';
import { setUpServer } from './support/server.js';
import { createTeam } from './support/team.js';

const server = setUpServer();
let owner, editor, viewer, project, task;

beforeEach(async () => {
  ({ owner, editor, viewer, project } = await createTeam(server));
  task = await owner.createRecord(buildChange('task', project.id));
});

describe('fields', () => {
  it('keeps edits of different fields', async () => {
    const earlierEdit = editor.createEdit(task, { durationDays: 9 });
    await owner.pushEdit(task, { name: 'Roof' });
    await editor.pushChange(earlierEdit);
    expect(await viewer.pullRecord(task)).toMatchObject({ name: 'Roof', durationDays: 9 });
  });

  it('answers a losing edit with the winning value', async () => {
    const earlierEdit = editor.createEdit(task, { name: 'Earlier' });
    await owner.pushEdit(task, { name: 'Later' });
    expect(await editor.pushChange(earlierEdit)).toMatchObject({
      status: 'accepted',
      current: { record: { name: 'Later' } },
    });
  });

  it('keeps a deliberate move against a later propagated one', async () => {
    await owner.pushEdit(task, { start: '2027-02-01', propagatedStart: null });
    await editor.pushEdit(task, { propagatedStart: '2027-01-11' });
    expect(await viewer.pullRecord(task)).toMatchObject({
      start: '2027-02-01',
      propagatedStart: '2027-01-11',
    });
  });

  it('keeps opposite dependencies made offline', async () => {
    const other = await owner.createRecord(buildChange('task', project.id));
    await owner.pushChange(
      buildChange('dependency', project.id, { fromTaskId: task.id, toTaskId: other.id }),
    );
    await editor.pushChange(
      buildChange('dependency', project.id, { fromTaskId: other.id, toTaskId: task.id }),
    );
    expect(await viewer.pullRecords('dependency')).toHaveLength(2);
  });

  it('does not restore a deleted record on an edit', async () => {
    await owner.pushEdit(task, { deleted: true });
    await editor.pushEdit(task, { name: 'Roof' });
    expect(await viewer.pullRecord(task)).toMatchObject({ deleted: true });
  });

  it('undoes a delete with the edits made meanwhile', async () => {
    await owner.pushEdit(task, { deleted: true });
    await editor.pushEdit(task, { name: 'Roof' });
    await owner.pushEdit(task, { deleted: false });
    expect(await viewer.pullRecord(task)).toMatchObject({ deleted: false, name: 'Roof' });
  });

  it("does not let an editor's later write outrank the owner's project deletion", async () => {
    const deletion = owner.createEdit(project, { deleted: true });
    await editor.pushEdit(project, { deleted: false });
    await owner.pushChange(deletion);
    expect(await viewer.pullRecord(project)).toMatchObject({ deleted: true });
  });
});

describe('progress', () => {
  beforeEach(async () => {
    await owner.pushEdit(task, { progress: 60, progressDate: '2027-01-06' });
  });

  it.each(['2027-01-05', null])('beats progress dated %s that syncs last', async (progressDate) => {
    const { current } = await editor.pushEdit(task, { progress: 30, progressDate });
    expect(current.record).toMatchObject({ progress: 60, progressDate: '2027-01-06' });
  });

  it('takes a later date with an earlier timestamp', async () => {
    const laterReport = editor.createEdit(task, { progress: 80, progressDate: '2027-01-07' });
    await owner.pushEdit(task, { progress: 65, progressDate: '2027-01-06' });
    await editor.pushChange(laterReport);
    expect(await viewer.pullRecord(task)).toMatchObject(laterReport.fields);
  });

  it('is undone by a later edit for the same date', async () => {
    await owner.pushEdit(task, { progress: 0, progressDate: '2027-01-06' });
    expect(await viewer.pullRecord(task)).toMatchObject({ progress: 0 });
  });

  it('merges by timestamp when it comes without a date', async () => {
    await editor.pushEdit(task, { progress: 70 });
    expect(await viewer.pullRecord(task)).toMatchObject({
      progress: 70,
      progressDate: '2027-01-06',
    });
  });
});

it("merges one day's report from two devices and keeps the first author", async () => {
  const report = buildChange('dailyReport', project.id);
  const { date } = report.fields;
  const earlierEdit = editor.createEdit(report, { date, deleted: false, headcount: 8 });
  await owner.pushEdit(report, { date, deleted: false, weather: 'snow' });
  await editor.pushChange(earlierEdit);
  expect(await viewer.pullRecords('dailyReport')).toMatchObject([
    { weather: 'snow', headcount: 8, notes: '', authorId: owner.user.id },
  ]);
});

describe('text conflicts', () => {
  const editMemo = (device, memo, base = task) =>
    device.createEdit(task, { memo }, { memo: base.timestamp });
  const pullConflictTexts = async () =>
    (await owner.pullRecords('textConflict')).map(({ text }) => text);

  it.each([
    ['task', 'memo'],
    ['dailyReport', 'notes'],
    ['memo', 'text'],
  ])('keeps the overwritten %s.%s', async (type, field) => {
    const record = await owner.createRecord(buildChange(type, project.id));
    await owner.pushEdit(record, { [field]: 'Earlier' }, { [field]: record.timestamp });
    await editor.pushEdit(record, { [field]: 'Later' }, { [field]: record.timestamp });
    expect(await owner.pullRecord(record)).toMatchObject({ [field]: 'Later' });
    expect(await owner.pullRecords('textConflict')).toMatchObject([
      { recordType: type, recordId: record.id, projectId: project.id, text: 'Earlier' },
    ]);
  });

  it('keeps the text of a global memo for its author', async () => {
    const memo = await owner.createRecord(buildChange('memo', null));
    await owner.cloneDevice().pushEdit(memo, { text: 'Later' });
    expect(await owner.pullRecords('textConflict')).toMatchObject([
      { projectId: null, text: memo.fields.text },
    ]);
  });

  it('keeps an earlier text that syncs last, once however often it is pushed', async () => {
    const earlierEdit = editMemo(editor, 'Earlier');
    const laterEdit = editMemo(owner, 'Later');
    await owner.pushChange(laterEdit);
    await editor.pushChange(earlierEdit);
    await editor.pushChange(earlierEdit);
    await owner.pushChange(laterEdit);
    expect(await pullConflictTexts()).toEqual(['Earlier']);
  });

  it('keeps nothing when a push is repeated after a colleague replaced its text knowingly', async () => {
    const firstEdit = editMemo(editor, 'First');
    await editor.pushChange(firstEdit);
    await owner.pushChange(editMemo(owner, 'Second', firstEdit));
    await editor.pushChange(firstEdit);
    expect(await pullConflictTexts()).toEqual([]);
  });

  it("does not keep the same device's earlier text", async () => {
    await owner.pushChange(editMemo(owner, 'First'));
    await owner.pushChange(editMemo(owner, 'Second'));
    expect(await pullConflictTexts()).toEqual([]);
  });

  it.each(['', 'Same'])('does not keep the empty or equal text "%s"', async (text) => {
    await owner.pushChange(editMemo(owner, text));
    await editor.pushChange(editMemo(editor, 'Same'));
    expect(await pullConflictTexts()).toEqual([]);
  });

  it('stays dismissed when the losing push is repeated', async () => {
    const earlierEdit = editMemo(editor, 'Earlier');
    await owner.pushChange(editMemo(owner, 'Later'));
    const {
      records: [{ type, record }],
    } = await editor.pushChanges([earlierEdit]);
    await owner.pushEdit({ type, ...record }, { deleted: true });
    await editor.pushChange(earlierEdit);
    expect(await owner.pullRecords('textConflict')).toMatchObject([{ deleted: true }]);
  });
});

describe('switches', () => {
  const ALL_ON = { dailyReports: true, instructions: true, workload: true, todos: true };
  const ALL_OFF = { dailyReports: false, instructions: false, workload: false, todos: false };

  it('changes only the switches that a push lists', async () => {
    await owner.pushEdit(project, { featureToggles: ALL_ON });
    const edit = editor.createEdit(project, { featureToggles: ALL_OFF });
    await editor.pushChange({ ...edit, timestamps: { 'featureToggles.todos': edit.timestamp } });
    expect((await viewer.pullRecord(project)).featureToggles).toEqual({ ...ALL_ON, todos: false });
  });

  it('changes all switches of a field when a push lists none', async () => {
    await editor.pushEdit(project, { featureToggles: ALL_OFF });
    expect((await viewer.pullRecord(project)).featureToggles).toEqual(ALL_OFF);
  });
});
