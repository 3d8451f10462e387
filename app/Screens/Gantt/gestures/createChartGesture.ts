import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { type ComposedGesture, Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '../model/timeScale';
import { clampToLimits, zoomViewport } from '../model/viewport';
import { createPanGesture, endPan } from './createPanGesture';
import type { GestureContext } from './trackDrag';

/** A pinch stretches the layers on the UI thread; past this ratio React lays them out again. */
const MAX_STRETCH = 1.25;

function createPinchGesture(context: GestureContext, updateView: UpdateGanttView): PinchGesture {
  const { viewport, bounds, touch } = context;
  return Gesture.Pinch()
    .withTestId('gantt-pinch')
    .onStart((event) => {
      'worklet';
      endPan(context, false);
      const dayWidth = viewport.dayWidth.get();
      const day = (viewport.scrollX.get() + event.focalX - bounds.paneWidth) / dayWidth;
      touch.pinchOrigin.set({ day, dayWidth });
    })
    .onUpdate((event) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const origin = touch.pinchOrigin.get();
      const dayWidth = clampToLimits(origin.dayWidth * event.scale, [MIN_DAY_WIDTH, MAX_DAY_WIDTH]);
      const x = event.focalX - bounds.paneWidth;
      zoomViewport(viewport, bounds, { dayWidth, day: origin.day, x });
      const stretch = dayWidth / viewport.layoutDayWidth.get();
      if (Math.max(stretch, 1 / stretch) > MAX_STRETCH) viewport.layoutDayWidth.set(dayWidth);
    })
    .onEnd(() => {
      'worklet';
      viewport.layoutDayWidth.set(viewport.dayWidth.get());
      scheduleOnRN(updateView, { dayWidth: viewport.dayWidth.get() });
    });
}

/** One gesture serves the whole chart, so that a mounted bar costs no native handler. */
export function createChartGesture(
  context: GestureContext,
  updateView: UpdateGanttView,
): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Race(createPanGesture(context, true), createPanGesture(context, false)),
    createPinchGesture(context, updateView),
  );
}
