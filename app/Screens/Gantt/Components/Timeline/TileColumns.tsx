import type { WorkingCalendar } from '@Scheduling/index';
import type { ComponentType, ReactElement } from 'react';

import { useChart } from '../../ChartContext';
import type { TimeScale } from '../../model/timeScale';
import { useMountedColumns, useTimeScale } from '../../MountedRangeProvider';

/** No edit of a task changes these, so a memoized column does not render for one. */
export interface ColumnProps {
  column: number;
  scale: TimeScale;
  workingCalendar: WorkingCalendar;
}

/** Renders `component` for each mounted tile column. */
export function TileColumns({
  component: Column,
}: {
  component: ComponentType<ColumnProps>;
}): ReactElement[] {
  const { workingCalendar } = useChart().model.schedule;
  const scale = useTimeScale();
  return useMountedColumns().map((column) => (
    <Column key={column} column={column} scale={scale} workingCalendar={workingCalendar} />
  ));
}
