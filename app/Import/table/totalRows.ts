import { getCell, getValueCell, hasScheduleValues, type SheetRow, type Table } from './sheet';

const BARE_TOTAL =
  /^((grand |sub[- ]?)?total(s|es)?|([合総总합총]\s*)?[計计계])$|(小\s*[計计]|소\s*계)$/;
const CJK_TOTAL = /[合総总합총]\s*[計计계]$/;
const SUBTOTAL_WORD = /^sub[- ]?total\b|\bsub[- ]?total$/;
/** "設計" and "설계" (design) also end in the character for a total. */
const TOTAL_WORD = /^(grand )?total(s|es)?\b|\btotals?$|\s[計计계]$/;
const CONNECTOR = /^[\s:–-]+((of|for|del?) )?|[\s:–-]{1,3}$/g;
const GENERAL_SUBJECT =
  /^((work(ing)? ?)?days|weeks|hours|duration|project|tasks|d[ií]as|duración|obra|proyecto|general)$|^(phase|section|stage|fase|cap[ií]tulo)\b/;
const DECORATION = /^[(（【[<〈*■\s]+|[)）】\]>〉:：\s]{1,3}$/g;
const NOTE_LABEL = /^(※|(notes?|notas?|注記?|備考|备注|说明|주|비고)\s*\d?[:：)）])/i;

/**
 * Returns a test for totals and notes that is called with each named row, from the top. "Total
 * frame" is a total only below a row or work type "Frame", so "Total station survey" is a task.
 */
export function createTotalRowTest(table: Table): (row: SheetRow) => boolean {
  const labelsAbove = new Set<string>();

  function namesTotal(label: string, word: RegExp): boolean {
    if (!word.test(label)) return false;
    const subject = label.replace(word, '').replace(CONNECTOR, '');
    return labelsAbove.has(subject) || GENERAL_SUBJECT.test(subject);
  }

  return (row) => {
    const name = getCell(table, row, 'name');
    const label = name.replace(DECORATION, '').toLowerCase();
    labelsAbove.add(label).add(getCell(table, row, 'workType').toLowerCase());

    const hasId = getCell(table, row, 'id') !== '' || getCell(table, row, 'wbs') !== '';
    const hasStart = getValueCell(table, row, 'start') !== '';
    if ((hasId && hasStart) || getValueCell(table, row, 'predecessors') !== '') return false;
    if (BARE_TOTAL.test(label) || namesTotal(label, SUBTOTAL_WORD)) return true;
    if (hasId || hasStart) return false;
    if (CJK_TOTAL.test(label) || namesTotal(label, TOTAL_WORD)) return true;
    return NOTE_LABEL.test(name) && !hasScheduleValues(table, row);
  };
}
