// The helpers are worklets, and each is declared before the worklets that call it.
import type { Point } from '@Utils/dependencyPath';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, ReduceMotion, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findBarPart,
  findMouseBarPart,
  type HitTarget,
  isDraggable,
  type MouseBarPart,
} from '../model/hitTest';
import {
  clampToLimits,
  getPositionAt,
  getScrollXLimits,
  getScrollYLimits,
} from '../model/viewport';
import type { PanMode } from './touchState';
import { type GestureContext, trackDrag } from './trackDrag';

const ACTIVATION_DISTANCE = 10;
const LONG_PRESS_MILLIS = 400;
/**
 * Exceeds the distance past which a long press fails. By default the two are equal, so a movement
 * of exactly that distance would activate the long-press pan without its delay.
 */
const LONG_PRESS_MIN_DISTANCE = 100;
/** A movement is along one axis when it is this many times longer than along the other. */
const AXIS_RATIO = 2;
/** A touch this soon after a fling of this many points per second only stops it. */
const FAST_FLING_MILLIS = 500;
const FAST_FLING_SPEED = 300;
/** A finger that rested this long is no fling, although a browser reports its last velocity. */
const REST_MILLIS = 120;

interface TouchedBar {
  target: HitTarget;
  part: MouseBarPart;
}

function findTouchedBar(context: GestureContext): TouchedBar | null {
  'worklet';
  const { viewport, bounds, touch } = context;
  const origin = touch.origin.get();
  if (origin.x < bounds.paneWidth || origin.stoppedMomentum) return null;
  const position = getPositionAt(viewport, bounds, origin.y);
  const target = touch.hitTargets.get().find((candidate) => candidate.position === position);
  if (!target) return null;
  const x = origin.x - bounds.paneWidth + origin.scrollX;
  const findPart = touch.isMouseOver.get() ? findMouseBarPart : findBarPart;
  const part = findPart(target, x, viewport.dayWidth.get());
  return part ? { target, part } : null;
}

function startDrag({ touch, handlers }: GestureContext, { target, part }: TouchedBar): PanMode {
  'worklet';
  if (part === 'FS' || part === 'SS') {
    touch.snapValue.set(target.position);
    scheduleOnRN(handlers.startDependencyDrag, target.taskId, part);
    return 'dependency';
  }
  touch.snapValue.set(0);
  scheduleOnRN(handlers.startBarDrag, target.taskId, part);
  return 'bar';
}

/** Decides what the pan does, and tells JavaScript when that is a drag. */
function startPan(context: GestureContext, pointer: Point, isLongPress: boolean): PanMode {
  'worklet';
  const { viewport, bounds, touch } = context;
  const bar = findTouchedBar(context);
  // A mouse has its wheel for scrolling, so it drags a bar in any direction.
  if (bar && touch.isMouseOver.get()) return startDrag(context, bar);
  if (isLongPress && touch.origin.get().x < bounds.paneWidth && !touch.isMouseOver.get()) {
    scheduleOnRN(context.handlers.holdName, getPositionAt(viewport, bounds, touch.origin.get().y));
  }
  if (isLongPress) return bar ? startDrag(context, { target: bar.target, part: 'FS' }) : 'scroll';

  const distanceX = Math.abs(pointer.x - touch.origin.get().x);
  const distanceY = Math.abs(pointer.y - touch.origin.get().y);
  if (distanceY > distanceX * AXIS_RATIO) return 'scrollY';
  if (distanceX <= distanceY * AXIS_RATIO) return 'scroll';
  if (!bar || !isDraggable(bar.target, viewport.dayWidth.get(), bounds.timelineWidth)) {
    return 'scrollX';
  }
  return startDrag(context, bar);
}

