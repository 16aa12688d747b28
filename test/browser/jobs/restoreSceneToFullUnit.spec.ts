import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { withPattern } from '../../../src/music/edits/applyEdit';
import { buildPak } from '../../support/backups/files';
import { BEAT, hits, KICK, SNARE_PAD } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';
import {
  expectNoAxeViolations,
  pressButton,
} from '../../support/browser/actions';
import { importFiles } from '../../support/browser/backupActions';
import { expect, test } from '../../support/browser/fixtures';
import { archiveOf } from '../../support/projects/builders';

const OLD_SNARE = noiseSound(2, { name: 'old snare', size: 30_000 });
const OLD_BASS = noiseSound(3, { name: 'old bass', size: 40_000 });
const OLD_BACKUP = buildPak(
  { 1: archiveOf(BEAT) },
  { 1: KICK, 100: OLD_SNARE, 400: OLD_BASS },
);

/** The pads of project 1 have other sounds by now. No pad uses slots 900 and 901. */
const FULL_UNIT = {
  freeBytes: 80_000,
  contents: {
    projects: {
      1: archiveOf(withPattern(BEAT, 'A02', hits(2, 7))),
      2: archiveOf(BLANK_PROJECT),
    },
    sounds: {
      1: noiseSound(11),
      100: noiseSound(12),
      400: noiseSound(13),
      900: noiseSound(14, { name: 'long drone', size: 70_000 }),
      901: noiseSound(15, { name: 'short click' }),
    },
  },
};

test('one scene of an old backup and its sounds go onto a nearly full unit', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler(FULL_UNIT);
  const currentProject = sampler.projectFiles(1);
  await page.goto('/');
  await importFiles(page, { 'Spring.pak': OLD_BACKUP });
  await pressButton(page, /^Spring,/);
  await pressButton(page, /^Project 1,/);
  await page
    .getByRole('tablist', { name: 'Parts of the project' })
    .getByRole('tab', { name: 'Scenes' })
    .click();
  await page.getByRole('checkbox', { name: /^Scene 2/ }).click();
  await pressButton(page, 'Restore 1 scene');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Connect' })
    .click();
  await page
    .getByRole('switch', { name: /^Bring back the old sounds/ })
    .click();
  await pressButton(page, 'Use empty Project 2');

  await pressButton(page, 'Make room');
  await pressButton(page, 'Choose for me');
  await expect(
    page.getByRole('checkbox', { name: /long drone/ }),
  ).toBeChecked();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Back to the plan');
  await expect(
    page.getByText('Sound 900 “long drone” is removed from the sampler.'),
  ).toBeVisible();
  expect(sampler.soundSlots()).toContain(900);
  await pressButton(page, 'Back up and restore');
  await expect(
    page.getByText('Restored scene 2 to project 2 as scene 1.'),
  ).toBeVisible();

  const getPadAudio = pad => sampler.sound(sampler.pad(2, pad).slot)?.pcm;
  expect(getPadAudio(SNARE_PAD)).toEqual(OLD_SNARE.pcm);
  expect(getPadAudio({ group: 'B', pad: 1 })).toEqual(OLD_BASS.pcm);
  expect(sampler.storedNotes(2, 'A', 2).map(({ tick }) => tick)).toEqual([
    96, 288,
  ]);
  expect(sampler.soundSlots()).toEqual([1, 100, 101, 400, 401, 901]);
  expect(sampler.projectFiles(1)).toEqual(currentProject);
});
