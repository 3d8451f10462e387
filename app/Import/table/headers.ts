import { normalizeText } from '@Utils/text';

import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '../types';

/** The headers of each field in English, Japanese, Chinese, Korean and Spanish, best first. */
const HEADERS: Record<ColumnField, readonly string[]> = {
  name: [
    'task name, activity name, name, task, tasks, activity, activities, task title, work item',
    '作業名, タスク名, 工程名, 作業名称, 作業項目, 名称, 名前, 項目名, 作業, タスク, 作業内容',
    '工事内容, 工事項目, 小項目, 細目, 細別',
    '任务名称, 工作名称, 作业名称, 工序名称, 任务名, 任务, 工序, 工作内容, 施工内容',
    '施工项目, 分部分项工程, 分部分项工程名称, 分项工程, 分项工程名称',
    '작업명, 작업 이름, 공정명, 작업, 이름, 명칭, 작업 내용, 세부 공종, 세부 공정',
    'nombre de tarea, nombre de la tarea, nombre de actividad, tarea, actividad, nombre',
  ],
  start: [
    'start, begin, starts, early start, from',
    '開始, 着工, 着手',
    '开始, 开工',
    '시작, 착수, 착공',
    'comienzo, inicio, f. inicio, desde',
  ],
  end: [
    'finish, end, ends, early finish, due, deadline, completion date, to',
    '終了, 完了日, 完了予定日, 竣工, 期限, 完了',
    '结束, 完成日期, 完成时间, 完工, 截止, 完成',
    '종료, 완료일, 완료 날짜, 준공, 마감, 완료',
    'fin, f. fin, final, finalización, término, hasta',
  ],
  duration: [
    'duration, duration days, original duration, working days, work days, days, dur',
    '日数, 期間, 所要日数, 稼働日数, 作業日数, 実働日数',
    '工期, 天数, 持续天数, 施工天数, 持续时间, 工作日',
    '기간, 일수, 작업일수, 소요일, 소요일수, 소요기간, 작업기간, 공사기간, 공기',
    'duración, días, días laborables, plazo',
  ],
  progress: [
    'progress, %complete, percent complete, %done, %completion, provided progress, activity %complete',
    '進捗率, 進捗, 進捗度, 達成率, 出来高率, %出来高',
    '进度, 完成百分比, 完成率, 完成进度, %完成',
    '공정률, 진행률, 진척률, 진도율, 완료율, 공정율, 진행율',
    'avance, progreso, %completado, porcentaje completado, %de avance',
  ],
  predecessors: [
    'predecessors, predecessor, depends on, dependencies, dependency, pred, preds',
    '先行作業, 先行タスク, 先行工程, 先行',
    '前置任务, 紧前工作, 紧前任务, 前置',
    '선행 작업, 선행 공정, 선행',
    'predecesoras, predecesora, predecesores, dependencias',
  ],
  id: [
    'id, task id, activity id, no, #, task no, item no, number, ref, line, row',
    '番号, 項番, 作業番号',
    '序号, 编号, 标识号',
    '번호, 순번, 연번',
    'n°, número, código',
  ],
  wbs: [
    'wbs, outline number, wbs number, wbs no, wbs code',
    'wbs番号, アウトライン番号',
    'wbs编号, 大纲编号',
    'wbs 번호, 개요 번호',
    'edt, número de esquema',
  ],
  level: [
    'outline level, task nesting, nesting, indent, indent level, wbs level, level',
    'アウトラインレベル, 階層, レベル',
    '大纲级别, 层级, 级别',
    '개요 수준, 수준, 레벨',
    'nivel de esquema, nivel',
  ],
  assignees: [
    'assignees, assignee, assigned to, resource names, resources, resource, responsible, owner',
    'subcontractor, contractor, crew',
    '担当者, 担当, リソース名, 担当業者, 業者, 業者名, 協力会社, 施工業者',
    '负责人, 责任人, 资源名称, 执行人, 施工人员, 施工单位, 班组',
    '담당자, 담당, 자원 이름, 협력업체, 업체명',
    'responsables, responsable, asignados, asignado a, nombres de los recursos, recursos',
    'subcontrata, subcontratista, contratista, cuadrilla',
  ],
  workType: [
    'work type, type of work, trade, discipline, task type, category, type',
    '工種, 工事種別, 種別, 中項目',
    '工种, 专业',
    '공종, 공종명, 중분류',
    'tipo de trabajo, oficio, especialidad, tipo',
  ],
  group: [
    'group, zone, area, phase, location',
    'グループ, 工区, 大項目, 工事区分',
    '分组, 组, 区域, 施工段, 施工部位, 部位, 分部工程',
    '그룹, 공구, 구역, 대분류',
    'grupo, zona, fase, capítulo',
  ],
  memo: [
    'memo, notes, note, comments, comment, remarks',
    'メモ, 備考, 摘要',
    '备注, 备忘, 说明',
    '메모, 비고',
    'notas, nota, observaciones, comentarios',
  ],
};

