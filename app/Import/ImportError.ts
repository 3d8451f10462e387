import type { IsoDate } from '@Types/dates';

import type { DateOrder } from './types';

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
  | 'invalidDate'
  | 'dateWithoutYear'
  | 'dateOutOfRange'
  | 'endBeforeStart'
  | 'invalidDuration'
  | 'invalidProgress';

export interface DateReading {
  order: DateOrder;
  date: IsoDate;
}

export interface ImportErrorDetails {
  /** A spreadsheet's row, or an MS Project task's ID. */
  rowNumber?: number;
  /** The column's header, or its letter when it has none. */
  column?: string;
  value?: string;
  /** The line of a damaged XML file. */
  lineNumber?: number;
  /** For `ambiguousDateOrder`: the dates that `value` can mean. */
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
