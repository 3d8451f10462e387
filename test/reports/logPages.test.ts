import {
  createAssignment,
  createChain,
  createData,
  createTask,
  MONDAY,
  TUESDAY,
} from '../scheduling/fixtures';
import {
  createDailyReport,
  createEntry,
  createInstruction,
  getMondayInstant,
  layOutFixture,
  printPageTexts,
  readPageTexts,
} from './fixtures';

const SATO_FILTER = { type: 'assignee', key: 'sato', name: 'Sato' };

describe('daily reports', () => {
  it('prints conditions, progress and author', () => {
    const entries = [createEntry('Rebar', { previousProgress: 40, progress: 60 })];
    const dailyReports = [
      createDailyReport({ tempC: 0, headcount: 14, authorName: 'Ito', entries }),
    ];
    expect(printPageTexts({ dailyReports })).toEqual([
      expect.arrayContaining([
        'Mon 1 Mar 2027',
        'Sunny',
        '0 °C',
        '14',
        'Rebar',
        '40% → 60%',
        'Ito',
      ]),
    ]);
  });

  it('prints a closed day with its reason, also without a report of its own', () => {
    const data = createData();
    const calendarExceptions = [{ date: TUESDAY, isWorking: false, reason: 'Rain' }];
    const project = { ...data.project, startDate: MONDAY };
    expect(
      printPageTexts({
        data: { ...data, project, calendarExceptions },
        dailyReports: [createDailyReport()],
      }),
    ).toEqual([expect.arrayContaining(['Tue 2 Mar 2027', 'Site closed: Rain'])]);
  });

  it('ends with the total of the headcounts', () => {
    const dailyReports = [
      createDailyReport({ headcount: 14 }),
      createDailyReport({ date: TUESDAY, headcount: 9 }),
    ];
    expect(printPageTexts({ dailyReports })).toEqual([
      expect.arrayContaining(['Total person-days', '23']),
    ]);
  });

  it.each([
    ['CJK', '筋'.repeat(10_000), /筋/g, 10_000],
    ['one word', 'Q'.repeat(10_000), /Q/g, 10_000],
    ['short lines', 'Q\n'.repeat(1000), /Q/g, 1000],
  ])('prints all of long notes of %s', (_, notes, pattern, count) => {
    const pages = printPageTexts(
      { dailyReports: [createDailyReport({ notes })] },
      { paperSize: 'A4' },
    );
    expect(pages.flat().join('').match(pattern)).toHaveLength(count);
  });

  it('repeats the date above notes that continue', () => {
    const pages = printPageTexts({
      dailyReports: [createDailyReport({ notes: 'Line\n'.repeat(80) })],
    });
    expect(pages.map((texts) => texts.includes('Mon 1 Mar 2027'))).toEqual([true, true]);
  });

  it('moves a report that fits one page whole to the next', () => {
    const dailyReports = [
      createDailyReport({ notes: 'First\n'.repeat(40) }),
      createDailyReport({ date: TUESDAY, notes: 'Second\n'.repeat(40) }),
    ];
    expect(printPageTexts({ dailyReports }).map((texts) => texts.includes('Second'))).toEqual([
      false,
      true,
    ]);
  });

  it("lists only the filter's tasks", () => {
    const data = { ...createChain(), assignments: [createAssignment('assignment', 'b')] };
    const dailyReports = [createDailyReport({ entries: [createEntry('a'), createEntry('b')] })];
    const [texts] = printPageTexts(
      { data, dailyReports },
      { sections: ['dailyReports'], filter: SATO_FILTER },
    );
    expect(texts.filter((text) => text.length === 1)).toEqual(['b']);
  });
});

describe('instruction log', () => {
  it.each([
    ['no receipt', {}, ['Not received']],
    [
      'a receipt',
      { receivedAt: getMondayInstant('08:20'), receiptRecordedBy: 'Ito' },
      ['1 Mar 2027 08:20', 'Recorded by Ito'],
    ],
    ['a withdrawal', { withdrawnAt: getMondayInstant('09:00') }, ['Withdrawn', '1 Mar 2027 09:00']],
  ])('prints the issue time and %s', (_, fields, texts) => {
    expect(printPageTexts({ instructions: [createInstruction(fields)] })).toEqual([
      expect.arrayContaining(['1 Mar 2027 08:05', ...texts]),
    ]);
  });

  it("omits other crews' instructions under an assignee filter", () => {
    const instructions = [
      createInstruction({ toName: 'SATO', subject: 'Order 1' }),
      createInstruction({ toName: 'Ito', subject: 'Order 2' }),
    ];
    const [texts] = printPageTexts({ instructions }, { filter: SATO_FILTER });
    expect(texts.filter((text) => text.startsWith('Order'))).toEqual(['Order 1']);
  });
});

it('prints markup in any field as text', () => {
  const text = '<b>"&';
  const base = createData([createTask('a', { name: text, workTypeId: 'type' })]);
  const data = {
    ...base,
    project: { ...base.project, name: text, color: text },
    workTypes: [{ id: 'type', name: text, color: text, order: 0 }],
    assignments: [{ ...createAssignment('assignment', 'a'), personName: text }],
  };
  const dailyReports = [
    createDailyReport({ notes: text, authorName: text, entries: [createEntry(text)] }),
  ];
  const instructions = [
    createInstruction({ fromName: text, toName: text, subject: text, body: text }),
  ];

  const { html } = layOutFixture({ data, dailyReports, instructions }).renderDocument();

  expect(html).not.toContain('<b>');
  expect(readPageTexts(html).map((texts) => texts.filter((line) => line === text).length)).toEqual([
    5, 4, 5,
  ]);
});
