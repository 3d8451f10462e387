import { PageLimitError } from '@Reports/print/pageLimit';
import { getContentBox, getPageBox } from '@Reports/print/paper';

import {
  createAssignment,
  createChain,
  createData,
  createDependency,
  createException,
  createTask,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  WEDNESDAY,
} from '../scheduling/fixtures';
import { createTasks, layOutFixture, printPageTexts } from './fixtures';

const QUARTER = { start: MONDAY, end: '2027-05-31' };
const BAR_PATTERN = /<rect x="([\d.]+)" y="([\d.]+)" width="([\d.]+)" height="26" rx/g;
const DAY_OFF_PATTERN =
  /<rect x="([\d.]+)" y="([\d.]+)" width="([\d.]+)" height="\d{3,}" fill="#E9EAE9"/g;

function renderHtml(data, options = {}) {
  return layOutFixture({ data }, options).renderDocument().html;
}

/** Returns the extent of each match of `pattern` in days from the first of March, read from the axis. */
function readDayExtents(html, pattern) {
  const getLabelX = (day) => Number(html.match(`<text x="([\\d.]+)"[^>]+"middle">${day}<`)[1]);
  const dayWidth = getLabelX(2) - getLabelX(1);
  const toDays = (x) => Math.abs(Math.round(((x - getLabelX(1)) / dayWidth + 0.5) * 10) / 10);
  return [...html.matchAll(pattern)].map(([, x, , width]) => [toDays(+x), toDays(+x + +width)]);
}

function countDependencyLines(html) {
  return html.match(/<path d="M[^"]*Q/g)?.length ?? 0;
}

function listTaskNames(pageTexts) {
  return pageTexts.filter((text) => text.startsWith('Task '));
}

describe('pagination', () => {
  it.each(['A3', 'A4'])('prints every row exactly once on %s', (paperSize) => {
    const tasks = createTasks(150);
    const pages = printPageTexts({ data: createData(tasks) }, { paperSize });
    expect(pages.flatMap(listTaskNames)).toEqual(tasks.map(({ name }) => name));
  });

  it('repeats the headers and numbers every page', () => {
    const pages = printPageTexts({ data: createData(createTasks(80)) });
    expect(pages).toEqual(
      [1, 2, 3].map((pageNumber) =>
        expect.arrayContaining([
          'Construction schedule',
          'Site',
          'WBS',
          'March 2027',
          `Page ${pageNumber} of 3`,
        ]),
      ),
    );
  });

  it('gives each month its own tasks and skips a month without any', () => {
    const data = createData([createTask('Task 1'), createTask('Task 2', { start: '2027-05-10' })]);
    expect(printPageTexts({ data }, { range: QUARTER }).map(listTaskNames)).toEqual([
      ['Task 1'],
      ['Task 2'],
    ]);
  });

  it('repeats a task and its summary in each month that it crosses', () => {
    const data = createData([
      createTask('Task 1'),
      createTask('Task 2', { parentId: 'Task 1', durationDays: 30 }),
    ]);
    expect(printPageTexts({ data }, { range: QUARTER }).map(listTaskNames)).toEqual([
      ['Task 1', 'Task 2'],
      ['Task 1', 'Task 2'],
    ]);
  });

  it.each([
    ['days', SUNDAY, ['March 2027', 'Mon', 'Sun']],
    ['weeks', '2027-08-31', ['August 2027', '8', '15']],
    ['months', '2029-02-28', ['2028', 'Dec']],
    ['years', '2040-12-31', ['2028', '2039']],
  ])('fits the range to one sheet with a scale of %s', (_, end, labels) => {
    const options = { range: { start: MONDAY, end }, timelineLayout: 'oneSheet' };
    expect(printPageTexts({ data: createChain() }, options)).toEqual([
      expect.arrayContaining(labels),
    ]);
  });

  it('continues a name that is taller than a page', () => {
    const pages = printPageTexts({
      data: createData([createTask('a', { name: '鉄'.repeat(10_000) })]),
    });
    expect(pages.flat().join('').match(/鉄/g)).toHaveLength(10_000);
  });

  it('keeps rows with wrapped names above the footer', () => {
    const html = renderHtml(createData(createTasks(60, { name: 'Formwork and rebar '.repeat(9) })));
    const { y, height } = getContentBox(getPageBox('A3'));
    const textYs = [...html.matchAll(/<text x="[\d.]+" y="([\d.]+)"/g)].map(([, textY]) => +textY);
    expect(Math.max(...textYs)).toBeLessThan(y + height);
  });

  it.each([
    [5, 'A4'],
    [30, 'A3'],
  ])('draws a week of %i rows on A3 with the layout of %s', (taskCount, paperSize) => {
    expect(renderHtml(createData(createTasks(taskCount)))).toContain(
      `viewBox="0 0 ${getPageBox(paperSize).width} `,
    );
  });

  it('refuses a report past the page limit', () => {
    const data = createData(createTasks(2000, { durationDays: 2500 }));
    const range = { start: '1990-01-01', end: '2099-12-31' };
    expect(() => layOutFixture({ data }, { range })).toThrow(PageLimitError);
  });
});

