// Rows that look like a heading, a total or a task, and are not.
import { describeDependencies, getRows, parseLines } from './parsing';

function describeSchedule(lines) {
  const schedule = parseLines(lines, { startDate: '2027-03-01' });
  return {
    rows: getRows(schedule).map(({ wbs, name, start, end }) => `${wbs} ${name} ${start} ${end}`),
    workTypes: schedule.tasks.map(
      ({ workTypeId }) => schedule.workTypes.find(({ id }) => id === workTypeId)?.name,
    ),
    assignees: schedule.assignments.map(({ personName }) => personName),
  };
}

function listOutline(lines) {
  return getRows(parseLines(lines)).map(({ wbs, name }) => `${wbs} ${name}`);
}

describe('a row without a name is spacing', () => {
  const header = 'ID,Work type,Task,,Start,End,Assignees';
  const tasks = [
    'T-01,Earthworks,Excavation,,2027-03-01,2027-03-05,Ito',
    'T-02,Earthworks,Backfill,,2027-03-08,2027-03-09,ditto',
    'T-03,Concrete,Pour,,2027-03-10,2027-03-12,Sato',
  ];

  test.each([
    ['a number', '7'],
    ['a code', 'T-007'],
    ['an indented code', '  A1070'],
    ['a rule', '-----'],
    ['dates', ',,,,2027-04-01,2027-04-02'],
    ['zeros from formulas', '0,0,,0,0,0'],
    ['errors from formulas', '#REF!,#N/A,,,#VALUE!,#VALUE!'],
    ['the work type that every row repeats', 'T-007,Earthworks'],
    ['that work type and dates', ',Earthworks,,,2027-04-01,2027-04-02'],
  ])('with %s', (_, spacing) => {
    const lines = [header, ...tasks.flatMap((task) => [spacing, task]), spacing];
    expect(describeSchedule(lines)).toEqual(describeSchedule([header, ...tasks]));
  });

  test('and makes no heading of an undated first task', () => {
    const lines = ['ID,Task,Start', ',Permit', ',Excavation,2027-03-01', 'T-3', ',Pour,2027-03-08'];
    expect(listOutline(lines)).toEqual(['1 Permit', '2 Excavation', '3 Pour']);
  });

  test('and is not listed for a date that is written once above it', () => {
    const lines = ['No.,日付,作業', '1,2027/3/1,A', '2', '3,,B'];
    expect(parseLines(lines).warnings).toEqual([]);
  });
});

describe('a name that contains a word for a total', () => {
  const names = ['Total station survey', 'Demolición total', 'Subtotal check', '設　計', '설 계'];

  test.each(names)('%s is a task with a duration', (name) => {
    const lines = ['Task,Start,Days', 'A,2027-03-01,1', `${name},,2`];
    expect(parseLines(lines).tasks).toHaveLength(2);
  });

  test.each(names)('%s is a task with a start', (name) => {
    expect(parseLines(['Task,Start', `${name},2027-03-01`]).tasks).toHaveLength(1);
  });

  test.each([
    'Total frame',
    'Frame - total',
    'Total days',
    'Project total',
    'Frame 計',
    '工期合計',
  ])('%s is a total below the row Frame', (name) => {
    const lines = ['Task,Start,Days', 'Frame,2027-03-01,2', `${name},,2`];
    expect(listOutline(lines)).toEqual(['1 Frame']);
  });
});

test('a name that starts like a note is a task when it has a duration', () => {
  expect(listOutline(['作業,日数', '配筋,3', '※配筋検査,1'])).toEqual(['1 配筋', '2 ※配筋検査']);
});

describe('undated tasks are no headings', () => {
  const lines = ['1,Permit', '2,Excavation,3,1', '3,Order steel', '4,Rebar,2,"2,3"'];

  test.each(['ID', 'WBS'])('when the %s column numbers them like the others', (header) => {
    const schedule = parseLines([`${header},Task,Days,Predecessors`, ...lines]);
    expect(describeDependencies(schedule)).toEqual([
      'Permit FS+0 Excavation',
      'Excavation FS+0 Rebar',
      'Order steel FS+0 Rebar',
    ]);
  });

  test('when the next row depends on them', () => {
    const namedLines = ['Task,Predecessors', 'Permit', 'Pour,Permit', 'Order', 'Rebar,Order'];
    expect(listOutline(namedLines)).toEqual(['1 Permit', '2 Pour', '3 Order', '4 Rebar']);
  });

  test('when they are indented like the others', () => {
    const indentedLines = ['Task,Days', 'Permit', 'Frame,5', '  Order steel', '  Erection,5'];
    expect(listOutline(indentedLines)).toEqual([
      '1 Permit',
      '2 Frame',
      '2.1 Order steel',
      '2.2 Erection',
    ]);
  });
});

test('a first id in another style makes no summary of a task that later ones outlast', () => {
  const lines = [
    'ID,Task,Start,End',
    'I1,Induction,2027-03-01,2027-03-02',
    'C1,Excavation,2027-03-01,2027-03-05',
    'C2,Pour,2027-03-08,2027-03-12',
  ];
  expect(listOutline(lines)).toEqual(['1 Induction', '2 Excavation', '3 Pour']);
});

test('a first word of one letter is no section number', () => {
  expect(listOutline(['Task', 'I beams', 'A block'])).toEqual(['1 I beams', '2 A block']);
});

test('an empty cell under "Start" does not repeat the date above', () => {
  const { warnings } = parseLines(['Start,Task', '2027-03-01,A', ',B']);
  expect(warnings).toMatchObject([{ code: 'undatedTask', name: 'B' }]);
});
