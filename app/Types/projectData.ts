import type {
  Assignment,
  BaselineTask,
  CalendarException,
  Category,
  Dependency,
  Project,
  Task,
} from './records';
import type { Calendar } from './schedule';

/**
 * An immutable snapshot of one project's schedule, without deleted records. Each property keeps
 * its identity until one of its records changes. It is a valid `ScheduleInput`.
 */
export interface ProjectData {
  project: Project;
  calendar: Calendar;
  calendarExceptions: readonly CalendarException[];
  workTypes: readonly Category[];
  groups: readonly Category[];
  tasks: readonly Task[];
  dependencies: readonly Dependency[];
  assignments: readonly Assignment[];
  baselineTasks: readonly BaselineTask[];
}
