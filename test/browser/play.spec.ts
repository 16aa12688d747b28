import type { Page } from '@playwright/test';
import {
  expectNoAxeViolations,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import {
  expectPadStatus,
  getKeyPoint,
  openPlayTab,
  tapKey,
} from '../support/browser/play';
import { getPoint } from '../support/browser/pointer';
import { expectEditCount } from '../support/browser/sceneEditor';
import { listSoundingPitches } from '../support/play/playProject';

function expectSounding(sampler, pitches: number[]) {
  return expect.poll(() => listSoundingPitches(sampler)).toEqual(pitches);
}

async function openTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touches = new Map();
  const sendTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    /** Presses finger `id`, or moves it if it is down. */
    setFinger(id: number, point) {
      const type = touches.has(id) ? 'touchMove' : 'touchStart';
      touches.set(id, { ...point, id });
      return sendTouches(type, [...touches.values()]);
    },
    async liftFinger(id: number) {
      await sendTouches('touchEnd', [touches.get(id)]);
      touches.delete(id);
    },
  };
}

test('without a unit, a key shows its chord and the tab asks for a device', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Play');
  await tapKey(page, 'F4');
  await expect(page.getByText('F4 A4 C5')).toBeVisible();
  await expectPadStatus(page, 'Connect a device');
  await expectNoAxeViolations(page);
});

test.describe('on a touch screen', () => {
  test.skip(({ hasTouch }) => !hasTouch);

  test('fingers hold, slide, change the chord and bend independently', async ({
    page,
    bridge,
  }) => {
    const sampler = await openPlayTab(page, bridge);
    const bendStrip = page.getByRole('slider', { name: 'Pitch bend' });
    const bendTop = await getPoint(bendStrip, 0.5, 0.02);
    const minorButton = await getPoint(
      page.getByRole('radio', { name: 'Minor' }),
    );
    const keyC = await getKeyPoint(page, 'C4');
    const keyF = await getKeyPoint(page, 'F4');
    const keyG = await getKeyPoint(page, 'G4');
    const { setFinger, liftFinger } = await openTouchScreen(page);

    await setFinger(0, keyC);
    await setFinger(1, keyF);
    await expectSounding(sampler, [60, 64, 65, 67, 69, 72]);
    await setFinger(1, keyG);
    await expectSounding(sampler, [60, 64, 67, 71, 74]);
    await liftFinger(0);
    await expectSounding(sampler, [67, 71, 74]);

    await setFinger(2, minorButton);
    await liftFinger(2);
    await setFinger(3, bendTop);
    await expect(bendStrip).toHaveAttribute('aria-valuenow', '100');
    await liftFinger(3);
    await expect(bendStrip).toHaveAttribute('aria-valuenow', '0');
    await expectSounding(sampler, [67, 70, 74]);
    await liftFinger(1);
    await expectSounding(sampler, []);
  });

  test('a pad is set up with one tap, which can be undone', async ({
    page,
    bridge,
  }) => {
    const sampler = await openPlayTab(page, bridge);
    const readPad = () => sampler.pad(1, { group: 'B', pad: 1 });
    const originalPad = readPad();
    await pressButton(page, /^Pad to play/);
    await page
      .getByRole('dialog')
      .getByLabel(/^Group B/)
      .click();
    await pressButton(page, /^Pad B7/);
    await pressButton(page, 'Set up pad B7');
    await expectPadStatus(page, 'Ready');
    expect(readPad().channel).toBe(2);

    await pressButton(page, 'Undo');
    await expectPadStatus(page, 'Needs set-up');
    expect(readPad()).toEqual(originalPad);
  });
});

test.describe('with a computer keyboard', () => {
  test.skip(({ hasTouch }) => hasTouch);

  test('a typed chord ends on key up, lost focus and a tab change', async ({
    page,
    bridge,
  }) => {
    const sampler = await openPlayTab(page, bridge);
    await page.keyboard.down('KeyA');
    await page.keyboard.press('KeyX');
    await expectSounding(sampler, [60, 64, 67]);
    await page.keyboard.up('KeyA');
    await expectSounding(sampler, []);

    await page.keyboard.down('KeyW');
    await expectSounding(sampler, [73, 77, 80]);
    await page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await expectSounding(sampler, []);

    await page.keyboard.down('KeyS');
    await expectSounding(sampler, [74, 78, 81]);
    await openTab(page, 'Device');
    await expectSounding(sampler, []);
  });

  test('a recorded chord is staged, and reaches the pattern on Commit', async ({
    page,
    bridge,
  }) => {
    const sampler = await openPlayTab(page, bridge);
    await pressButton(page, 'Record');
    await pressButton(page, 'Start recording');
    await expect(page.getByText(/Recording · 0 notes/)).toBeVisible();
    await page.keyboard.press('KeyA', { delay: 100 });
    await pressButton(page, 'Stop');
    await expectEditCount(page, 1);
    expect(sampler.storedNotes(1, 'C', 1)).toEqual([]);

    await pressButton(page, 'Commit');
    await expect.poll(() => sampler.storedNotes(1, 'C', 1)).toHaveLength(3);
    await bridge.waitUntilIdle();
    expect(sampler.storedNotes(1, 'C', 1)).toMatchObject(
      [60, 64, 67].map(pitch => ({ pad: 1, pitch, velocity: 96 })),
    );
  });
});
