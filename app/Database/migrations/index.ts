import { CREATE_RECORD_TABLES } from './001-create-record-tables';
import { ADD_FREE_LIMIT_FLAG } from './002-add-free-limit-flag';
import { CREATE_BASELINE_TASKS } from './003-create-baseline-tasks';
import { QUEUE_PENDING_SWITCHES } from './004-queue-pending-switches';

/** Append only: a released migration is never edited. */
export const MIGRATIONS: readonly string[] = [
  CREATE_RECORD_TABLES,
  ADD_FREE_LIMIT_FLAG,
  CREATE_BASELINE_TASKS,
  QUEUE_PENDING_SWITCHES,
];
