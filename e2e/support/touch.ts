import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS = 10;

export async function centerOf(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error('The element to touch is not on the screen.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down through Chromium's own input, so that scrolling and gestures compete for it. */
export async function touchDown(page: Page, target: Locator | Point) {
  const input = await page.context().newCDPSession(page);
  let at = await centerOf(target);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });

  async function moveBy(dx: number, dy: number): Promise<void> {
    const from = at;
    for (let step = 1; step <= STEPS; step++) {
      at = { x: from.x + (dx * step) / STEPS, y: from.y + (dy * step) / STEPS };
      await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
    }
  }

  return {
    moveBy,
    async moveTo(destination: Locator | Point): Promise<void> {
      const { x, y } = await centerOf(destination);
      await moveBy(x - at.x, y - at.y);
    },
    async lift(): Promise<void> {
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await input.detach();
    },
  };
}

export async function swipe(page: Page, target: Locator | Point, dx: number, dy = 0) {
  const finger = await touchDown(page, target);
  await finger.moveBy(dx, dy);
  await finger.lift();
}
