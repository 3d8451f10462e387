// Loads the importer now, so that its first lazy import does not count towards a test's timeout.
import '@Import/index';

import { applyChangesToData, getSchedule, saveTask } from '@Scheduling/index';
import { createChain, createData, createTask, MONDAY } from '@test/scheduling/fixtures';
import { createDateFormatter } from '@Utils/dateFormatter';

import { formatCell, formatForClipboard } from './cellText';
import { createEntryQueue } from './createEntryQueue';
import { parseCell } from './parseCell';
import { readPastedRows } from './readPastedRows';

const MEMBERS = [{ id: 'member', displayName: 'Site Office' }];

const getRow = (data, taskId) => getSchedule(data).rowsByTaskId.get(taskId);

function parseText(
  field,
  text,
  { data = createChain(), taskId = 'c', dateOrder = 'dayFirst' } = {},
) {
  return parseCell(field, text, { data, row: getRow(data, taskId), members: MEMBERS, dateOrder });
}

describe('parsing a cell', () => {
  test.each([
    ['2027-04-05', 'dayFirst', '2027-04-05'],
    ['5/4/27', 'dayFirst', '2027-04-05'],
    ['4/26/2027', 'dayFirst', '2027-04-26'],
    ['5/4', 'dayFirst', '2027-04-05'],
    ['5 apr', 'dayFirst', '2027-04-05'],
    ['April 5', 'dayFirst', '2027-04-05'],
    ['14/12', 'dayFirst', '2026-12-14'],
    ['1/10', 'dayFirst', '2027-10-01'],
    ['4/5', 'yearFirst', '2027-04-05'],
    ['４月５日', 'yearFirst', '2027-04-05'],
    ['27/4/5', 'yearFirst', '2027-04-05'],
    ['R9.4.5', 'yearFirst', '2027-04-05'],
    ['4월 5일', 'yearFirst', '2027-04-05'],
  ])('the start %s, read %s, is %s', (text, dateOrder, start) => {
    expect(parseText('start', text, { dateOrder }).fields).toEqual({ start });
  });

  test.each(['en', 'es', 'ja', 'ko', 'zh'])('a date shown in %s parses to itself', (language) => {
    const text = createDateFormatter(language).formatDate('2027-09-06', 'dayMonthYear');
    expect(parseText('start', text).fields).toEqual({ start: '2027-09-06' });
  });

  test.each([
    ['end', '9 Mar', { durationDays: 3 }],
    ['duration', '0', { durationDays: 0 }],
    ['duration', '３日', { durationDays: 3 }],
    ['duration', '2w', { durationDays: 10 }],
    ['progress', '４０％', { progress: 40 }],
    ['progress', '', { progress: 0 }],
  ])('the %s "%s" sets %j', (field, text, fields) => {
    expect(parseText(field, text).fields).toEqual(fields);
  });

  test.each([
    ['1,2', '1, 2'],
    ['2ss+1d; 1FF-1 wk', '1FF-5, 2SS+1'],
    ['１ＦＳ＋２日', '1FS+2'],
    ['A', '1'],
    ['', ''],
  ])('the predecessors "%s" are shown as "%s"', (text, expectedText) => {
    const edit = { ...parseText('predecessors', text), taskId: 'c', today: MONDAY };
    const data = applyChangesToData(createChain(), saveTask(createChain(), edit));
    expect(formatCell({ data }, getRow(data, 'c'), 'predecessors')).toBe(expectedText);
  });

  test('a changed lag keeps the record of its dependency', () => {
    expect(parseText('predecessors', '2+3').predecessors.edited).toMatchObject([
      { id: 'b-c', lagDays: 3 },
    ]);
  });

  test.each([
    ['start', '31/2', 'invalidDate'],
    ['start', '2100-01-01', 'invalidDate'],
    ['end', '4 Mar', 'endBeforeStart'],
    ['duration', '1.5', 'invalidDuration'],
    ['duration', '-1', 'invalidDuration'],
    ['progress', '101', 'invalidProgress'],
    ['predecessors', '9', 'unknownPredecessor'],
    ['predecessors', '1FS+50%', 'invalidLag'],
  ])('the %s "%s" is refused with %s', (field, text, code) => {
    expect(() => parseText(field, text)).toThrow(expect.objectContaining({ code }));
  });

  test('a name that two tasks share is no predecessor', () => {
    const data = createData([createTask('a'), createTask('b', { name: 'a' }), createTask('c')]);
    expect(() => parseText('predecessors', 'a', { data })).toThrow(/ambiguousPredecessor/);
  });

  test('a summary takes no duration', () => {
    const data = createData([createTask('c'), createTask('d', { parentId: 'c' })]);
    expect(() => parseText('duration', '3', { data })).toThrow(/calculated/);
  });
});