function updatePan(context: GestureContext, pointer: Point): void {
  'worklet';
  const { viewport, bounds, touch } = context;
  const mode = touch.mode.get();
  const origin = touch.origin.get();
  touch.pointer.set({ x: pointer.x, y: pointer.y });
  touch.lastMoveMillis.set(Date.now());
  if (mode === 'bar' || mode === 'dependency') trackDrag(context);
  if (mode === 'scroll' || mode === 'scrollX') {
    const limits = getScrollXLimits(bounds, viewport.dayWidth.get());
    viewport.scrollX.set(clampToLimits(origin.scrollX + origin.x - pointer.x, limits));
  }
  if (mode === 'scroll' || mode === 'scrollY') {
    const limits = getScrollYLimits(bounds);
    viewport.scrollY.set(clampToLimits(origin.scrollY + origin.y - pointer.y, limits));
  }
}

function startMomentum(context: GestureContext, velocity: Point): void {
  'worklet';
  const { viewport, bounds, touch } = context;
  if (Date.now() - touch.lastMoveMillis.get() > REST_MILLIS) return;
  const mode = touch.mode.get();
  // Momentum is part of scrolling, which the system keeps under reduced motion.
  const config = { reduceMotion: ReduceMotion.Never };
  const clearMomentum = (isFinished?: boolean): void => {
    'worklet';
    if (isFinished) touch.momentumEndMillis.set(0);
  };
  const scrollsX = mode === 'scroll' || mode === 'scrollX';
  const scrollsY = mode === 'scroll' || mode === 'scrollY';
  const speed = Math.hypot(scrollsX ? velocity.x : 0, scrollsY ? velocity.y : 0);
  if (speed > FAST_FLING_SPEED) touch.momentumEndMillis.set(Date.now() + FAST_FLING_MILLIS);
  if (scrollsX) {
    const clamp = getScrollXLimits(bounds, viewport.dayWidth.get());
    viewport.scrollX.set(withDecay({ ...config, clamp, velocity: -velocity.x }, clearMomentum));
  }
  if (scrollsY) {
    const clamp = getScrollYLimits(bounds);
    viewport.scrollY.set(withDecay({ ...config, clamp, velocity: -velocity.y }, clearMomentum));
  }
}

/** Ends the current pan. A drag that is not `isCompleted` changes nothing. */
export function endPan(context: GestureContext, isCompleted: boolean): void {
  'worklet';
  const { touch, handlers } = context;
  const mode = touch.mode.get();
  if (mode === 'bar') scheduleOnRN(handlers.endBarDrag, isCompleted);
  if (mode === 'dependency') scheduleOnRN(handlers.endDependencyDrag, isCompleted);
  touch.mode.set('idle');
  touch.gestureEndMillis.set(Date.now());
}

/** A pan scrolls or drags a bar. After a long press on a bar, it draws a dependency instead. */
export function createPanGesture(context: GestureContext, isLongPress: boolean): PanGesture {
  const { viewport, touch } = context;
  const pan = isLongPress
    ? Gesture.Pan()
        .withTestId('gantt-long-press-pan')
        .activateAfterLongPress(LONG_PRESS_MILLIS)
        .minDistance(LONG_PRESS_MIN_DISTANCE)
    : Gesture.Pan().withTestId('gantt-pan').minDistance(ACTIVATION_DISTANCE);

  return pan
    .maxPointers(1)
    .onBegin((event) => {
      'worklet';
      if (touch.mode.get() !== 'idle') return;
      cancelAnimation(viewport.scrollX);
      cancelAnimation(viewport.scrollY);
      touch.origin.set({
        x: event.x,
        y: event.y,
        scrollX: viewport.scrollX.get(),
        scrollY: viewport.scrollY.get(),
        stoppedMomentum: Date.now() < touch.momentumEndMillis.get(),
      });
    })
    .onStart((event) => {
      'worklet';
      touch.mode.set(startPan(context, event, isLongPress));
      updatePan(context, event);
    })
    .onUpdate((event) => {
      'worklet';
      updatePan(context, event);
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted) startMomentum(context, { x: event.velocityX, y: event.velocityY });
      endPan(context, isCompleted);
    })
    .onFinalize(() => {
      'worklet';
      if (touch.origin.get().stoppedMomentum) touch.gestureEndMillis.set(Date.now());
    });
}