/** These hold the task names only in a table that has no better column for them. */
const WEAK_NAME_HEADERS = [
  'title, task description, activity description, description, work, subject',
  'description of work, description of works, scope of work, descripción de la actividad',
  '工程, 項目, 内容, 工事名, 项目名称, 项目, 공정, 항목, descripción, concepto, partida',
  // Last, because it usually numbers the rows.
  'item',
];

/** Words that a date's header may add without changing its meaning. */
const DATE_QUALIFIERS =
  /planned|scheduled|plan|date|予定|計画|计划|日期|时间|年月日|日時|日$|예정|계획|날짜|일자|일$|fechade|fecha|previst[oa]|planificad[oa]/g;
/** A column of actual or baseline dates is not the plan. */
const OTHER_DATE_QUALIFIERS = /actual|baseline|実績|实际|실적|실제|real/;
/** What remains of "Dates" or "作業日" without its `DATE_QUALIFIERS`. */
const PLAIN_DATE_WORD = /^(|s|periodo?|日付|日程|月|作業|起止|施工|일정)$/;
const PARENTHESES = /[([]([^()[\]]*)[)\]]/;
const MAX_HEADER_LENGTH = 60;

interface HeaderMatch {
  field: ColumnField;
  /** Lower is better. */
  rank: number;
}

/** Drops case, accents, spaces, punctuation and a note in brackets, and puts "%" first. */
function toHeaderKey(header: string): string {
  const text = normalizeText(header);
  const key = text
    .replace(PARENTHESES, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036F\s._\-:*/%]/g, '')
    .normalize('NFC');
  return text.includes('%') ? `%${key}` : key;
}

const MATCHES_BY_KEY = new Map(
  COLUMN_FIELDS.flatMap((field) =>
    [...HEADERS[field], ...(field === 'name' ? WEAK_NAME_HEADERS : [])]
      .flatMap((line) => line.split(', '))
      .map((header, rank): [string, HeaderMatch] => [toHeaderKey(header), { field, rank }]),
  ),
);

function matchHeader(header: string): HeaderMatch | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  const key = toHeaderKey(header);
  const match =
    MATCHES_BY_KEY.get(key) ??
    MATCHES_BY_KEY.get(key.replace('%', '')) ??
    MATCHES_BY_KEY.get(key.replace(DATE_QUALIFIERS, ''));
  const isDate = match?.field === 'start' || match?.field === 'end';
  if (isDate) return OTHER_DATE_QUALIFIERS.test(normalizeText(header)) ? undefined : match;
  const isPlannedProgress = match?.field === 'progress' && key.search(DATE_QUALIFIERS) !== -1;
  return isPlannedProgress ? undefined : match;
}

/** Maps each field to the column with its best header; among equals, to the first. */
export function recognizeColumns(headers: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const ranks = new Map<ColumnField, number>();
  headers.forEach((header, columnIndex) => {
    const match = matchHeader(header);
    if (!match || match.rank >= (ranks.get(match.field) ?? Infinity)) return;
    mapping[match.field] = columnIndex;
    ranks.set(match.field, match.rank);
  });
  // A Japanese or Korean schedule often lists its rows under "work type" alone.
  const { workType, ...otherColumns } = mapping;
  const isListedByWorkType = mapping.name === undefined && workType !== undefined;
  return isListedByWorkType &&
    /工[種种]|中項目|공종|중분류/.test(toHeaderKey(headers[workType ?? 0]))
    ? { ...otherColumns, name: workType }
    : mapping;
}

/** True for a heading such as "Actual" or "実績", which spans a start and an end column. */
export function isOtherDatesHeading(heading: string): boolean {
  const key = toHeaderKey(heading).replace(DATE_QUALIFIERS, '');
  return OTHER_DATE_QUALIFIERS.exec(key)?.[0] === key;
}

/** True for a header such as "Date" or "予定", which does not say whether it is a start or an end. */
export function isPlainDateHeader(header: string): boolean {
  return header !== '' && PLAIN_DATE_WORD.test(toHeaderKey(header).replace(DATE_QUALIFIERS, ''));
}

/** Returns the field that `header` names. */
export function getHeaderField(header: string): ColumnField | undefined {
  return matchHeader(header)?.field;
}

/** Returns the text in a header's brackets: "weeks" for "Duration (weeks)". */
export function getHeaderNote(header: string): string {
  return PARENTHESES.exec(normalizeText(header))?.[1] ?? '';
}
