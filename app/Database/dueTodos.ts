import type { IsoDate } from '@Types/dates';
import type { Todo } from '@Types/records';

import { selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

/** Returns the open to-dos that are due on `date` or earlier. */
export function selectDueTodos(sql: SqlConnection, date: IsoDate): Promise<Todo[]> {
  return selectRecords(sql, 'todo', 'NOT done AND due_date <= ?', [date]);
}
