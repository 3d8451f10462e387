import { REPORT_SECTIONS, type ReportSection, type ReportTask } from '@Stores/dailyReports/tasks';

export type TaskListItem =
  | { type: 'heading' | 'showAll'; key: string; section: ReportSection; taskCount: number }
  | { type: 'task'; key: string; task: ReportTask };

/** Keeps the notes, which follow the tasks, a short scroll away. */
const COLLAPSED_TASK_COUNT = 10;

/** A collapsed section shows its first tasks and those in `pinnedTaskIds`. */
export function buildTaskListItems(
  tasks: readonly ReportTask[],
  expandedSections: readonly ReportSection[],
  pinnedTaskIds: ReadonlySet<string>,
): TaskListItem[] {
  return REPORT_SECTIONS.flatMap((section) => {
    const sectionTasks = tasks.filter((task) => task.section === section);
    const taskCount = sectionTasks.length;
    if (taskCount === 0 && section !== 'active') return [];

    const limit = expandedSections.includes(section) ? Infinity : COLLAPSED_TASK_COUNT;
    const visibleTasks = sectionTasks.filter(
      ({ taskId }, index) => index < limit || pinnedTaskIds.has(taskId),
    );
    const items: TaskListItem[] = [
      { type: 'heading', key: `heading:${section}`, section, taskCount },
      ...visibleTasks.map((task): TaskListItem => ({ type: 'task', key: task.taskId, task })),
    ];
    if (visibleTasks.length < taskCount) {
      items.push({ type: 'showAll', key: `showAll:${section}`, section, taskCount });
    }
    return items;
  });
}
