import { applyChangesToData, dragTask, saveBaseline } from '@Scheduling/index';

import {
  createData,
  createTask,
  MONDAY,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
} from '../scheduling/fixtures';
import { layOutFixture, printPageTexts } from './fixtures';

const plannedData = createData([createTask('a', { durationDays: 5 })]);
/** The task has moved from Monday to Tuesday since the baseline, and today is Wednesday. */
const data = applyChangesToData(plannedData, [
  ...saveBaseline(plannedData, MONDAY),
  ...dragTask(plannedData, 'a', 'move', 1).changes,
]);

function renderHtml(options) {
  return layOutFixture({ data }, options).renderDocument().html;
}

function readBarX(html, height) {
  return Number(html.match(`<rect x="([\\d.]+)"[^>]+ height="${height}" (rx|fill="#)`)[1]);
}

test('the slip of each task and of the project is printed', () => {
  expect(printPageTexts({ data })[0]).toEqual(
    expect.arrayContaining(['Slip', '+1', '8 Mar 2027 (baseline 5 Mar, +1 d)']),
  );
});

test('the baseline bar starts before the bar of a task that has slipped', () => {
  const html = renderHtml({});
  expect(readBarX(html, 4)).toBeLessThan(readBarX(html, 26));
});

test('the baseline can be left out', () => {
  expect(renderHtml({ hasBaseline: false })).not.toMatch(/Baseline|Slip|height="4"/);
});

test('the progress line reaches the start of a task that has not begun', () => {
  const html = renderHtml({ hasProgressLine: true });
  const points = html.match(/<polyline points="([^"]+)"/)[1].split(' ');
  expect(parseFloat(points[2])).toBeCloseTo(readBarX(html, 26), 0);
});

test('a page without today has no progress line', () => {
  const range = { start: NEXT_MONDAY, end: NEXT_WEDNESDAY };
  expect(renderHtml({ hasProgressLine: true, range })).not.toContain('<polyline');
});
