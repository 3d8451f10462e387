import type { IsoDate, IsoWeekday } from './dates';
import type { Dependency, Task } from './records';

export interface Calendar {
  workWeek: readonly IsoWeekday[];
  holidays: readonly IsoDate[];
  extraWorkingDates: readonly IsoDate[];
}

/** The task fields that scheduling reads. */
export type ScheduleTask = Pick<Task, 'id' | 'start' | 'durationDays'> &
  Partial<
    Pick<Task, 'parentId' | 'order' | 'propagatedStart' | 'isEndOfDay' | 'progress' | 'deleted'>
  >;

/** The dependency fields that scheduling reads. `type` defaults to FS and `lagDays` to 0. */
export type ScheduleDependency = Pick<Dependency, 'id' | 'fromTaskId' | 'toTaskId'> &
  Partial<Pick<Dependency, 'type' | 'lagDays' | 'deleted'>>;

export interface ScheduleInput {
  calendar: Calendar;
  tasks: readonly ScheduleTask[];
  dependencies: readonly ScheduleDependency[];
}
