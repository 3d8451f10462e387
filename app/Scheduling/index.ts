export { applyChangesToData } from './applyChangesToData';
export { type DayExtent, getRowExtent, toDayExtent } from './dayExtent';
export { fromDayNumber, toDayNumber } from './dayNumbers';
export { type CalendarEdit, changeCalendar } from './edits/changeCalendar';
export { addDependency, chainTasks } from './edits/addDependency';
export { type DragMode, type DragResult, dragTask } from './edits/drag';
export {
  createDragPreview,
  type DragPreview,
  type DragStep,
  type MovedRow,
} from './edits/dragPreview';
export { canRunOutlineCommand, type OutlineCommand, runOutlineCommand } from './edits/outlineEdits';
export {
  type AssignmentItem,
  type ListEdit,
  type PredecessorItem,
  previewTask,
  saveTask,
  saveTasks,
  type TaskEdit,
  type TaskOutcome,
} from './edits/saveTask';
export { ORDER_STEP } from './edits/siblingOrder';
export { addTask, deleteTasks, duplicateTask } from './edits/taskEdits';
export { withPropagation } from './edits/withPropagation';
export { computeSchedule, getSchedule } from './schedule';
export type { Schedule, ScheduleRow, Span } from './types';
export {
  computeProjectStatus,
  countOverdueTasks,
  isActiveOn,
  isOverdueOn,
  type ProjectStatus,
  type ScheduleSummary,
  summarizeSchedule,
} from './status';
export { buildCalendar, getWorkingCalendar, type WorkingCalendar } from './workingCalendar';
export {
  type Baseline,
  countSlipDays,
  getBaseline,
  getBaselineExtent,
  getTaskSlip,
  saveBaseline,
} from './baseline';
export { listDrivingChain } from './drivingChain';
export { canKeepEnd, closeDay, type DayClosure } from './edits/closeDay';
export { closeGaps } from './edits/closeGaps';
export { rescheduleToForecast } from './edits/rescheduleToForecast';
export { computeForecast, type Forecast } from './forecast';
export { type ForecastStep, getLateFinish, summarizeForecast } from './forecastSummary';
export { getProgressLineDay } from './pace';
export { computeProgressCurves, type CurvePoint, type ReportedProgress } from './progressCurves';
export { findRecord } from './recordIndexes';
export { getLaterStartCause } from './laterStartCause';
