import {
  createAssignment,
  createChain,
  createData,
  createDependency,
  createTask,
} from '../scheduling/fixtures';
import {
  createDailyReport,
  createEntry,
  createInstruction,
  createTasks,
  exportFixture,
  getMondayInstant,
} from './fixtures';

function exportLines(section, source, decimalSeparator = '.') {
  return exportFixture(section, source, decimalSeparator).text.split('\r\n');
}

describe('tasks', () => {
  it('does not round an unfinished summary up to 100%', () => {
    const data = createData([
      createTask('Frame'),
      createTask('Columns', { parentId: 'Frame', durationDays: 20, progress: 100 }),
      createTask('Roof', { parentId: 'Frame', durationDays: 1, progress: 95 }),
    ]);

    expect(exportLines('schedule', { data })[1]).toContain(',99%,');
  });

  it('writes a byte order mark, the header and one row per task', () => {
    const data = createData(
      [
        createTask('Formwork', { durationDays: 2, progress: 60 }),
        createTask('Rebar', { memo: 'Grid "C", east' }),
      ],
      [createDependency('Formwork', 'Rebar', { lagDays: 1 })],
      { assignments: [createAssignment('assignment', 'Formwork')] },
    );
    expect(exportLines('schedule', { data })).toEqual([
      '\uFEFFWBS,Name,Start,End,Duration,Progress,Assignees,Predecessors,Work type,Group,Memo',
      '1,Formwork,2027-03-01,2027-03-02,2,60%,Sato [8h],,,,',
      '2,Rebar,2027-03-04,2027-03-04,1,0%,,1FS+1,,,"Grid ""C"", east"',
    ]);
  });

  it('writes the longest lag of duplicate dependencies', () => {
    const dependencies = [0, 2, 1].map((lagDays) =>
      createDependency('a', 'b', { id: `lag${lagDays}`, lagDays }),
    );
    expect(exportLines('schedule', { data: { ...createChain(), dependencies } })[2]).toContain(
      ',1FS+2,',
    );
  });

  it('separates with semicolons in a region with a decimal comma', () => {
    expect(exportLines('schedule', { data: createChain(), language: 'es' }, ',')[0]).toContain(
      'EDT;Nombre;Inicio;Fin;Duración;Avance;Responsables',
    );
  });

  it('keeps a formula as text', () => {
    expect(exportLines('schedule', { data: createData([createTask('=1+1')]) })[1]).toMatch(
      /^1,'=1\+1,/,
    );
  });

  it('keeps WBS 1.10 apart from 1.1', () => {
    const data = createData([createTask('summary'), ...createTasks(10, { parentId: 'summary' })]);
    expect(exportLines('schedule', { data }).at(-1)).toMatch(/^"=""1\.10""",Task 10,/);
  });

  it('leaves reserved characters out of the file name', () => {
    const data = createChain();
    data.project.name = '../A/B: "East" #2';
    expect(exportFixture('schedule', { data }).fileName).toBe('A B East 2_Schedule_2027-03-03.csv');
  });
});

it("writes a daily report's own fields once, and a row per task", () => {
  const entries = [createEntry('b', { previousProgress: 10 }), createEntry('a', { progress: 60 })];
  const dailyReports = [createDailyReport({ tempC: -2.5, headcount: 14, notes: '@gate', entries })];
  expect(exportLines('dailyReports', { data: createChain(), dailyReports }, ',').slice(1)).toEqual([
    `2027-03-01;Sunny;"-2,5";14;'@gate;;1;a;0%;60%`,
    '2027-03-01;;;;;;2;b;10%;10%',
  ]);
});

it('writes an instruction with both times', () => {
  const instructions = [
    createInstruction({ receivedAt: getMondayInstant('08:20'), receiptRecordedBy: 'Ito' }),
  ];
  expect(exportLines('instructions', { instructions })[1]).toBe(
    '2027-03-01 08:05,Site office,Sato,Keep gate B clear,,Received,2027-03-01 08:20,Ito,',
  );
});
