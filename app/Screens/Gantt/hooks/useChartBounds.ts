import { useToday } from '@Hooks/useToday';
import { toDayNumber } from '@Scheduling/index';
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
import type { ChartBounds } from '../model/viewport';
import type { ChartModel } from './useChartModel';

interface BoundsOptions {
  rowHeight: number;
  isPaneNarrow: boolean;
  keyboardHeight: number;
}

const MAX_PANE_SHARE = 0.42;
/** The days that can be scrolled to before and after the project and today. */
const MARGIN_DAYS = 31;

/** Returns the chart's bounds and its `onLayout`. Until that fires, the window gives the size. */
export function useChartBounds(
  { layout, projectExtent }: ChartModel,
  { rowHeight, isPaneNarrow, keyboardHeight }: BoundsOptions,
): [ChartBounds, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const today = toDayNumber(useToday());
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  // A screen that another one covers can be measured as empty.
  const width = frame?.width || windowSize.width;
  const height = frame?.height || windowSize.height - insets.top - TOOLBAR_HEIGHT;
  const widePaneWidth = Math.min(WIDE_PANE_WIDTH, Math.round(width * MAX_PANE_SHARE));
  const paneWidth = insets.left + (isPaneNarrow ? NARROW_PANE_WIDTH : widePaneWidth);
  const timelineWidth = width - paneWidth;
  const bodyHeight = height - HEADER_HEIGHT - Math.max(insets.bottom, keyboardHeight);
  const contentHeight = layout.rows.length * rowHeight + FOOTER_HEIGHT;
  const startDay = Math.min(projectExtent.startDay, today) - MARGIN_DAYS;
  const endDay = Math.max(projectExtent.endDay, today) + MARGIN_DAYS;

  const bounds = useMemo(
    () => ({ paneWidth, timelineWidth, bodyHeight, contentHeight, rowHeight, startDay, endDay }),
    [paneWidth, timelineWidth, bodyHeight, contentHeight, rowHeight, startDay, endDay],
  );
  return [bounds, (event) => setFrame(event.nativeEvent.layout)];
}
