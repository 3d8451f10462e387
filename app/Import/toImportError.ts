import { ImportError } from './ImportError';

/** Returns what to show for `error`. An error that names no cause in the file is reported. */
export function toImportError(error: unknown, reportError: (error: unknown) => void): ImportError {
  if (error instanceof ImportError) return error;
  reportError(error);
  return new ImportError('readFailed');
}
