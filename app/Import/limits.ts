import {
  MAX_DEPENDENCY_COUNT,
  MAX_IMPORT_BYTES,
  MAX_TASK_COUNT,
  MAX_TEXT_LENGTH,
} from '@Constants/limits';

import { ImportError } from './ImportError';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
}

export function assertTaskCount(taskCount: number): void {
  if (taskCount > MAX_TASK_COUNT) throw new ImportError('taskLimit');
}

export function assertDependencyCount(dependencyCount: number): void {
  if (dependencyCount > MAX_DEPENDENCY_COUNT) throw new ImportError('dependencyLimit');
}

export function assertTextLength(value: string, rowNumber?: number, column?: string): void {
  if (value.length > MAX_TEXT_LENGTH) {
    throw new ImportError('textTooLong', { rowNumber, column, value });
  }
}
