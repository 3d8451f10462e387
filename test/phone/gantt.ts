import { ZOOM_DAY_WIDTHS } from '@Screens/Gantt/model/timeScale';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Change } from '@Types/changes';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { enterText } from './actions';
import { flushUpdates, openScreen, renderApp } from './renderApp';

interface Point {
  x: number;
  y: number;
}

export const DAY_WIDTH = ZOOM_DAY_WIDTHS.day;

/** Outlasts a scroll animation, and the time for which a gesture suppresses presses. */
const ANIMATION_MILLIS = 400;

export async function finishAnimations() {
  await flushUpdates(ANIMATION_MILLIS);
  await flushUpdates();
}

export async function rotateToLandscape(size = { width: 844, height: 390 }) {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Starts the app and opens, in landscape, the Gantt of the project that is the first of `records`. */
export async function renderGantt(
  records: Change[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({ ...options, records });
  await rotateToLandscape();
  await openScreen('Gantt', { projectId: records[0].id });
  await finishAnimations();
  return app;
}

function getChart() {
  return within(screen.getByTestId('gantt-chart'));
}

/** A bar's accessible name is "Formwork, 18 – 22 Jan, 60% done". */
export function getBar(taskName: string) {
  return getChart().getByLabelText(new RegExp(`^${taskName}, `));
}

export function getBarDates(taskName: string) {
  return getBar(taskName).props.accessibilityLabel.split(', ')[1];
}

/** Returns the mounted rows as "1.2 Formwork". */
export function listRowLabels() {
  return getChart()
    .queryAllByLabelText(/^[\d.]+ /)
    .map((cell) => cell.props.accessibilityLabel);
}

/** Returns the box of `element` in the chart, from its own and its ancestors' styles. */
export function measureInChart(element) {
  const box = { x: 0, y: 0, width: StyleSheet.flatten(element.props.style).width };
  for (let node = element; node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const animatedStyle = node.props.jestAnimatedStyle ? getAnimatedStyle(node) : null;
    const style = { ...StyleSheet.flatten(node.props.style), ...animatedStyle };
    const { translateX = 0, translateY = 0 } = Object.assign({}, ...(style.transform ?? []));
    box.x += (style.left ?? 0) + translateX;
    box.y += (style.top ?? 0) + translateY;
  }
  return box;
}

/** Returns the point at `share` of a bar's width: 0 is its start and 1 its end. */
export function getBarPoint(taskName: string, share = 0.5): Point {
  const { x, y, width } = measureInChart(getBar(taskName));
  return { x: x + width * share, y: y + 20 };
}

export async function firePan(from: Point, to: Point, { testId = 'gantt-pan', ...endEvent } = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to, velocityX: 0, velocityY: 0, ...endEvent },
    ]),
  );
  await finishAnimations();
}

/** Drags a bar at day zoom by `dayCount` calendar days, holding it at `share` of its width. */
export async function dragBar(taskName: string, dayCount: number, share = 0.5) {
  const point = getBarPoint(taskName, share);
  await firePan(point, { ...point, x: point.x + dayCount * DAY_WIDTH });
}

export function drawDependency(fromTaskName: string, toTaskName: string) {
  return firePan(getBarPoint(fromTaskName), getBarPoint(toTaskName), {
    testId: 'gantt-long-press-pan',
  });
}

/** Holds a finger on a bar, which `fireGestureHandler` cannot: it always ends the gesture. */
export function holdBar(taskName: string) {
  const { handlerTag } = getByGestureTestId('gantt-pan');
  const origin = getBarPoint(taskName);
  let currentState = State.UNDETERMINED;

  function emitEvent(state, distance = 0) {
    const event = { handlerTag, state, x: origin.x + distance, y: origin.y };
    if (state === currentState) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    else
      DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: currentState });
    currentState = state;
  }

  async function emitAndFlush(state, distance?: number) {
    await act(async () => emitEvent(state, distance));
    await flushUpdates();
  }

  emitEvent(State.BEGAN);
  return {
    /** `dayOffset` counts from the touch-down point. */
    moveTo: (dayOffset: number) => emitAndFlush(State.ACTIVE, dayOffset * DAY_WIDTH),
    releaseBar: () => emitAndFlush(State.END),
    cancelTouch: () => emitAndFlush(State.CANCELLED),
  };
}

/** Types `name` into the open name field, and then fires Return or another `eventName`. */
export async function enterRowName(name: string, eventName = 'submitEditing') {
  await enterText('Task name', name);
  await act(async () => fireEvent(screen.getByLabelText('Task name'), eventName));
  await flushUpdates();
}
