import type { IsoDate } from '@Types/dates';

import type { DateOrder, YearRule } from './types';

export type ImportErrorCode =
  | 'readFailed'
  | 'emptyClipboard'
  | 'emptyFile'
  | 'unsupportedFormat'
  | 'nativeProjectFile'
  | 'passwordProtected'
  | 'damagedWorkbook'
  | 'damagedXml'
  | 'unbalancedQuote'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'cellLimit'
  | 'calendarTooLarge'
  | 'taskLimit'
  | 'dependencyLimit'
  | 'depthLimit'
  | 'textTooLong'
  | 'noTasks'
  | 'nameColumnMissing'
  | 'ambiguousDateOrder'
  | 'ambiguousYear'
  | 'invalidDate'
  | 'dateOutOfRange'
  | 'endBeforeStart'
  | 'invalidDuration'
  | 'invalidProgress';

export type DateReading = { date: IsoDate } & ({ order: DateOrder } | { yearRule: YearRule });

export interface ImportErrorDetails {
  /** A spreadsheet's row, or an MS Project task's ID. */
  rowNumber?: number;
  /** The column's header, or its letter when it has none. */
  column?: string;
  value?: string;
  /** The line of a damaged XML file. */
  lineNumber?: number;
  /** For `ambiguousDateOrder` and `ambiguousYear`: the dates that `value` can mean. */
  readings?: DateReading[];
}

const MAX_VALUE_LENGTH = 80;

/** A file that cannot be imported. The Import screen translates `code` for the user. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly details: ImportErrorDetails;

  constructor(code: ImportErrorCode, details: ImportErrorDetails = {}, options?: ErrorOptions) {
    const shortDetails = { ...details, value: details.value?.slice(0, MAX_VALUE_LENGTH) };
    super(`Import failed with ${code}: ${JSON.stringify(shortDetails)}`, options);
    this.name = 'ImportError';
    this.code = code;
    this.details = shortDetails;
  }
}
