// The defaults and ranges that forms and the import share.
import type { IsoWeekday } from '@Types/dates';

export const DEFAULT_WORK_WEEK: readonly IsoWeekday[] = [1, 2, 3, 4, 5];
export const DEFAULT_HOURS_PER_DAY = 8;
export const MAX_HOURS_PER_DAY = 24;
/** For the name of a person, a work type or a group. */
export const MAX_NAME_LENGTH = 80;
