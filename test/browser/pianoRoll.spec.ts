import type { Page } from '@playwright/test';
import { expectNoAxeViolations, pressButton } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import {
  getRollPoint,
  getStoredNotes,
  getSurface,
  openEditorTab,
  tapPoint,
} from '../support/browser/pianoRoll';
import {
  dragPointer,
  getPoint,
  pressPointer,
} from '../support/browser/pointer';
import { commitEdits, expectEditCount } from '../support/browser/sceneEditor';
import { note } from '../support/projects/builders';

type RollPosition = [tick: number, keyName: string];

async function dragInRoll(page: Page, from: RollPosition, to: RollPosition) {
  await dragPointer(
    page,
    await getRollPoint(page, ...from),
    await getRollPoint(page, ...to),
  );
}

/** Presses the fingers at the first frame's points, moves them through the other frames and lifts them. */
async function sendTouchFrames(
  page: Page,
  [first, second, ...rest]: { x: number; y: number }[][],
) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: typeof first,
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Sent together, so that a slow machine cannot turn a swipe into a long press.
  await Promise.all([
    sendTouch('touchStart', first),
    sendTouch('touchMove', second),
  ]);
  for (const frame of rest) {
    await sendTouch('touchMove', frame);
  }
  await sendTouch('touchEnd', []);
}

async function runNoteAction(page: Page, name: string) {
  await pressButton(page, 'Note actions');
  await page.getByRole('menuitem', { name }).click();
}

test('draws, moves, resizes and erases notes, and commits them', async ({
  page,
  bridge,
}) => {
  const events = [
    note({ tick: 0, length: 48 }),
    note({ tick: 192, pitch: 64, length: 96 }),
    note({ tick: 336 }),
  ];
  const sampler = await openEditorTab(page, bridge, { tab: 'Pitch', events });

  await tapPoint(page, await getRollPoint(page, 108, 'F4'));
  await dragInRoll(page, [24, 'C4'], [72, 'D4']);
  await tapPoint(page, await getRollPoint(page, 240, 'E4'));
  await dragInRoll(page, [286, 'E4'], [334, 'E4']);
  await dragInRoll(page, [194, 'E4'], [170, 'E4']);
  await pressButton(page, 'Erase tool');
  await dragInRoll(page, [300, 'C4'], [375, 'C4']);
  await expectEditCount(page, 5);
  await commitEdits(page);

  expect(getStoredNotes(sampler)).toEqual([
    [48, 62, 48],
    [96, 65, 24],
    [168, 64, 168],
  ]);
});

