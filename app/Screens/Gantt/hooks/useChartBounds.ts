import { toDayNumber } from '@Scheduling/index';
import type { GanttView } from '@Stores/ganttView';
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  NARROW_PANE_WIDTH,
  TOOLBAR_HEIGHT,
  WIDE_PANE_WIDTH,
} from '../model/metrics';
import { type ChartBounds, clampToLimits } from '../model/viewport';
import { getDefaultTableWidth, MIN_TABLE_WIDTH } from '../table/columns';
import type { ChartModel } from './useChartModel';

interface BoundsOptions extends Pick<GanttView, 'isPaneNarrow' | 'tableWidth'> {
  rowHeight: number;
  hasTable: boolean;
  keyboardHeight: number;
}

const MAX_PANE_SHARE = 0.42;
const MIN_TIMELINE_WIDTH = 240;
/** The days that can be scrolled to before and after the project and today. */
const MARGIN_DAYS = 31;

function getPaneWidth(chartWidth: number, options: BoundsOptions): number {
  if (options.hasTable) {
    const defaultWidth = getDefaultTableWidth(chartWidth);
    const maxWidth = Math.max(chartWidth - MIN_TIMELINE_WIDTH, MIN_TABLE_WIDTH);
    return clampToLimits(options.tableWidth ?? defaultWidth, [MIN_TABLE_WIDTH, maxWidth]);
  }
  if (options.isPaneNarrow) return NARROW_PANE_WIDTH;
  return Math.min(WIDE_PANE_WIDTH, Math.round(chartWidth * MAX_PANE_SHARE));
}

/** Returns the chart's bounds and its `onLayout`. The window gives the size, unless that differs. */
export function useChartBounds(
  { layout, projectExtent, today }: ChartModel,
  options: BoundsOptions,
): [ChartBounds, (event: LayoutChangeEvent) => void] {
  const { rowHeight, keyboardHeight } = options;
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  const expectedHeight = windowSize.height - insets.top - TOOLBAR_HEIGHT;
  // A screen that another one covers can be measured as empty.
  const width = frame?.width || windowSize.width;
  const height = frame?.height || expectedHeight;
  const paneWidth = insets.left + getPaneWidth(width, options);
  const timelineWidth = width - paneWidth;
  const safeTimelineWidth = timelineWidth - insets.right;
  const bodyHeight = height - HEADER_HEIGHT - Math.max(insets.bottom, keyboardHeight);
  const contentHeight = layout.rows.length * rowHeight + FOOTER_HEIGHT;
  const startDay = Math.min(projectExtent.startDay, toDayNumber(today)) - MARGIN_DAYS;
  const endDay = Math.max(projectExtent.endDay, toDayNumber(today)) + MARGIN_DAYS;

  const bounds = useMemo(
    () => ({
      paneWidth,
      timelineWidth,
      safeTimelineWidth,
      bodyHeight,
      contentHeight,
      rowHeight,
      startDay,
      endDay,
    }),
    [
      paneWidth,
      timelineWidth,
      safeTimelineWidth,
      bodyHeight,
      contentHeight,
      rowHeight,
      startDay,
      endDay,
    ],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { layout: nextFrame } = nativeEvent;
    const isExpected = nextFrame.width === windowSize.width && nextFrame.height === expectedHeight;
    setFrame(isExpected ? null : nextFrame);
  }

  return [bounds, handleLayout];
}
