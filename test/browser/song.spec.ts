import type { Page } from '@playwright/test';
import { openProject } from '../../src/formats/project/projectFile';
import { numbersUpTo } from '../../src/music/limits';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  openTab,
  pressButton,
  waitUntilConnected,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import type { MidiBridge } from '../support/browser/MidiBridge';
import {
  dragPointer,
  getPoint,
  pressPointer,
} from '../support/browser/pointer';
import { LARGE_READ_PAGE_SIZE } from '../support/fakeUnit';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../support/projects/builders';

const getButton = (page: Page, prefix: string) =>
  page.getByRole('button', { name: new RegExp(`^${prefix}\\b`) });
const getPosition = (page: Page, number: number) =>
  getButton(page, `Position ${number}`);
const getPaletteScene = (page: Page, number: number) =>
  getButton(page, `Add to song, scene ${number}`);

async function getHandlePoint(page: Page, positionNumber: number) {
  const { x, y } = await getPoint(getPosition(page, positionNumber), 1);
  return { x: x - 22, y };
}

async function getMountedSceneNumbers(page: Page) {
  const labels = await getButton(page, 'Position \\d+').evaluateAll(buttons =>
    buttons.map(button => button.ariaLabel!),
  );
  return labels.map(label => Number(label.match(/scene (\d+)/)![1]));
}

function expectSong(page: Page, sceneNumbers: number[]) {
  return expect.poll(() => getMountedSceneNumbers(page)).toEqual(sceneNumbers);
}

/** Scene N has one bar with one note of velocity N. */
async function openThreeScenes(
  page: Page,
  bridge: MidiBridge,
  song: number[] | null = [1, 2, 3],
) {
  const createPattern = (velocity: number) => ({
    bars: 1,
    events: [note({ velocity })],
  });
  const project = projectWith({
    tempo: 360,
    pads: padsWith({ A: { 10: { slot: 1 } } }),
    patterns: {
      A01: createPattern(1),
      A02: createPattern(2),
      A03: createPattern(3),
    },
    scenes: numbersUpTo(3).map(number => scene([number, 1, 1, 1])),
    song,
  });
  const sounds = {
    1: {
      name: 'silence',
      channels: 1,
      sampleRate: 46875,
      pcm: new Uint8Array(400),
    },
  };
  const sampler = bridge.plugSampler({
    readPageSize: LARGE_READ_PAGE_SIZE,
    contents: { projects: { 1: archiveOf(project) }, sounds },
  });
  await openAppAndConnect(page);
  await openTab(page, 'Scenes');
  return sampler;
}

test('a ten-position song built by drag and keyboard is the same after Commit and a reconnect', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler();
  await openAppAndConnect(page);
  await openTab(page, 'Scenes');
  await pressButton(page, /^Choose project/);
  await pressButton(page, /^Project 5/);
  await expect(getButton(page, 'Choose project, Project 5')).toBeVisible();
  await pressButton(page, 'New scene');
  await pressButton(page, 'New scene');
  await pressButton(page, 'Edit song');

  await test.step('by drag', async () => {
    await dragPointer(
      page,
      await getPoint(getPaletteScene(page, 2)),
      await getPoint(page.getByRole('heading', { name: 'No song yet' })),
    );
    await expectSong(page, [2]);
    await dragPointer(
      page,
      await getPoint(getPaletteScene(page, 3)),
      await getPoint(getPosition(page, 1), 0.5, 0.9),
    );
    await expectSong(page, [2, 3]);
    await dragPointer(
      page,
      await getPoint(getPaletteScene(page, 1)),
      await getPoint(getPosition(page, 2), 0.5, 0.1),
    );
    await expectSong(page, [2, 1, 3]);
    await dragPointer(
      page,
      await getHandlePoint(page, 1),
      await getPoint(getPosition(page, 3), 0.9, 0.1),
    );
    await expectSong(page, [1, 2, 3]);
  });

  const expectedSong = [1, 2, 3, 2, 3, 2, 3, 2, 1, 3];
  await test.step('by keyboard', async () => {
    for (const key of [
      'End',
      'Shift+ArrowUp',
      'Control+d',
      'Control+d',
      'Control+d',
    ]) {
      await page.keyboard.press(key);
    }
    await expectSong(page, [1, 2, 3, 2, 3, 2, 3, 2, 3]);
    await page.keyboard.press('Escape');
    await getPaletteScene(page, 1).press('Enter');
    await page.keyboard.press('End');
    await page.keyboard.press('Alt+ArrowUp');
    await expectSong(page, expectedSong);
  });

  await pressButton(page, 'Commit');
  await expect(page.getByText('Hold MAIN and press ENTER')).toBeVisible({
    timeout: 60_000,
  });
  expect(openProject(sampler.projectBytes(5)).project.song).toEqual(
    expectedSong,
  );
  expect(sampler.flaws(5)).toEqual([]);

  await bridge.waitUntilIdle();
  await page.reload();
  await waitUntilConnected(page);
  await bridge.waitUntilIdle();
  await openTab(page, 'Scenes');
  await expectSong(page, expectedSong);
});

