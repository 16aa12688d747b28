import type { Page } from '@playwright/test';
import { demoContents } from '../../dev/demo/demoContents';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import type { MidiBridge } from '../support/browser/MidiBridge';
import { openEditorTab } from '../support/browser/pianoRoll';
import { getPoint, pressPointer } from '../support/browser/pointer';
import {
  commitEdits,
  dragSteps,
  expectEditCount,
  getStep,
  openScene,
  pressStep,
} from '../support/browser/sceneEditor';
import { LARGE_READ_PAGE_SIZE } from '../support/fakeUnit';
import { note } from '../support/projects/builders';
import { listChangedMembers } from '../support/projects/listChangedMembers';

const COWBELL_PAD = 3;

async function openDemoScene(page: Page, bridge: MidiBridge) {
  const sampler = bridge.plugSampler({
    contents: demoContents('ep133'),
    readPageSize: LARGE_READ_PAGE_SIZE,
  });
  await openAppAndConnect(page);
  await openScene(page, 1);
  return sampler;
}

test('painted, erased and ratcheted steps reach the unit', async ({
  page,
  bridge,
  isMobile,
}) => {
  const sampler = await openDemoScene(page, bridge);
  const originalMembers = sampler.projectFiles(1);
  const originalNotes = sampler.storedNotes(1, 'A', 1);
  await pressButton(page, /^Pad A9,/);

  await dragSteps(page, 1, 6);
  await expectEditCount(page, 1);
  await dragSteps(page, 5, 2);
  await expectEditCount(page, 2);
  await pressStep(page, 10);
  await pressButton(page, 'Select tool');
  await pressStep(page, 10);
  await page.getByRole('radio', { name: 'Ratchet 3' }).click();
  if (isMobile) {
    await pressButton(page, 'Close');
  }
  await expectNoAxeViolations(page);
  await commitEdits(page);

  const notes = sampler.storedNotes(1, 'A', 1);
  const cowbellTicks = notes
    .filter(({ pad }) => pad === COWBELL_PAD)
    .map(({ tick }) => tick);
  expect(cowbellTicks).toEqual([0, 120, 216, 224, 232]);
  expect(notes.filter(({ pad }) => pad !== COWBELL_PAD)).toEqual(originalNotes);
  expect(listChangedMembers(originalMembers, sampler.projectFiles(1))).toEqual([
    'patterns/a01',
  ]);
  await expect(getStep(page, 10)).toHaveAccessibleName(/3 hits/);
});

test('holding a note opens its values without removing it', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'The desktop inspector is always visible');
  await openEditorTab(page, bridge, {
    tab: 'Steps',
    events: [note({ tick: 48 })],
  });
  const point = await getPoint(getStep(page, 3));
  const session = await page.context().newCDPSession(page);

  await session.send('Input.synthesizeTapGesture', {
    ...point,
    duration: 1500,
    gestureSourceType: 'touch',
  });

  await expect(
    page.getByRole('heading', { name: 'Step 3 · Pad A.' }),
  ).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Velocity' })).toBeVisible();
});

test('a pitch changed by keyboard is previewed, and is stored only by Commit', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(isMobile, 'Needs a keyboard');
  const sampler = await openDemoScene(page, bridge);
  const originalMembers = sampler.projectFiles(1);
  const [firstNote, ...otherNotes] = sampler.storedNotes(1, 'B', 1);
  const pitch = firstNote.pitch + 1;
  await expect(getStep(page, 1)).toBeVisible();

  await page.keyboard.press('6');
  await page.keyboard.press('Alt+ArrowUp');
  await page.keyboard.press('Space');
  await expect
    .poll(() => sampler.notes, { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ channel: 2, note: pitch }));
  expect(listChangedMembers(originalMembers, sampler.projectFiles(1))).toEqual(
    [],
  );
  await commitEdits(page);

  expect(sampler.storedNotes(1, 'B', 1)).toEqual([
    { ...firstNote, pitch },
    ...otherNotes,
  ]);
});

test('holding a step and then dragging moves its note', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'A mouse uses the same gesture.');
  await openEditorTab(page, bridge, { tab: 'Steps', events: [note()] });
  const start = await getPoint(getStep(page, 1));
  const end = await getPoint(getStep(page, 4));

  const finger = await pressPointer(page, start);
  // Timers fire in order, so this ends after the long press on any machine.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 500)));
  await finger.moveTo(end);
  await finger.release();

  await pressButton(page, '1 staged edit, review');
  await expect(page.getByText('Moved a note')).toBeVisible();
});

test('an open sheet follows the window and keeps its typed text', async ({
  page,
  bridge,
}) => {
  await openEditorTab(page, bridge, { tab: 'Steps', events: [note()] });
  await pressButton(page, /BPM · 4\/4$/);
  const tempoField = page.getByRole('textbox', { name: 'Tempo' });
  await tempoField.fill('87');
  const getApplyMargins = () =>
    page.getByRole('button', { name: 'Apply' }).evaluate(button => {
      const { right, bottom } = button.getBoundingClientRect();
      return {
        right: Math.round(innerWidth - right),
        bottom: Math.round(innerHeight - bottom),
      };
    });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await getApplyMargins()).right)
    .toBeGreaterThan(150);
  for (const height of [700, 844]) {
    await page.setViewportSize({ width: 390, height });
    await expect.poll(getApplyMargins).toEqual({ right: 16, bottom: 16 });
  }

  await expect(tempoField).toHaveValue('87');
});
