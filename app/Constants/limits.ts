export const MAX_TASK_COUNT = 20_000;
export const MAX_DEPENDENCY_COUNT = 40_000;
export const MAX_OUTLINE_DEPTH = 20;
/** The percentage points between two positions of a progress slider. */
export const PROGRESS_STEP = 5;
/** The longest duration or lag that can be typed, in working days. */
export const MAX_TYPED_DAY_COUNT = 9999;
export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2099-12-31';
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_UNPACKED_IMPORT_BYTES = 100 * 1024 * 1024;
export const MAX_PUSH_RECORD_COUNT = 1_000;
