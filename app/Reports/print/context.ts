import { type Baseline, getBaseline, getSchedule, type Schedule } from '@Scheduling/index';
import { createDateFormatter, type DateFormatter } from '@Utils/dateFormatter';

import { type GetTaskDetail, indexTaskDetails } from '../taskDetails';
import type { ReportInput } from '../types';

export interface PrintContext extends ReportInput, DateFormatter {
  schedule: Schedule;
  /** Null when none is saved or it is not printed. */
  baseline: Baseline | null;
  getTaskDetail: GetTaskDetail;
  /** The category that colours the bars; undefined when no task has one. */
  colorSource?: 'workType' | 'group';
}

/** Returns the markup between a page's title block and its footer. */
export type DrawPageBody = () => string;

export function createPrintContext(input: ReportInput): PrintContext {
  const schedule = getSchedule(input.data);
  const getTaskDetail = indexTaskDetails(input.data);
  return {
    ...input,
    ...createDateFormatter(input.language),
    schedule,
    baseline: input.options.hasBaseline ? getBaseline(input.data) : null,
    getTaskDetail,
    colorSource: (['workType', 'group'] as const).find((type) =>
      schedule.rows.some((row) => getTaskDetail(row)[type]),
    ),
  };
}
