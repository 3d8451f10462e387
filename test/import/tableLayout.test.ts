import { parseScheduleFile } from '@Import/index';
import iconv from 'iconv-lite';

import { getFailure, getRows, parseLines, parseText } from './parsing';

const CLEAN_CSV =
  'name,start,end\n"Rebar, lower mat",2027-03-01,2027-03-03\nPour,2027-03-04,2027-03-04\n';

function getWbsNumbers(lines) {
  return getRows(parseLines(lines)).map(({ wbs, name }) => `${wbs} ${name}`);
}

describe('a file as it is saved', () => {
  test.each([
    ['semicolons', CLEAN_CSV.replace(/,(?! )/g, ';')],
    ['tabs', CLEAN_CSV.replace(/,(?! )/g, '\t')],
    ['a space after each comma', CLEAN_CSV.replace(/,(?! )/g, ', ')],
    ['a delimiter line', `sep=,\n${CLEAN_CSV}`],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['title rows', `Riverside Clinic; phase 2\n\n${CLEAN_CSV}`],
    ['a title block', `Name,Clinic,Start,2027-03-01,End,2027-09-30,Owner,City\n\n${CLEAN_CSV}`],
    ['blank rows', CLEAN_CSV.replace('\nPour', '\n,,\n \nPour')],
    ['a total row', `${CLEAN_CSV}Total,,`],
    ['a repeated header', CLEAN_CSV.replace('\nPour', '\nname,start,end\nPour')],
    ['a header on two rows', CLEAN_CSV.replace('name,', 'Task,Planned,\n,')],
    ['no header', CLEAN_CSV.replace('name,start,end\n', '')],
    ['unknown headers', CLEAN_CSV.replace('name,start,end', 'Vorgang,Anfang,Ende')],
  ])("with %s gives the clean file's tasks", (_, text) => {
    expect(parseText(text).tasks).toEqual(parseText(CLEAN_CSV).tasks);
  });

  test.each([
    ['Shift_JIS', '作業名,開始日,終了日', '配筋'],
    ['cp949', '작업명,시작일,종료일', '터파기'],
    ['windows-1252', 'Nombre de tarea,Comienzo,Fin', 'Inspección de la cimentación'],
    ['utf-16', 'name,start,end', '基礎配筋'],
  ])('in %s keeps its text', (encoding, header, name) => {
    const bytes = iconv.encode(`${header}\n${name},2027-03-01,2027-03-02`, encoding);
    expect(parseScheduleFile({ fileName: 'plan.csv', bytes }).tasks).toMatchObject([{ name }]);
  });

  test('whose first accent is far from the start keeps it', () => {
    const { tasks } = parseLines(['name', ...Array(3000).fill('Rebar'), 'Façade']);
    expect(tasks.at(-1).name).toBe('Façade');
  });

  test('with an unclosed quote is refused with its row', () => {
    const failure = getFailure(() => parseText(CLEAN_CSV.replace('Pour', '"Pour')));
    expect(failure).toMatchObject({ code: 'unbalancedQuote', rowNumber: 3 });
  });
});

describe('columns', () => {
  test.each([
    'Task Name,Start date,Finish,% Complete,Resource Names,Work type,Group,Notes',
    '作業名,開始予定日,終了日,進捗率（％）,担当者,工種,グループ,備考',
    '任务名称,计划开始时间,计划完成时间,进度,负责人,工种,分组,备注',
    '작업명,시작일,종료일,공정률,담당자,공종,그룹,메모',
    'Tarea,Fecha de inicio,Fecha fin,Avance,Responsables,Tipo de trabajo,Grupo,Notas',
  ])('are recognised in %s', (header) => {
    const schedule = parseLines([header, 'A,2027-03-01,2027-03-03,60%,Ito,Rebar,North,Wet']);
    expect(schedule).toMatchObject({
      tasks: [{ name: 'A', start: '2027-03-01', durationDays: 3, progress: 60, memo: 'Wet' }],
      assignments: [{ personName: 'Ito' }],
      workTypes: [{ id: schedule.tasks[0].workTypeId, name: 'Rebar' }],
      groups: [{ id: schedule.tasks[0].groupId, name: 'North' }],
    });
  });

  test('of planned dates are preferred to actual ones', () => {
    const { tasks } = parseLines(['Task,Start (actual),Planned Start', 'A,2027-03-08,2027-03-01']);
    expect(tasks).toMatchObject([{ start: '2027-03-01' }]);
  });

  test('can be overridden one by one', () => {
    const { tasks } = parseLines(['name,start,Code', 'A,2027-03-01,X1'], { columns: { name: 2 } });
    expect(tasks).toMatchObject([{ name: 'X1', start: '2027-03-01' }]);
  });

  test('that are guessed from the values are reported', () => {
    expect(parseText('Rebar\t2027-03-01').warnings).toEqual([{ code: 'columnsGuessed' }]);
  });

  test('without one for the name are refused', () => {
    expect(getFailure(() => parseLines(['start,end', '2027-03-01,2027-03-02'])).code).toBe(
      'nameColumnMissing',
    );
  });
});

