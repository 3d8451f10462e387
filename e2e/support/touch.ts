// Real touch input through the DevTools protocol, since Playwright itself can only tap.
import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;
const LONG_PRESS_MILLIS = 700;
/** A finger that rests this long before it lifts leaves no momentum. */
const REST_MILLIS = 200;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger down on each of `startPoints`. */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  let currentPoints = startPoints;
  await dispatchTouch('touchStart', startPoints);

  return {
    async moveTo(...endPoints: Point[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const share = step / MOVE_STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * share,
          y: y + (endPoints[index].y - y) * share,
        }));
        await dispatchTouch('touchMove', points);
      }
      currentPoints = endPoints;
    },
    waitForLongPress: () => page.waitForTimeout(LONG_PRESS_MILLIS),
    async endTouch() {
      await page.waitForTimeout(REST_MILLIS);
      await dispatchTouch('touchEnd', []);
      await session.detach();
      await page.waitForTimeout(REST_MILLIS);
    },
  };
}

export async function dragFinger(page: Page, from: Point, to: Point) {
  const touch = await startTouch(page, from);
  await touch.moveTo(to);
  await touch.endTouch();
}
