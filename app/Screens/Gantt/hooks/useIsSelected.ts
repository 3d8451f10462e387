import type { ScheduleRow } from '@Scheduling/index';
import { useStore } from 'zustand';

import { useChart } from '../ChartContext';

/** Renders again only when the selection enters or leaves `row`. */
export function useIsSelected({ taskId }: ScheduleRow): boolean {
  return useStore(useChart().selectionStore, ({ selection }) => selection?.taskId === taskId);
}
