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

test('pads stay where they are when a toast closes', async ({ page }) => {
  const toast = await showSwapToast(page);
  const boxWithToast = await getPad(page, 'A7').boundingBox();

  await pressButton(page, 'Dismiss');

  await expect(toast).toBeHidden();
  expect(await getPad(page, 'A7').boundingBox()).toEqual(boxWithToast);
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