describe('chart', () => {
  it('draws each bar over its dates', () => {
    expect(readDayExtents(renderHtml(createChain()), BAR_PATTERN)).toEqual([
      [0, 2],
      [2, 4],
      [4, 5],
    ]);
  });

  it('clips a task that crosses both ends of the range', () => {
    const data = createData([createTask('a', { start: '2027-02-01', durationDays: 60 })]);
    expect(readDayExtents(renderHtml(data), BAR_PATTERN)).toEqual([[0, 7]]);
  });

  it('fills progress by working days', () => {
    const data = createData([createTask('a', { start: FRIDAY, durationDays: 2, progress: 50 })]);
    const html = renderHtml(data, { range: { start: MONDAY, end: NEXT_MONDAY } });
    expect(readDayExtents(html, BAR_PATTERN)).toEqual([
      [4, 8],
      [4, 5],
    ]);
  });

  it('shades weekends and holidays', () => {
    const data = createData(createTasks(1), [], {
      calendarExceptions: [createException(WEDNESDAY)],
    });
    expect(readDayExtents(renderHtml(data), DAY_OFF_PATTERN)).toEqual([
      [2, 3],
      [5, 7],
    ]);
  });

  it('draws a line for each dependency', () => {
    expect(countDependencyLines(renderHtml(createChain()))).toBe(2);
  });

  it('draws a dependency between two pages on both', () => {
    const data = createData(createTasks(50), [createDependency('Task 1', 'Task 50')]);
    expect(renderHtml(data).split('<section>').slice(1).map(countDependencyLines)).toEqual([1, 1]);
  });
});

describe('options', () => {
  const data = createData(
    [
      createTask('Task 1'),
      createTask('Task 2', { parentId: 'Task 1' }),
      createTask('Task 3', { groupId: 'east' }),
    ],
    [],
    { assignments: [createAssignment('assignment', 'Task 2')] },
  );

  it.each([
    [{ type: 'assignee', key: 'sato', name: 'Sato' }, ['Task 1', 'Task 2']],
    [{ type: 'group', key: 'east', name: 'East wing' }, ['Task 3']],
  ])('prints the tasks of %j under their summaries', (filter, names) => {
    expect(printPageTexts({ data }, { filter }).map(listTaskNames)).toEqual([names]);
  });

  it.each([true, false])('follows hasSealBoxes = %s', (hasSealBoxes) => {
    expect(printPageTexts({ data }, { hasSealBoxes })[0].includes('Approved')).toBe(hasSealBoxes);
  });
});

it.each([
  [50, true],
  [100, false],
  [0, false],
])('lists a task of the week before at %i per cent: %s', (progress, isListed) => {
  const data = createData([createTask('Late', { start: '2027-02-22', progress }), createTask('A')]);
  expect(printPageTexts({ data })[0].includes('Late')).toBe(isListed);
});

it("writes the reason in a closed day's column", () => {
  const calendarExceptions = [{ date: FRIDAY, isWorking: false, reason: 'Rain' }];
  const data = createData([createTask('A')], [], { calendarExceptions });
  expect(printPageTexts({ data })[0]).toContain('Rain');
});

it.each([
  ['ja', ['承認', '確認', '作成']],
  ['zh', ['编制', '审核', '批准']],
])('orders the approval boxes as forms in %s do', (language, labels) => {
  const [texts] = printPageTexts(
    { data: createData([createTask('A')]), language },
    { hasSealBoxes: true },
  );
  expect(texts.filter((text) => labels.includes(text))).toEqual(labels);
});