describe('parsing assignees', () => {
  const listAssignees = (text, options) => parseText('assignees', text, options).assignments.edited;

  test('a name has 8 hours unless others follow it', () => {
    expect(listAssignees('Rebar crew, Crane [4h]')).toMatchObject([
      { personName: 'Rebar crew', hoursPerDay: 8, memberId: null },
      { personName: 'Crane', hoursPerDay: 4 },
    ]);
  });

  test("a member's name assigns that member, once", () => {
    expect(listAssignees('site office、Site Office')).toMatchObject([{ memberId: 'member' }]);
  });

  test('a person who stays keeps their record', () => {
    const assignment = {
      id: 'kept',
      taskId: 'c',
      personName: 'Crane',
      memberId: null,
      hoursPerDay: 8,
    };
    const data = { ...createChain(), assignments: [assignment] };
    expect(listAssignees('Crane [2h]', { data })).toMatchObject([{ id: 'kept', hoursPerDay: 2 }]);
  });

  test('more than 24 hours are refused', () => {
    expect(() => listAssignees('Crane [25h]')).toThrow(/invalidHours/);
  });
});

describe('the clipboard', () => {
  test('a copied row pastes with its assignees', async () => {
    const data = createData([createTask('a')]);
    const assignees = [
      { personName: 'Ito, K.', hoursPerDay: 8 },
      { personName: 'Crane', hoursPerDay: 4 },
    ];
    const source = { data, getName: () => 'Slab', getAssignments: () => assignees };

    const text = formatForClipboard(source, getRow(data, 'a'), 'wbs');

    expect((await readPastedRows(text, data)).assignments).toMatchObject(assignees);
  });

  test('a copied row pastes as the same task, and its name is no formula', async () => {
    const data = createData([createTask('a', { durationDays: 3, progress: 40 })]);
    const text = formatForClipboard(
      { data, getName: () => '=Slab', getAssignments: () => [] },
      getRow(data, 'a'),
      'wbs',
    );

    expect(text).toMatch(/^'=Slab\t/);
    expect((await readPastedRows(text, data)).tasks).toMatchObject([
      { name: '=Slab', start: MONDAY, durationDays: 3, progress: 40 },
    ]);
  });

  test('a column of names keeps its commas', async () => {
    const { tasks } = await readPastedRows('Dig, level\nPour, cure\n', createData());
    expect(tasks.map(({ name }) => name)).toEqual(['Dig, level', 'Pour, cure']);
  });

  test('rows in the column order of MS Project keep their dependencies', async () => {
    const text =
      'Dig\t2 days\t2027-03-01\t2027-03-02\t\nPour\t1 day\t2027-03-04\t2027-03-04\t1FS+1 day';
    const { dependencies } = await readPastedRows(text, createData());
    expect(dependencies).toMatchObject([{ type: 'FS', lagDays: 1 }]);
  });
});

describe('typing ahead of a write', () => {
  function createQueue() {
    const savedTexts = ['one', 'two', 'three'];
    let index = 0;
    const queue = createEntryQueue({
      getCursorCell: () => ({ taskId: String(index), field: 'name' }),
      getSavedText: ({ taskId }) => savedTexts[taskId],
      saveCell: async ({ taskId }, text) => {
        if (text === 'invalid') return 'Refused';
        savedTexts[taskId] = text;
        return null;
      },
    });
    const submitText = (text) => {
      queue.changeText(text);
      queue.enqueueCommand(() => index++);
    };
    return { queue, savedTexts, submitText };
  }

  const flushQueue = () => new Promise((resolve) => setImmediate(resolve));

  test('each text reaches its own cell, and an opened cell keeps its text', async () => {
    const { queue, savedTexts, submitText } = createQueue();
    submitText('first');
    queue.openEntry();
    submitText(' more');
    await flushQueue();
    expect(savedTexts).toEqual(['first', 'two more', 'three']);
  });

  test('a refused text stays in its cell, and later ones are saved', async () => {
    const { queue, savedTexts, submitText } = createQueue();
    submitText('invalid');
    submitText('second');
    await flushQueue();
    expect(savedTexts).toEqual(['one', 'second', 'three']);
    expect(queue.store.getState().unsavedCells).toMatchObject([
      { taskId: '0', text: 'invalid', message: 'Refused' },
    ]);
  });
});
