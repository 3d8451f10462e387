// Loading this module evaluates papaparse. App code loads it with `import()`.
import Papa from 'papaparse';

import { formatFileName } from '../formats';
import type { CsvFile, CsvInput, ReportSection } from '../types';
import { buildDailyReportTable, buildInstructionTable, buildTaskTable } from './tables';

const TABLE_BUILDERS = {
  schedule: buildTaskTable,
  dailyReports: buildDailyReportTable,
  instructions: buildInstructionTable,
};

/** The schedule is exported whole, so that every predecessor is in the file. */
export function buildCsvFile(section: ReportSection, input: CsvInput): CsvFile {
  const { data, range, today, decimalSeparator, t } = input;
  const fileRange = section === 'schedule' ? { start: today, end: today } : range;
  // Excel splits at semicolons in regions with a decimal comma. A `sep=` line would tell it the
  // delimiter, but makes it ignore the byte order mark.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return {
    fileName: `${formatFileName(data.project.name, t(`report.sections.${section}`), fileRange)}.csv`,
    text:
      Papa.BYTE_ORDER_MARK +
      Papa.unparse(TABLE_BUILDERS[section](input), { delimiter, quotes: containsDelimiter }),
  };
}

/** Quoting both delimiters lets a reader that detects the delimiter find the right one. */
function containsDelimiter(cell: string): boolean {
  return /[,;\t]/.test(cell);
}
