import type { Page } from '@playwright/test';
import { demoContents } from '../../dev/demo/demoContents';
import type { FakeSampler } from '../../dev/sampler/FakeSampler';
import {
  expectNoAxeViolations,
  openTab,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import {
  connectAndOpenPads,
  getPad,
  openPadForm,
} from '../support/browser/pads';
import {
  dragPointer,
  getPoint,
  pressPointer,
} from '../support/browser/pointer';

const FIRST_PAD = { group: 'A', pad: 1 } as const;

let sampler: FakeSampler;

test.beforeEach(async ({ page, bridge }) => {
  sampler = bridge.plugSampler({ contents: demoContents('ep133') });
  await connectAndOpenPads(page);
});

test('a dragged trim handle is written by Save', async ({ page }) => {
  const { trimLength } = sampler.pad(1, FIRST_PAD);
  await getPad(page, 'A7').click();
  await openPadForm(page, 'Pad Detail');
  const start = await getPoint(
    page.getByRole('slider', { name: 'Trim start' }),
  );
  await dragPointer(page, start, { ...start, x: start.x + 120 });
  await expect(page.getByText('Changes only trim.')).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save');

  await expect(page.getByText('Saved pad A7')).toBeVisible();
  const saved = sampler.pad(1, FIRST_PAD);
  expect(saved.trimStart / trimLength).toBeCloseTo(0.34, 1);
  expect(saved.trimStart + saved.trimLength).toBe(trimLength);
});

test('a held Mute lasts until it is released', async ({ page }) => {
  const { volume } = sampler.pad(1, FIRST_PAD);
  await getPad(page, 'A7').click();
  await page.getByRole('switch', { name: 'Hold' }).click();
  const pointer = await pressPointer(
    page,
    await getPoint(page.getByRole('button', { name: 'Mute', exact: true })),
  );
  await expect.poll(() => sampler.pad(1, FIRST_PAD).volume).toBe(0);
  await pointer.release();
  await expect.poll(() => sampler.pad(1, FIRST_PAD).volume).toBe(volume);
});

test('the pad pressed on the unit is shown and selected', async ({
  page,
  isMobile,
}) => {
  test.skip(!isMobile, 'Only a phone has to switch group.');
  sampler.pressPad({ group: 'C', pad: 10 });
  await expect(getPad(page, 'C.')).toHaveAttribute('aria-pressed', 'true');
});

test('a pad dragged to another group moves there', async ({
  page,
  isMobile,
}) => {
  const { slot } = sampler.pad(1, FIRST_PAD);
  const groupTab = page.getByRole('tab', { name: 'Group B' });
  const tabPoint = isMobile ? await getPoint(groupTab) : null;
  // A phone shows group B in the position of group A.
  const target = await getPoint(getPad(page, isMobile ? 'A5' : 'B5'));
  const start = await getPoint(getPad(page, 'A7'));
  const pointer = await pressPointer(page, start);
  if (tabPoint) {
    // In a browser, a finger starts the drag by moving sideways.
    await pointer.moveTo({ x: target.x, y: start.y });
    await pointer.moveTo(tabPoint);
    await expect(groupTab).toHaveAttribute('aria-selected', 'true');
  }
  await pointer.moveTo(target);
  await pointer.release();
  await pressButton(page, /^(Move|Swap)$/);

  await expect(page.getByText('Moved pad A7 to B5')).toBeVisible();
  expect(sampler.pad(1, { group: 'B', pad: 5 }).slot).toBe(slot);
});

test('a drag from the edge of a pad moves that pad, not its neighbour', async ({
  page,
}) => {
  await dragPointer(
    page,
    await getPoint(getPad(page, 'A2'), 0.03, 0.9),
    await getPoint(getPad(page, 'A1'), 0.5, 0.9),
  );
  await pressButton(page, /^(Move|Swap)$/);
  await expect(page.getByText('Moved pad A2 to A1')).toBeVisible();
});

async function showSwapToast(page: Page) {
  await dragPointer(
    page,
    await getPoint(getPad(page, 'A2')),
    await getPoint(getPad(page, 'A1')),
  );
  await pressButton(page, 'Swap');
  const toast = page.getByRole('status').filter({ hasText: 'Moved pad' });
  await expect(toast).toBeVisible({ timeout: 60_000 });
  return toast;
}

test('a toast ends above the project row', async ({ page }) => {
  const toast = await showSwapToast(page);

  const toastBox = (await toast.boundingBox())!;
  const projectRow = page.getByRole('button', { name: /^Choose project/ });
  const rowBox = (await projectRow.boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(rowBox.y);
});

test('a toast does not move the pads', async ({ page }) => {
  const expectedBox = await getPad(page, 'A0').boundingBox();

  await showSwapToast(page);

  expect(await getPad(page, 'A0').boundingBox()).toEqual(expectedBox);
});

test.describe('on a 320 by 568 phone', () => {
  test.skip(({ isMobile }) => !isMobile);
  test.use({ viewport: { width: 320, height: 568 } });

  test('all four rows of pads are in view', async ({ page }) => {
    for (const padName of ['A7', 'A0']) {
      await expect(getPad(page, padName)).toBeInViewport({ ratio: 1 });
    }
  });

  test('the first row of pads is in view in landscape', async ({ page }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await expect(getPad(page, 'B7')).toBeInViewport({ ratio: 1 });
  });

  test('a toast lies between Back and the other header buttons', async ({
    page,
  }) => {
    const getButton = (name: string) =>
      page.getByRole('button', { name, exact: true });
    const toast = await showSwapToast(page);

    const toastStart = await getPoint(toast, 0);
    const toastEnd = await getPoint(toast, 1);
    const backEnd = await getPoint(getButton('Back'), 1);
    expect(backEnd.x).toBeLessThanOrEqual(toastStart.x);
    for (const name of ['Save as a kit or snapshot', 'Settings']) {
      const buttonStart = await getPoint(getButton(name), 0);
      expect(buttonStart.x).toBeGreaterThanOrEqual(toastEnd.x);
    }
  });

  test('a press on a toast opens its message and Undo in a sheet', async ({
    page,
  }) => {
    await showSwapToast(page);

    await pressButton(page, 'Moved pad A2 to A1');

    const sheet = page.getByRole('dialog', { name: 'Activity' });
    await expect(sheet).toContainText('Moved pad A2 to A1');
    await sheet.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByText('Undone')).toBeVisible();
  });
});

test('a group captured as a kit loads onto another group', async ({
  page,
  isMobile,
}) => {
  test.skip(isMobile, 'The sheets are the same at both sizes.');
  await pressButton(page, 'Save as a kit or snapshot');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved “New kit” in Backups')).toBeVisible({
    timeout: 60_000,
  });
  await openTab(page, 'Backups');
  await pressButton(page, 'Load onto the sampler');
  await page.getByRole('tab', { name: 'Group D' }).click();
  await pressButton(page, /^Load( and|$)/);

  await expect(page.getByText('Loaded the pads of group D.')).toBeVisible({
    timeout: 60_000,
  });
  expect(sampler.pad(1, { group: 'D', pad: 1 })).toEqual(
    sampler.pad(1, FIRST_PAD),
  );
});
