// Loading this module evaluates the file libraries. App code loads it with `import()`.
import { decodeText } from './decodeText';
import type { Draft } from './draft';
import { fitSchedule } from './fit/fitSchedule';
import { ImportError } from './ImportError';
import { assertFileSize } from './limits';
import { readProject } from './msProject/readProject';
import { runSteps, scaleSteps, type Steps } from './steps';
import { describeTable, findTable } from './table/findTable';
import { readDelimitedText } from './table/readDelimitedText';
import { readTable } from './table/readTable';
import { isWorkbook, readWorkbook } from './table/readWorkbook';
import type { Sheet } from './table/sheet';
import type { ImportedSchedule, ImportOptions, ScheduleFile, TableLayout } from './types';

type FileContent = { format: 'msProject'; draft: Draft } | { format: 'table'; sheets: Sheet[] };

/** The part of an import that no option affects, so the preview reads a file only once. */
type OpenedFile = FileContent & { fileName: string };

const BINARY_START = /^%PDF|\0[^]*\0[^]*\0/;
const BINARY_START_LENGTH = 32;

function* readContent({ fileName, bytes }: ScheduleFile): Steps<FileContent> {
  if (/\.mp[pt]$/i.test(fileName)) throw new ImportError('nativeProjectFile');
  if (isWorkbook(bytes)) return { format: 'table', sheets: yield* readWorkbook(bytes) };

  const text = decodeText(bytes);
  if (text.trim() === '') throw new ImportError('emptyFile');
  if (BINARY_START.test(text.slice(0, BINARY_START_LENGTH))) {
    throw new ImportError('unsupportedFormat');
  }
  yield 0;
  return text.trimStart().startsWith('<') && !/\.[ct]sv$/i.test(fileName)
    ? { format: 'msProject', draft: yield* readProject(text.trimStart()) }
    : { format: 'table', sheets: [readDelimitedText(text)] };
}

/** The first half of `parseScheduleFile`. */
export function* openScheduleFile(file: ScheduleFile): Steps<OpenedFile> {
  assertFileSize(file.bytes.length);
  return { fileName: file.fileName, ...(yield* readContent(file)) };
}

/** The second half of `parseScheduleFile`. */
export function* buildImportedSchedule(
  file: OpenedFile,
  options: ImportOptions,
): Steps<ImportedSchedule> {
  const draft =
    file.format === 'msProject'
      ? file.draft
      : yield* scaleSteps(readTable(findTable(file.sheets, options), options), 0, 0.6);
  const schedule = yield* scaleSteps(fitSchedule(draft, options), 0.6, 1);
  return { name: draft.title || file.fileName.replace(/\.\w+$/, ''), ...schedule };
}

/** Returns the sheet and columns that `options` select; null for MS Project XML. */
export function getTableLayout(file: OpenedFile, options: ImportOptions): TableLayout | null {
  return file.format === 'table' ? describeTable(file.sheets, options) : null;
}

/** Reads MS Project XML, CSV, TSV or an Excel workbook. Throws `ImportError`. */
export function parseScheduleFile(input: ScheduleFile & ImportOptions): ImportedSchedule {
  return runSteps(buildImportedSchedule(runSteps(openScheduleFile(input)), input));
}
