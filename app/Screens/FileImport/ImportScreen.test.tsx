import { CLINIC_XML } from '@test/import/fixtures';
import { enterText, pickDate, pressControl } from '@test/phone/actions';
import { flushUpdates, getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject, buildTask, buildUser } from '@test/records';
import { act, screen } from '@testing-library/react-native';

const WEEK_CSV = 'name,start,end\nRebar,2027-03-01,2027-03-08';
const LONG_CSV = [
  'name,start',
  ...Array.from({ length: 60 }, (_, index) => `T${index},2027-03-01`),
].join('\n');

function buildFile(text, name = 'plan.csv') {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

async function chooseFile(file, { projectId, ...renderOptions } = {}) {
  const app = await renderApp({ ...renderOptions, services: { pickFile: async () => file } });
  await openScreen('Import', { projectId });
  await pressControl('Choose a file');
  await flushUpdates();
  return app;
}

async function pasteCells(text) {
  const app = await renderApp({ services: { readClipboardText: async () => text } });
  await openScreen('Import');
  await pressControl('Paste cells');
  await flushUpdates();
  return app;
}

describe('a new site', () => {
  test('an MS Project file becomes a site, whose Gantt opens', async () => {
    const app = await chooseFile(buildFile(CLINIC_XML, 'clinic.xml'));
    await pressControl('Import 2 tasks');

    expect(getRouteName()).toBe('Gantt');
    expect(await app.readRecords('project')).toMatchObject([
      { name: 'Riverside Clinic', startDate: '2027-03-01' },
    ]);
    expect(await app.readRecords('task')).toHaveLength(2);
    expect(await app.readRecords('dependency')).toHaveLength(1);
  });

  test('the preview lists the tasks before anything is saved', async () => {
    const app = await chooseFile(buildFile(CLINIC_XML, 'clinic.xml'));
    await pressControl('Tasks', 'radio');

    expect(screen.getByText('Rebar')).toBeOnTheScreen();
    expect(screen.getByText('4 – 10 Mar · 5 days')).toBeOnTheScreen();
    expect(await app.readRecords('project')).toEqual([]);
  });

  test('the site gets the chosen industry', async () => {
    const app = await pasteCells(WEEK_CSV);
    await pressControl(/^Industry/);
    await pressControl(/^Civil/, 'radio');
    await pressControl('Import 1 task');

    expect(await app.readRecords('project')).toMatchObject([{ industryPreset: 'civil' }]);
  });

  test('dates without a year import in the chosen one', async () => {
    const app = await pasteCells('作業名\t開始日\n基礎配筋\t3月1日');
    await pressControl('Year of the first date');
    await pressControl('2028', 'radio');
    await pressControl('Import 1 task');

    expect(await app.readRecords('task')).toMatchObject([{ start: '2028-03-01' }]);
  });

  test('a date that fits two years is asked about', async () => {
    const app = await pasteCells(
      'name,start,end\nFrame,4/1,10/29\nFit-out,11/1,3/31\nFence,4/17,4/21',
    );
    await pressControl(/17 Apr 2028/);
    await pressControl('Import 3 tasks');

    expect(await app.readRecords('task')).toContainEqual(
      expect.objectContaining({ name: 'Fence', start: '2028-04-17' }),
    );
  });

  test('pasted cells import under the typed name', async () => {
    const app = await pasteCells('作業名\t開始日\n基礎配筋\t2027/3/1');
    await enterText('Site name', 'Oak Street');
    await pressControl('Import 1 task');

    expect(await app.readRecords('project')).toMatchObject([{ name: 'Oak Street' }]);
    expect(await app.readRecords('task')).toMatchObject([
      { name: '基礎配筋', start: '2027-03-01' },
    ]);
  });

  test('an empty name is refused, also from another tab', async () => {
    const app = await chooseFile(buildFile(WEEK_CSV));
    await enterText('Site name', ' ');
    await pressControl('Tasks', 'radio');
    await pressControl('Import 1 task');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(await app.readRecords('project')).toEqual([]);
  });

  test('the chosen work week recounts the durations', async () => {
    const app = await chooseFile(buildFile(WEEK_CSV));
    await pressControl('Saturday', 'checkbox');
    await pressControl('Import 1 task');

    expect(await app.readRecords('project')).toMatchObject([{ workWeek: [1, 2, 3, 4, 5, 6] }]);
    expect(await app.readRecords('task')).toMatchObject([{ durationDays: 7 }]);
  });

  test('a file without dates starts on the chosen date', async () => {
    const app = await chooseFile(buildFile('name,days\nRebar,3'));
    await pressControl(/^Start date/);
    await pickDate('2027-04-05');
    await flushUpdates();
    await pressControl('Import 1 task');

    expect(await app.readRecords('task')).toMatchObject([{ start: '2027-04-05' }]);
  });
});

describe('corrections', () => {
  test('ambiguous dates are read as the user answers', async () => {
    const app = await chooseFile(buildFile('name,start\nRebar,01/03/2027'));
    expect(screen.getByText('Which date is 01/03/2027?')).toBeOnTheScreen();
    await pressControl(/Mon 1 Mar 2027/);
    await pressControl('Import 1 task');

    expect(await app.readRecords('task')).toMatchObject([{ start: '2027-03-01' }]);
  });

  test('an unrecognised name column can be chosen', async () => {
    const app = await chooseFile(buildFile('Vorgang,start,end\nRebar,2027-03-01,2027-03-02'));
    await pressControl('Check the columns');
    await pressControl('Task name');
    await pressControl(/A · Vorgang/, 'radio');
    await pressControl('Import 1 task');

    expect(await app.readRecords('task')).toMatchObject([{ name: 'Rebar' }]);
  });

  test('a link that is left out is listed with its row', async () => {
    await chooseFile(buildFile('id,name,start,predecessors\n1,Rebar,2027-03-01,9'));
    await pressControl('1 item is left out');

    expect(screen.getByText('Predecessors not found')).toBeOnTheScreen();
    expect(screen.getByText('Row 2 · after “9”')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('an invalid cell is named, and nothing can be imported', async () => {
    await chooseFile(buildFile('name,Start\nRebar,2027-02-30'));

    expect(screen.getByText('Row 2 · Column “Start”')).toBeOnTheScreen();
    expect(screen.getByText('2027-02-30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('an oversized file is refused without being read', async () => {
    const file = { ...buildFile(WEEK_CSV), byteCount: 21 * 1024 * 1024 };
    await chooseFile(file);

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('an empty clipboard says what to copy', async () => {
    await pasteCells('');
    expect(screen.getByText(/There is nothing to paste/)).toBeOnTheScreen();
  });

  test('Cancel drops a file that is still being read', async () => {
    let finishReading;
    const bytesPromise = new Promise((resolve) => (finishReading = resolve));
    await chooseFile({ ...buildFile(WEEK_CSV), readBytes: () => bytesPromise });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await pressControl('Cancel');
    await act(async () => finishReading(new TextEncoder().encode(WEEK_CSV)));
    await flushUpdates();

    expect(screen.getByText('Bring your schedule with you')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  test('the free plan imports every row, and names those that will be read-only', async () => {
    const app = await chooseFile(buildFile(LONG_CSV));
    expect(screen.getByText(/Rows 51–60 will be read-only/)).toBeOnTheScreen();
    await pressControl('Import 60 tasks');

    expect(await app.readRecords('task')).toHaveLength(60);
  });

  test('a paid plan has no read-only rows', async () => {
    await chooseFile(buildFile(LONG_CSV), { user: buildUser({ plan: 'paid' }) });

    expect(screen.getByRole('button', { name: 'Import 60 tasks' })).toBeOnTheScreen();
    expect(screen.queryByText(/read-only/)).toBeNull();
  });

  test('a fourth site on the free plan opens the Plan screen', async () => {
    const records = [buildProject(), buildProject(), buildProject()];
    const app = await chooseFile(buildFile(WEEK_CSV), { records });
    await pressControl('Import 1 task');

    expect(getRouteName()).toBe('Plan');
    expect(await app.readRecords('project')).toHaveLength(3);
  });
});

describe("from a site's menu", () => {
  const project = buildProject();
  const options = { records: [project, buildTask(project)], projectId: project.id };

  test('the tasks are added to that site', async () => {
    const app = await chooseFile(buildFile(WEEK_CSV), options);
    await pressControl('Add 1 task');

    expect(getRouteName()).toBe('Gantt');
    expect(await app.readRecords('task')).toMatchObject([
      { projectId: project.id },
      { projectId: project.id },
    ]);
  });

  test('a new site can be chosen instead', async () => {
    const app = await chooseFile(buildFile(WEEK_CSV), options);
    await pressControl('A new site', 'radio');
    await pressControl('Import 1 task');

    expect(await app.readRecords('project')).toHaveLength(2);
  });
});
