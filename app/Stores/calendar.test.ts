import { buildDependency, buildProject, buildTask, TODAY } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';

import { addJapaneseHolidays, saveCalendarException, toggleWorkingWeekday } from './calendar';

const FOUNDATION_DAY = '2027-02-11';
const project = buildProject();
const tasks = [buildTask(project), buildTask(project)];
let workspace;

beforeEach(async () => {
  workspace = await createWorkspace([project, ...tasks, buildDependency(...tasks)]);
});

async function readException(date) {
  const exceptions = await readRecords(workspace, 'calendarException');
  return exceptions.find((exception) => exception.date === date);
}

test('a holiday reports the finish before and after it', async () => {
  const holiday = { date: TODAY, isWorking: false, reason: '' };

  const { finish } = await saveCalendarException(workspace, project.id, holiday);

  expect(finish).toEqual({ before: '2027-01-29', after: '2027-02-01' });
});

test('weekday toggles in quick succession all apply', async () => {
  await Promise.all([6, 1].map((weekday) => toggleWorkingWeekday(workspace, project.id, weekday)));

  expect(await readRecords(workspace, 'project')).toMatchObject([{ workWeek: [2, 3, 4, 5, 6] }]);
});

describe("Japan's national holidays", () => {
  it('run from today to the end of the year after the finish', async () => {
    await addJapaneseHolidays(workspace, project.id, TODAY, 'en');

    const dates = (await readRecords(workspace, 'calendarException'))
      .map(({ date }) => date)
      .sort();
    expect([dates[0], dates.at(-1)]).toEqual([FOUNDATION_DAY, '2028-11-23']);
  });

  it.each([
    ['ja', '建国記念の日'],
    ['en', 'National Foundation Day'],
  ])('are named in %s', async (language, reason) => {
    await addJapaneseHolidays(workspace, project.id, TODAY, language);

    expect(await readException(FOUNDATION_DAY)).toMatchObject({ isWorking: false, reason });
  });

  it("leave the user's own exception as it is", async () => {
    const exception = { date: FOUNDATION_DAY, isWorking: true, reason: 'Concrete pour' };
    await saveCalendarException(workspace, project.id, exception);

    await addJapaneseHolidays(workspace, project.id, TODAY, 'en');

    expect(await readException(FOUNDATION_DAY)).toMatchObject(exception);
  });

  it('change nothing when added again', async () => {
    await addJapaneseHolidays(workspace, project.id, TODAY, 'en');

    const result = await addJapaneseHolidays(workspace, project.id, TODAY, 'ja');

    expect(result.hasChanged).toBe(false);
  });
});
