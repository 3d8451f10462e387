import { buildDates, buildProjectXml, CLINIC_XML } from './fixtures';
import { describeDependencies, getFailure, getRows, parseText } from './parsing';

function parseProject(tasks, projectFields = {}) {
  return parseText(buildProjectXml(tasks, projectFields));
}

function parseCalendar(calendarFields) {
  return parseProject([{}], {
    CalendarUID: 1,
    Calendars: { Calendar: { UID: 1, ...calendarFields } },
  });
}

function buildPeriod(start, end = start) {
  return { TimePeriod: { FromDate: `${start}T00:00:00`, ToDate: `${end}T23:59:00` } };
}

describe('tasks', () => {
  test("keep the file's dates", () => {
    expect(getRows(parseText(CLINIC_XML))).toMatchObject([
      { name: 'Excavation', start: '2027-03-01', end: '2027-03-03', durationDays: 3 },
      { name: 'Rebar', start: '2027-03-04', end: '2027-03-10', durationDays: 5 },
    ]);
  });

  test("are nested by outline level, without the project's own summary", () => {
    const schedule = parseProject([{ UID: 0, OutlineLevel: 0 }, {}, { OutlineLevel: 2 }, {}]);
    expect(getRows(schedule).map(({ wbs }) => wbs)).toEqual(['1', '1.1', '2']);
  });

  test('have their notes and progress', () => {
    const { tasks } = parseProject([
      { Notes: '&lt;b&gt;&#10;<![CDATA[a & b]]>', PercentComplete: 60 },
    ]);
    expect(tasks).toMatchObject([{ memo: '<b>\na & b', progress: 60, progressDate: null }]);
  });

  test('without a name or a duration are spacing', () => {
    const schedule = parseProject([{}, { Name: '', Duration: 'PT0H0M0S' }]);
    expect(schedule).toMatchObject({ tasks: [{ name: 'Task 1' }], warnings: [] });
  });

  test('that are inactive are skipped and listed', () => {
    expect(parseProject([{}, { Active: 0 }])).toMatchObject({
      tasks: [{ name: 'Task 1' }],
      warnings: [{ code: 'inactiveTask', rowNumber: 2 }],
    });
  });
});

describe('dependencies', () => {
  test.each([
    ['type 0', { Type: 0 }, 'FF+0'],
    ['type 1', { Type: 1 }, 'FS+0'],
    ['type 2', { Type: 2 }, 'SF+0'],
    ['type 3', { Type: 3 }, 'SS+0'],
    ['a lead of a day', { LinkLag: -4800, LagFormat: 7 }, 'FS-1'],
    ['a lag of 20 hours', { LinkLag: 12_000, LagFormat: 5 }, 'FS+2'],
    ['a lag of 50%', { LinkLag: 50, LagFormat: 19 }, 'FS+2'],
    ['a lag of 7 elapsed days', { LinkLag: 100_800, LagFormat: 8 }, 'FS+5'],
  ])('reads %s', (_, link, expected) => {
    const schedule = parseProject([
      buildDates('2027-03-01', '2027-03-04'),
      { ...buildDates('2027-04-01'), PredecessorLink: { PredecessorUID: 1, ...link } },
    ]);
    expect(describeDependencies(schedule)).toEqual([`Task 1 ${expected} Task 2`]);
  });
});

describe('the calendar', () => {
  test('has the work week', () => {
    const { calendar } = parseCalendar({ WeekDays: { WeekDay: { DayType: 7, DayWorking: 1 } } });
    expect(calendar.workWeek).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('has each day of an exception, with its name', () => {
    const Exception = {
      Name: 'Shutdown',
      DayWorking: 0,
      ...buildPeriod('2027-05-03', '2027-05-04'),
    };
    expect(parseCalendar({ Exceptions: { Exception } }).calendarExceptions).toEqual([
      { date: '2027-05-03', isWorking: false, reason: 'Shutdown' },
      { date: '2027-05-04', isWorking: false, reason: 'Shutdown' },
    ]);
  });

  test('has a working Saturday in the notation of Project 2003', () => {
    const WeekDay = { DayType: 0, DayWorking: 1, ...buildPeriod('2027-03-06') };
    expect(parseCalendar({ WeekDays: { WeekDay } }).calendar.extraWorkingDates).toEqual([
      '2027-03-06',
    ]);
  });

  test.each([
    ['every 40 days', { Type: 7, Period: 40 }, ['2027-04-01', '2027-05-11']],
    ['every fifth Friday', { Type: 6, Period: 5, DaysOfWeek: 32 }, ['2027-04-02', '2027-05-07']],
    ['on the 14th', { Type: 4, MonthDay: 14 }, ['2027-04-14', '2027-05-14']],
    [
      'on the last Friday',
      { Type: 5, MonthItem: 8, MonthPosition: 4 },
      ['2027-04-30', '2027-05-28'],
    ],
    ['on 5 May', { Type: 2, Month: 4, MonthDay: 5 }, ['2027-05-05']],
    [
      "on May's first Monday",
      { Type: 3, Month: 4, MonthItem: 4, MonthPosition: 0 },
      ['2027-05-03'],
    ],
  ])('expands an exception that recurs %s', (_, recurrence, expected) => {
    const Exception = { DayWorking: 0, ...buildPeriod('2027-04-01', '2027-05-31'), ...recurrence };
    expect(parseCalendar({ Exceptions: { Exception } }).calendar.holidays).toEqual(expected);
  });
});

describe('resources', () => {
  function parseAssignment(resourceFields, Units) {
    return parseProject([{}], {
      Resources: { Resource: { UID: 1, ...resourceFields } },
      Assignments: { Assignment: { TaskUID: 1, ResourceUID: 1, Units } },
    });
  }

  test('a work resource becomes an assignee with its share of the day', () => {
    const { assignments, tasks } = parseAssignment({ Name: 'Ito', Type: 1 }, 0.5);
    expect(assignments).toMatchObject([{ taskId: tasks[0].id, personName: 'Ito', hoursPerDay: 4 }]);
  });

  test('a crew of five is limited to 24 hours and listed', () => {
    expect(parseAssignment({ Name: 'Crew' }, 5)).toMatchObject({
      assignments: [{ hoursPerDay: 24 }],
      warnings: [{ code: 'hoursLimited', value: 'Crew' }],
    });
  });

  test('a material is left out and listed', () => {
    expect(parseAssignment({ Name: 'Concrete', Type: 0 }, 12)).toMatchObject({
      assignments: [],
      warnings: [{ code: 'valueIgnored', value: 'Concrete' }],
    });
  });
});

describe('failures', () => {
  test('a truncated file names its last line', () => {
    const text = CLINIC_XML.split('\n').slice(0, 12).join('\n');
    expect(getFailure(() => parseText(text))).toMatchObject({ code: 'damagedXml', lineNumber: 12 });
  });

  test('a declared entity is refused instead of expanded', () => {
    const text = '<!DOCTYPE Project [<!ENTITY a "aaaa">]><Project><Title>&a;</Title></Project>';
    expect(getFailure(() => parseText(text)).code).toBe('damagedXml');
  });

  test('XML of another program is unsupported', () => {
    expect(getFailure(() => parseText('<html><body/></html>')).code).toBe('unsupportedFormat');
  });

  test('an impossible date names its task and element', () => {
    expect(getFailure(() => parseProject([{}, buildDates('2027-02-30')]))).toMatchObject({
      code: 'invalidDate',
      rowNumber: 2,
      column: 'Start',
    });
  });
});
