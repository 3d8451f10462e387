import type { Point } from '@Utils/dependencyPath';
import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { HitTarget } from '../model/hitTest';
import type { Limits } from '../model/viewport';

export type PanMode = 'idle' | 'scroll' | 'scrollX' | 'scrollY' | 'bar' | 'dependency';

/** Where the finger touched down in the chart, and the scroll offsets at that time. */
interface TouchOrigin extends Point {
  scrollX: number;
  scrollY: number;
  stoppedMomentum: boolean;
}

/** The state of the finger on the chart, which lives on the UI thread. */
export interface TouchState {
  hitTargets: SharedValue<HitTarget[]>;
  mode: SharedValue<PanMode>;
  /** The next pan comes from a mouse. */
  isMouseOver: SharedValue<boolean>;
  origin: SharedValue<TouchOrigin>;
  pointer: SharedValue<Point>;
  lastMoveMillis: SharedValue<number>;
  /** The calendar days, not rounded, by which the finger has dragged a bar. */
  dayOffset: SharedValue<number>;
  dayOffsetLimits: SharedValue<Limits>;
  /** The day offset or row position that JavaScript last received. */
  snapValue: SharedValue<number>;
  /** The day under a pinch, and the day width at its start. */
  pinchOrigin: SharedValue<{ day: number; dayWidth: number }>;
  /** Until this time, a fling still moves too fast for a touch to aim at anything. */
  momentumEndMillis: SharedValue<number>;
  gestureEndMillis: SharedValue<number>;
}

const PRESS_SUPPRESSION_MILLIS = 150;

export function useTouchState(): TouchState {
  // Each shared value keeps its identity, so the first render's object stays valid.
  const [touch] = useState<TouchState>({
    hitTargets: useSharedValue<HitTarget[]>([]),
    mode: useSharedValue<PanMode>('idle'),
    isMouseOver: useSharedValue(false),
    origin: useSharedValue<TouchOrigin>({
      x: 0,
      y: 0,
      scrollX: 0,
      scrollY: 0,
      stoppedMomentum: false,
    }),
    pointer: useSharedValue({ x: 0, y: 0 }),
    lastMoveMillis: useSharedValue(0),
    dayOffset: useSharedValue(0),
    dayOffsetLimits: useSharedValue<Limits>([0, 0]),
    snapValue: useSharedValue(0),
    pinchOrigin: useSharedValue({ day: 0, dayWidth: 0 }),
    momentumEndMillis: useSharedValue(0),
    gestureEndMillis: useSharedValue(0),
  });
  return touch;
}

/** True for the press that ends a mouse drag or stops a fling, which is not meant for a control. */
export function isPressSuppressed(touch: TouchState): boolean {
  return Math.abs(Date.now() - touch.gestureEndMillis.get()) < PRESS_SUPPRESSION_MILLIS;
}
