import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { openProject } from '../../../src/formats/project/projectFile';
import { getPeak } from '../../support/audio/measure';
import { parseStereoWav } from '../../support/audio/parseStereoWav';
import { BAR_FRAME_COUNT, createUnitOptions } from '../../support/bounce/beat';
import { openAppAndConnect, pressButton } from '../../support/browser/actions';
import { downloadFile, runBounce } from '../../support/browser/bounce';
import { expect, test } from '../../support/browser/fixtures';
import {
  chooseEditorAction,
  createProject,
} from '../../support/browser/newProject';
import { expectEditCount, pressStep } from '../../support/browser/sceneEditor';
import { decodeMidi } from '../../support/midiFiles';

/** A new project's scenes have two bars. */
const SCENE_TICKS = 768;
const SCENE_FRAME_COUNT = 2 * BAR_FRAME_COUNT;

async function writeKickScene(page: Page) {
  await pressButton(page, /^Sounds, Start here/);
  await pressButton(page, /^Pad A7,/);
  await pressButton(page, /^Use 001 kick/);
  await pressButton(page, 'Write notes in Scene 1');
  await pressStep(page, 1);
  await expectEditCount(page, 2);
}

async function duplicateSceneAndAddSnare(page: Page) {
  await chooseEditorAction(page, 'Duplicate scene');
  await pressButton(page, /^Pad A8,/);
  await pressButton(page, 'Add a sound to pad A8');
  await pressButton(page, /^Use 002 snare/);
  await expectEditCount(page, 4);
  await pressStep(page, 5);
  await expectEditCount(page, 5);
}

async function arrangeSong(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit song');
  await pressButton(page, 'Start with every scene');
  await pressButton(page, 'Add to song, scene 1');
}

async function commitToEmptyProject(page: Page) {
  await pressButton(page, 'Commit');
  await pressButton(page, 'Project 2, Empty');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Commit' })
    .click();
  await expect(page.getByText('The song is on the unit')).toBeVisible({
    timeout: 60_000,
  });
}

test('a blank project becomes a committed song with stems and MIDI', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler(createUnitOptions());
  const otherProject = sampler.projectFiles(1);
  await openAppAndConnect(page);

  await createProject(page, 'Night bus');
  await writeKickScene(page);
  await duplicateSceneAndAddSnare(page);
  await arrangeSong(page);
  await commitToEmptyProject(page);

  expect(sampler.flaws(2)).toEqual([]);
  expect(sampler.storedNotes(2, 'A', 1)).toMatchObject([{ tick: 0, pad: 1 }]);
  expect(sampler.storedNotes(2, 'A', 2)).toMatchObject([
    { tick: 0, pad: 1 },
    { tick: 96, pad: 2 },
  ]);
  expect(openProject(sampler.projectBytes(2)).project.song).toEqual([1, 2, 1]);
  expect(sampler.projectFiles(1)).toEqual(otherProject);

  await pressButton(page, 'Bounce');
  await expect(page.getByText('48 files · 2 with sound')).toBeVisible();
  await runBounce(page);
  const midiFile = await downloadFile(page, 'Export MIDI');
  await pressButton(page, 'Share all');
  const archive = await downloadFile(page, /^Share as WAV/);

  const ticksByTrack = decodeMidi(midiFile.bytes).tracks.map(track =>
    track.notes.map(note => note.tick),
  );
  expect(ticksByTrack).toEqual([
    [0, SCENE_TICKS, 2 * SCENE_TICKS],
    [SCENE_TICKS + 96],
  ]);
  const { files } = await JSZip.loadAsync(archive.bytes);
  expect(Object.keys(files)).toHaveLength(48);
  const { left: snare } = parseStereoWav(
    await files['A8 snare 120bpm.wav'].async('nodebuffer'),
  );
  expect(getPeak(snare.subarray(0, SCENE_FRAME_COUNT))).toBe(0);
  expect(getPeak(snare.subarray(SCENE_FRAME_COUNT))).toBeGreaterThan(0.01);
});