test('a position held at the bottom edge scrolls to the end of the song', async ({
  page,
  bridge,
}) => {
  await openThreeScenes(page, bridge, [3, ...Array(39).fill(1)]);
  await pressButton(page, 'Edit song');
  const start = await getHandlePoint(page, 1);

  const pointer = await pressPointer(page, start);
  await pointer.moveTo({ x: start.x, y: page.viewportSize()!.height - 10 });
  await expect(getPosition(page, 40)).toBeInViewport({ ratio: 0.9 });
  await pointer.release();

  await expect(getPosition(page, 40)).toHaveAccessibleName(/scene 3/);
});

test('dragging a scene renumbers the song and does not open the scene', async ({
  page,
  bridge,
}) => {
  await openThreeScenes(page, bridge);

  await dragPointer(
    page,
    await getPoint(getButton(page, 'Scene 1'), 0.3, 0.3),
    await getPoint(getButton(page, 'Scene 3'), 0.9, 0.3),
  );

  await expectSong(page, [3, 1, 2]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Scenes');
});

test('a drag in a scrolled song moves the position under the pointer', async ({
  page,
  bridge,
}) => {
  await openThreeScenes(page, bridge, [...Array(38).fill(1), 2, 3]);
  await pressButton(page, 'Edit song');
  await expect(getPaletteScene(page, 1)).toBeVisible();
  await page.keyboard.press('End');

  await dragPointer(
    page,
    await getHandlePoint(page, 40),
    await getPoint(getPosition(page, 39), 0.9, 0.1),
  );

  await expect(getPosition(page, 39)).toHaveAccessibleName(/scene 3/);
  await expect(getPosition(page, 40)).toHaveAccessibleName(/scene 2/);
});

test('a looped range previews only its own positions', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'The Range button is the touch equivalent of Shift.');
  const sampler = await openThreeScenes(page, bridge);
  await getPosition(page, 2).tap();
  await pressButton(page, 'Range');
  await getPosition(page, 3).tap();
  await pressButton(page, 'Loop');

  await pressButton(page, 'Preview');

  const getVelocities = () =>
    sampler.notes.map(({ velocity }) => velocity).filter(Boolean);
  await expect.poll(() => getVelocities().length).toBeGreaterThan(4);
  expect(new Set(getVelocities())).toEqual(new Set([2, 3]));
});

test('a press on the timeline opens that scene, and Back keeps the selection', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(isMobile, 'One size covers it.');
  await openThreeScenes(page, bridge);
  await getPosition(page, 1).click();

  await page.getByLabel(/^All notes/).click();
  await expect(page.getByRole('heading', { level: 1 })).toContainText(
    'Scene 2',
  );
  await pressButton(page, 'Back');

  await expect(getPosition(page, 1)).toHaveAttribute('aria-pressed', 'true');
});

test('the Scenes and Song screens have no accessibility violation', async ({
  page,
  bridge,
}) => {
  await openThreeScenes(page, bridge);
  await expect(getPosition(page, 1)).toBeVisible();
  await expectNoAxeViolations(page);

  await getPosition(page, 1).click();
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the song summary on the Scenes tab is reordered by its handles', async ({
  page,
  bridge,
}) => {
  await openThreeScenes(page, bridge);

  await dragPointer(
    page,
    await getHandlePoint(page, 1),
    await getPoint(getPosition(page, 2), 0.9, 0.9),
  );

  await expectSong(page, [2, 1, 3]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Scenes');
});

test('a tablet lines up the captions beside an empty song', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'Sets its own size');
  await page.setViewportSize({ width: 820, height: 1180 });
  await openThreeScenes(page, bridge, null);
  await pressButton(page, 'Edit song');

  const [paletteCaption, listCaption] = await Promise.all(
    ['Add scenes', 'Positions'].map(name =>
      getPoint(page.getByRole('heading', { name })),
    ),
  );

  expect(listCaption.y).toBe(paletteCaption.y);
});
