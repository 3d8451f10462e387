import type { DayExtent, ScheduleRow } from '@Scheduling/index';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChart } from '../ChartContext';
import { getPreviewExtent } from '../model/dragState';

/** Returns the days of `row`, and renders again only when a drag moves this row. */
export function usePreviewExtent(row: ScheduleRow): DayExtent {
  const { model, dragStore } = useChart();
  return useStore(
    dragStore,
    useShallow(({ barDrag }) => getPreviewExtent(row, barDrag, model.schedule.workingCalendar)),
  );
}
