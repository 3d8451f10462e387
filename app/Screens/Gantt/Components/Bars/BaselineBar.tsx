import { createStyles } from '@Hooks/useTheme';
import { getBaselineExtent } from '@Scheduling/index';
import { getBarHeight } from '@Utils/dependencyPath';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useChart } from '../../ChartContext';
import { getBarBox } from '../../model/barExtent';
import type { TimeScale } from '../../model/timeScale';
import type { MountedRow } from '../../MountedRangeProvider';

const THICKNESS = 4;
const MILESTONE_WIDTH = 8;

/** The thin bar under a task's own. Renders nothing when the shown baseline lacks the task. */
export function BaselineBar({
  row,
  position,
  scale,
}: MountedRow & { scale: TimeScale }): ReactElement | null {
  const { model, bounds } = useChart();
  const extent = getBaselineExtent(model.baseline, row);
  if (!extent) return null;

  const box = getBarBox(scale, extent);
  const width = extent.startDay === extent.endDay ? MILESTONE_WIDTH : box.width;
  const left = box.left + (box.width - width) / 2;
  const top = (position + 0.5) * bounds.rowHeight + getBarHeight(bounds.rowHeight) / 2 + 1;
  return (
    <BaselineMark testID="gantt-baseline-bar" style={{ position: 'absolute', top, left, width }} />
  );
}

export function BaselineMark({ style, testID }: ViewProps): ReactElement {
  return <View testID={testID} style={[useStyles().mark, style]} />;
}

const useStyles = createStyles(({ colors, getTint }) => ({
  mark: {
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: getTint(colors.secondaryText, 0.75),
    pointerEvents: 'none',
  },
}));