describe('rows', () => {
  test.each([
    ['WBS numbers', ['WBS,name', '1,A', '1.1,B', '1.1.1,C', '2,D']],
    ['numbers that end in .0', ['No.,name', '1.0,A', '1.1,B', '1.1.1,C', '2.0,D']],
    ['Chinese section numbers', ['序号,任务', '一,A', '（一）,B', '1,C', '二,D']],
    ['letters and numbers', ['Ref,name', 'A,A', 'A1,B', 'A1.1,C', 'B,D']],
    ['levels', ['Level,name', '0,A', '1,B', '2,C', '0,D']],
    ['spaces', ['name', 'A', '  B', '    C', 'D']],
    ['full-width spaces', ['作業名', 'A', '\u3000B', '\u3000\u3000C', 'D']],
  ])('are nested by %s', (_, lines) => {
    expect(getWbsNumbers(lines)).toEqual(['1 A', '1.1 B', '1.1.1 C', '2 D']);
  });

  test('find a parent that is listed below them', () => {
    expect(getWbsNumbers(['WBS,name', '1.1,B', '1,A'])).toEqual(['1 A', '1.1 B']);
  });

  test('are not nested by one id in another style', () => {
    expect(getWbsNumbers(['id,name', '1,A', '2,B', 'M1,C'])).toEqual(['1 A', '2 B', '3 C']);
  });

  test('are not nested under a single undated task', () => {
    expect(getWbsNumbers(['name,start', 'A,', 'B,2027-03-01'])).toEqual(['1 A', '2 B']);
  });

  test.each(['Total station survey,2027-03-01', '設計,'])('keep the task %s', (line) => {
    expect(parseLines(['name,start', line]).tasks).toHaveLength(1);
  });

  test('are not nested by one stray space', () => {
    expect(getWbsNumbers(['name', 'A', ' B', 'C'])).toEqual(['1 A', '2 B', '3 C']);
  });

  test('under a WBS number that no row has are listed', () => {
    const { warnings } = parseLines(['WBS,name,start', '2.1,A,2027-03-01']);
    expect(warnings).toMatchObject([{ code: 'parentMissing', rowNumber: 2, value: '2' }]);
  });

  test('with dates but no name are listed', () => {
    expect(parseText(`${CLEAN_CSV},2027-03-05,`).warnings).toMatchObject([
      { code: 'unnamedRow', rowNumber: 4 },
    ]);
  });

  test('with more cells than headers are listed', () => {
    const { warnings } = parseLines(['name,start,memo', 'A,2027-03-01,Wet, cold']);
    expect(warnings).toMatchObject([{ code: 'extraCells', rowNumber: 2 }]);
  });

  test('with dates above the header are listed', () => {
    const { warnings } = parseText(`Survey,2027-02-01,2027-02-02\n${CLEAN_CSV}`);
    expect(warnings).toMatchObject([{ code: 'nonTaskRow', name: 'Survey' }]);
  });
});

describe('the headers of the trade', () => {
  test.each([
    'Item,Description of works,Start,Finish,Subcontractor',
    'No.,工事内容,着工予定日,完了予定日,施工業者',
    '序号,分部分项工程,计划开始时间,计划完成时间,施工单位',
    '공종,세부공종,착수일,완료일,협력업체',
    'Ítem,Descripción,F. Inicio,F. Fin,Subcontrata',
  ])('%s are recognised', (header) => {
    expect(parseLines([header, '1,Rebar,2027-03-01,2027-03-03,Ito'])).toMatchObject({
      tasks: [{ name: 'Rebar', start: '2027-03-01', durationDays: 3 }],
      assignments: [{ personName: 'Ito' }],
    });
  });

  test('dates under a merged "actual" heading are not the plan', () => {
    const { tasks } = parseLines([
      '作業名,実績,,予定,',
      ',開始,終了,開始,終了',
      '配筋,2027/3/2,2027/3/9,2027/3/1,2027/3/3',
    ]);

    expect(tasks).toMatchObject([{ start: '2027-03-01', durationDays: 3 }]);
  });
});

test('a "Level" column of storeys nests no row', () => {
  expect(
    getWbsNumbers([
      'Activity,Level,Start,Finish',
      'Slab,1,2027-03-01,2027-03-05',
      'Slab,2,2027-03-08,2027-03-12',
    ]),
  ).toEqual(['1 Slab', '2 Slab']);
});

describe('a work type', () => {
  function getWorkTypeNames(lines) {
    const { tasks, workTypes } = parseLines(lines);
    return tasks.map(({ workTypeId }) => workTypes.find(({ id }) => id === workTypeId)?.name);
  }

  test('that is written once before its block applies to the whole block', () => {
    const lines = ['工種,作業,日数', '土工,A,1', ',B,1', '鉄筋,C,1'];
    expect(getWorkTypeNames(lines)).toEqual(['土工', '土工', '鉄筋']);
  });

  test('is repeated by a ditto mark', () => {
    const lines = ['作業,工種', 'A,土工', 'B,〃', 'C,'];
    expect(getWorkTypeNames(lines)).toEqual(['土工', '土工', undefined]);
  });

  test('names a row that has no other name', () => {
    const lines = ['工種,作業,日数', '仮設,,2', '土工,A,1'];
    expect(getWbsNumbers(lines)).toEqual(['1 仮設', '2 A']);
  });
});

test('the time axis of a drawn chart is not a task', () => {
  const { tasks } = parseLines(['作業,3/1,3/2,3/3,3/4,3/5', '配筋,■,■']);
  expect(tasks).toMatchObject([{ name: '配筋' }]);
});

test('the row of actual dates below each task is not its subtask', () => {
  const lines = ['作業,,開始,終了', '配筋,予定,2027/3/1,2027/3/3', ',実績,2027/3/2,2027/3/9'];
  expect(parseLines(lines).tasks).toMatchObject([{ start: '2027-03-01', durationDays: 3 }]);
});
