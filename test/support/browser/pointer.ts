import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 4;

/** A point in `locator`'s box, given as fractions of its size. Waits until the element is stable. */
export async function getPoint(
  locator: Locator,
  xFraction = 0.5,
  yFraction = 0.5,
) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * xFraction, y: y + height * yFraction };
}

async function pressFinger(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let current = start;
  await sendTouch('touchStart', [start]);
  return {
    async moveTo(target: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const x = current.x + (target.x - current.x) * fraction;
        const y = current.y + (target.y - current.y) * fraction;
        await sendTouch('touchMove', [{ x, y }]);
      }
      current = target;
    },
    async release() {
      await sendTouch('touchEnd', []);
      await session.detach();
    },
  };
}

/** Presses a finger on a touch screen, and the mouse elsewhere. */
export async function pressPointer(page: Page, start: Point) {
  if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
    return pressFinger(page, start);
  }
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  return {
    moveTo: ({ x, y }: Point) =>
      page.mouse.move(x, y, { steps: MOVE_STEP_COUNT }),
    release: () => page.mouse.up(),
  };
}

export async function dragPointer(page: Page, start: Point, end: Point) {
  const pointer = await pressPointer(page, start);
  await pointer.moveTo(end);
  await pointer.release();
}
