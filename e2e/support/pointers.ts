import type { Locator, Page } from '@playwright/test';

import { NOW } from './learners';

const DRAG_STEPS = 8;
const DOUBLE_TAP_GAP_MS = 150;

interface Point {
  x: number;
  y: number;
}

/** Goes down at one point, passes through any others, and lifts. */
type Stroke = (page: Page, start: Point, path?: Point[]) => Promise<void>;

const mouse: Stroke = async (page, start, path = []) => {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of path) await page.mouse.move(x, y);
  await page.mouse.up();
};

// Playwright's own touchscreen can only tap.
const finger: Stroke = async (page, start, path = []) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const point of path)
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

/** A little off centre, because the middle of Show answer is the gap between two grades. */
async function pointOn(target: Locator): Promise<Point> {
  // Waits until it has stopped moving.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width * 0.6, y: y + height / 2 };
}

function gesturesOf(stroke: Stroke) {
  async function drag(target: Locator, by: Point) {
    const start = await pointOn(target);
    const path = Array.from({ length: DRAG_STEPS }, (_, step) => ({
      x: start.x + (by.x * (step + 1)) / DRAG_STEPS,
      y: start.y + (by.y * (step + 1)) / DRAG_STEPS,
    }));
    await stroke(target.page(), start, path);
  }

  /** Leaves the page's clock stopped, which makes the gap the same on the slowest machine. */
  async function doubleTap(target: Locator) {
    const page = target.page();
    const point = await pointOn(target);
    await page.clock.pauseAt(NOW);
    await page.clock.fastForward('00:01');
    await stroke(page, point);
    await page.clock.runFor(DOUBLE_TAP_GAP_MS);
    await stroke(page, point);
    await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  }

  return { drag, doubleTap };
}

export const POINTERS = [
  { name: 'a mouse', hasTouch: false, ...gesturesOf(mouse) },
  { name: 'a finger', hasTouch: true, ...gesturesOf(finger) },
];
