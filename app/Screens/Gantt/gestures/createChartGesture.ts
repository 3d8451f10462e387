import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { type ComposedGesture, Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { stretchViewport } from '../model/viewport';
import { createPanGesture, endPan } from './createPanGesture';
import type { GestureContext } from './trackDrag';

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
      const dayWidth = origin.dayWidth * event.scale;
      const x = event.focalX - bounds.paneWidth;
      stretchViewport(viewport, bounds, { dayWidth, day: origin.day, x });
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