test('quantises, softens and duplicates a marquee selection', async ({
  page,
  bridge,
}) => {
  const events = [
    note({ tick: 53 }),
    note({ tick: 93, pitch: 62 }),
    note({ tick: 341 }),
  ];
  const sampler = await openEditorTab(page, bridge, { tab: 'Pitch', events });
  const velocityLane = getSurface(page, 'Velocity lane');

  await pressButton(page, 'Select tool');
  await dragInRoll(page, [20, 'E4'], [150, 'B3']);
  await expect(getSurface(page, 'Piano roll')).toHaveAccessibleName(
    /2 selected/,
  );
  await expectNoAxeViolations(page);
  await runNoteAction(page, 'Quantise');
  await pressButton(page, 'Quantise');
  await dragPointer(
    page,
    await getPoint(velocityLane, 0.02, 0.7),
    await getPoint(velocityLane, 0.95, 0.7),
  );
  await runNoteAction(page, 'Duplicate');
  await commitEdits(page);

  const stored = sampler.storedNotes(1, 'A', 1);
  expect(stored.map(({ tick }) => tick)).toEqual([48, 96, 120, 168, 341]);
  expect(stored.map(({ velocity }) => velocity < 50)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('a drag at the edge scrolls to bars that were out of view', async ({
  page,
  bridge,
  hasTouch,
}) => {
  test.skip(!hasTouch, 'The desktop roll shows all three bars.');
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Pitch',
    bars: 3,
    events: [note({ tick: 96 })],
  });
  const start = await getRollPoint(page, 108, 'C4');

  const pointer = await pressPointer(page, start);
  await pointer.moveTo({ x: page.viewportSize()!.width - 4, y: start.y });
  await expect(page.getByText('C4 · 3.4.4')).toBeVisible();
  await pointer.release();
  await commitEdits(page);

  expect(getStoredNotes(sampler)).toEqual([[1128, 60, 24]]);
});

test('a pinch or the wheel zooms without editing', async ({
  page,
  bridge,
  hasTouch,
}) => {
  await openEditorTab(page, bridge, {
    tab: 'Pitch',
    events: [note({ tick: 96 })],
  });
  const { x, y } = await getRollPoint(page, 108, 'C4');
  const getLabelX = async (text: string) =>
    (await page.getByText(text, { exact: true }).boundingBox())!.x;
  const getBeatWidth = async () =>
    (await getLabelX('1.3')) - (await getLabelX('1.2'));
  const initialBeatWidth = await getBeatWidth();

  if (hasTouch) {
    await sendTouchFrames(
      page,
      [0, 20, 40, 60, 80].map(spread => [
        { x: x - spread, y },
        { x: x + 80 + spread, y },
      ]),
    );
  } else {
    await page.mouse.move(x, y);
    await page.keyboard.down('Control');
    await page.mouse.wheel(0, -400);
  }

  await expect.poll(getBeatWidth).toBeGreaterThan(2.5 * initialBeatWidth);
  await expectEditCount(page, 0);
});

test('a held finger draws a long note, and a swipe only scrolls', async ({
  page,
  bridge,
  hasTouch,
}) => {
  test.skip(!hasTouch, 'These are touch gestures.');
  await openEditorTab(page, bridge, { tab: 'Pitch', events: [note()] });
  const start = await getRollPoint(page, 108, 'D4');

  const finger = await pressPointer(page, start);
  await expect(page.getByText('D4 · 1 step')).toBeVisible();
  await finger.moveTo({ x: start.x + 58, y: start.y });
  await expect(page.getByText('D4 · 4 steps')).toBeVisible();
  await finger.release();

  const { x, y } = await getRollPoint(page, 300, 'C4');
  await sendTouchFrames(page, [
    [{ x, y }],
    [{ x, y: y + 20 }],
    [{ x, y: y + 40 }],
    [{ x, y: y + 60 }],
  ]);
  const getRowY = () =>
    page
      .getByText('C4', { exact: true })
      .evaluateAll(labels => labels[0]?.getBoundingClientRect().y ?? Infinity);
  await expect.poll(getRowY).toBeGreaterThan(y + 20);
  await expectEditCount(page, 1);
});

test('a mouse has cursors, a context menu and copy by drag', async ({
  page,
  bridge,
  hasTouch,
}) => {
  test.skip(hasTouch, 'These are mouse gestures.');
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Pitch',
    events: [note({ tick: 48, length: 48 })],
  });
  const clickSecondary = async (...position: RollPosition) => {
    const { x, y } = await getRollPoint(page, ...position);
    await page.mouse.click(x, y, { button: 'right' });
  };

  await test.step('resize cursor', async () => {
    const { x, y } = await getRollPoint(page, 94, 'C4');
    await page.mouse.move(x, y);
    await expect(getSurface(page, 'Piano roll')).toHaveCSS(
      'cursor',
      'ew-resize',
    );
  });
  await test.step('context menu', async () => {
    await clickSecondary(72, 'C4');
    await page.getByRole('menuitem', { name: 'Copy' }).click();
    await clickSecondary(200, 'C4');
    await page.getByRole('menuitem', { name: 'Paste' }).click();
  });
  await test.step('copy by drag', async () => {
    await page.keyboard.down('Control');
    await dragInRoll(page, [72, 'C4'], [120, 'E4']);
    await page.keyboard.up('Control');
  });
  await commitEdits(page);

  expect(getStoredNotes(sampler)).toEqual([
    [48, 60, 48],
    [96, 64, 48],
    [192, 60, 48],
  ]);
});

test('the roll follows the playhead of the unit’s clock', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'The desktop roll shows all four bars.');
  const sampler = await openEditorTab(page, bridge, {
    tab: 'Pitch',
    bars: 4,
    events: [note()],
  });
  const lastBarLabel = page.getByText('4.2', { exact: true });
  await expect(getSurface(page, 'Piano roll')).toBeVisible();
  await expect(lastBarLabel).not.toBeInViewport();

  sampler.setClock(180);
  sampler.play();

  await expect(lastBarLabel).toBeInViewport();
});
