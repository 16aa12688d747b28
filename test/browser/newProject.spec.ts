import type { Page } from '@playwright/test';
import { writeWav } from '../../src/formats/wav/writeWav';
import { createContents } from '../support/audio/previewProject';
import { createSine } from '../support/audio/tones';
import {
  expectNoAxeViolations,
  openAppAndConnect,
  pressButton,
} from '../support/browser/actions';
import {
  getAudibleSeconds,
  installAudioProbe,
} from '../support/browser/audioProbe';
import { importFiles } from '../support/browser/backupActions';
import { downloadFile } from '../support/browser/bounce';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseEditorAction,
  createProject,
  pickFile,
} from '../support/browser/newProject';
import { getPoint } from '../support/browser/pointer';
import {
  expectEditCount,
  openScene,
  pressStep,
} from '../support/browser/sceneEditor';
import { buildGrooveFile, decodeMidi } from '../support/midiFiles';

/** At a rate that the import does not resample. */
const KICK_SOUND = createSine(80, 0.2, { sampleRate: 44100 });

test.beforeEach(({ page }) => installAudioProbe(page));

async function expectNewAudio(page: Page, action: () => Promise<unknown>) {
  const audibleSeconds = await getAudibleSeconds(page);
  await action();
  await expect
    .poll(() => getAudibleSeconds(page))
    .toBeGreaterThan(audibleSeconds);
}

test('a beat made without a unit is heard, then committed to an empty slot', async ({
  page,
  bridge,
}) => {
  await page.goto('/');
  await createProject(page, 'Night bus');
  await pressButton(page, /^Scene 1,/);
  await pressButton(page, 'Add a sound to pad A7');
  await pickFile(page, 'Audio file', 'kick.wav', writeWav(KICK_SOUND));
  await pressButton(page, /^Use kick/);
  await expectEditCount(page, 1);
  await pressStep(page, 1);
  await pressStep(page, 9);
  await expectEditCount(page, 3);
  await expectNewAudio(page, () => pressButton(page, 'Preview'));

  await pressButton(page, 'Commit');
  await expect(
    page.getByRole('heading', { name: 'Connect a device' }),
  ).toBeVisible();
  const sampler = bridge.plugSampler({ contents: createContents() });
  await pressButton(page, 'Connect');
  await pressButton(page, 'Project 2, Empty');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Commit' })
    .click();

  await expect(page.getByText('Committed to project 2.')).toBeVisible({
    timeout: 60_000,
  });
  expect(sampler.flaws(2)).toEqual([]);
  expect(sampler.storedNotes(2, 'A', 1)).toMatchObject([
    { tick: 0, pad: 1 },
    { tick: 192, pad: 1 },
  ]);
  const { slot } = sampler.pad(2, { group: 'A', pad: 1 });
  expect(sampler.sound(slot)?.pcm).toEqual(KICK_SOUND.pcm);
});

test('a MIDI file is kept in Backups, auditioned and staged in a scene', async ({
  page,
  isMobile,
}) => {
  test.skip(isMobile, 'The import does not depend on the layout.');
  await page.goto('/');
  await createProject(page, 'Night bus');
  await importFiles(page, { 'Groove.mid': buildGrooveFile() });
  await expectNewAudio(page, () => pressButton(page, 'Play Groove'));
  await pressButton(page, 'Use in a scene');
  await pressButton(page, /^Pad for Closed hat/);
  await page.getByText('Leave out').click();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Stage');

  await pressButton(page, '1 staged edit, review');
  await expect(
    page.getByRole('dialog').getByText('Imported 8 notes'),
  ).toBeVisible();
});

test('two fingers and the unit’s pads record one staged take', async ({
  page,
  bridge,
  isMobile,
}) => {
  test.skip(!isMobile, 'It needs a touch screen.');
  const sampler = bridge.plugSampler({ contents: createContents() });
  await openAppAndConnect(page);
  await openScene(page, 1);
  await chooseEditorAction(page, 'Record');
  await pressButton(page, 'Record');
  await expect(page.getByText('Recording · 0 notes')).toBeVisible();

  const touchPoints = [
    {
      id: 0,
      ...(await getPoint(page.getByRole('button', { name: 'Pad A.,' }))),
    },
    {
      id: 1,
      ...(await getPoint(page.getByRole('button', { name: 'Pad A1,' }))),
    },
  ];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints,
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  sampler.pressPad({ group: 'B', pad: 1 });
  await expect(page.getByText('Recording · 3 notes')).toBeVisible();
  await pressButton(page, 'Stop');

  await expect(page.getByText('1 staged edit', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a pad’s velocity can follow where it is hit', async ({
  page,
  isMobile,
}) => {
  test.skip(!isMobile, 'It needs a touch screen.');
  await page.goto('/');
  await createProject(page, 'Night bus');
  await pressButton(page, /^Scene 1,/);
  await chooseEditorAction(page, 'Record');
  await pressButton(page, /^Velocity/);
  await page.getByText('by position').click();
  await pressButton(page, 'Record');
  await expect(page.getByText('Recording · 0 notes')).toBeVisible();

  const pad = page.getByRole('button', { name: 'Pad A7,' });
  const { height } = await pad.boundingBox();
  await pad.tap({ position: { x: 20, y: height / 4 } });
  await expect(page.getByText('Recording · 1 note')).toBeVisible();
  await pressButton(page, 'Stop');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'More for scene 1');
  const { bytes } = await downloadFile(page, 'Export MIDI', 'menuitem');

  const [{ velocity }] = decodeMidi(bytes).tracks[0].notes;
  expect(velocity).toBeCloseTo(127 / 4, -1);
});
