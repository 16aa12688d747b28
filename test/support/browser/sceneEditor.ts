import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from './actions';
import { getPoint } from './pointer';

export async function openScene(page: Page, sceneNumber: number) {
  await openTab(page, 'Scenes');
  await pressButton(page, new RegExp(`^Scene ${sceneNumber},`));
}

/** A step of the active pad, by its one-based number. */
export function getStep(page: Page, stepNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^Step ${stepNumber},`) });
}

function hasTouch(page: Page) {
  return page.evaluate(() => navigator.maxTouchPoints > 0);
}

/** Taps on a touch screen, and clicks elsewhere. */
export async function pressStep(page: Page, stepNumber: number) {
  const step = getStep(page, stepNumber);
  await ((await hasTouch(page)) ? step.tap() : step.click());
}

const TOUCH_EVENT_TYPES = {
  down: 'touchStart',
  move: 'touchMove',
  up: 'touchEnd',
} as const;
const MOUSE_EVENT_TYPES = {
  down: 'mousePressed',
  move: 'mouseMoved',
  up: 'mouseReleased',
} as const;

/** Drags with a finger on a touch screen, and with the mouse elsewhere. */
export async function dragSteps(page: Page, fromStep: number, toStep: number) {
  const from = await getPoint(getStep(page, fromStep));
  const to = await getPoint(getStep(page, toStep));
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const isTouch = await hasTouch(page);
  const session = await page.context().newCDPSession(page);
  const sendEvent = (phase: 'down' | 'move' | 'up', point: typeof from) =>
    isTouch
      ? session.send('Input.dispatchTouchEvent', {
          type: TOUCH_EVENT_TYPES[phase],
          touchPoints: phase === 'up' ? [] : [point],
        })
      : session.send('Input.dispatchMouseEvent', {
          type: MOUSE_EVENT_TYPES[phase],
          button: 'left',
          ...point,
        });

  // Sent together, so that a slow machine cannot turn the drag into a long press.
  await Promise.all([sendEvent('down', from), sendEvent('move', middle)]);
  await sendEvent('move', to);
  await sendEvent('up', to);
  await session.detach();
}

export function expectEditCount(page: Page, editCount: number) {
  const text = new RegExp(`^${editCount} staged edit`);
  return expect(page.getByRole('main').getByText(text)).toBeVisible();
}

/** Presses Commit, or Retry, and waits until the edits are written. */
export async function commitEdits(page: Page, buttonName = 'Commit') {
  await pressButton(page, buttonName);
  await expect(page.getByRole('main').getByText('0 staged edits')).toBeVisible({
    timeout: 60_000,
  });
}
