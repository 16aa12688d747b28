import { writeWav } from '../../../src/formats/wav/writeWav';
import { createSine } from '../../support/audio/tones';
import { noiseSound } from '../../support/backups/sounds';
import { pressButton } from '../../support/browser/actions';
import { expect, test } from '../../support/browser/fixtures';
import {
  connectAndOpenSamples,
  pickUploads,
} from '../../support/browser/samples';

const contents = {
  projects: {},
  sounds: { 1: noiseSound(1, { name: 'kick' }) },
};

test('Acceptance check 3: a 20-character name is saved with its first 16 characters', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({ contents });
  await connectAndOpenSamples(page);
  await pressButton(page, /^Sound 001 kick/);
  await pressButton(page, 'Rename');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('abcdefghijklmnopqrst');
  await expect(page.getByText('20/16')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: '001 abcdefghijklmnop', exact: true }),
  ).toBeVisible();
  expect(sampler.sound(1).name).toBe('abcdefghijklmnop');
});

test('Acceptance check 11: an upload larger than free memory is refused before transfer, with the size shown', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({ contents });
  sampler.setFreeBytes(100_048);
  await connectAndOpenSamples(page);
  // 176,400 bytes of PCM take 44 blocks of 4,092 bytes.
  await pickUploads(page, {
    'pad.wav': writeWav(createSine(220, 1, { sampleRate: 44100, channels: 2 })),
  });

  await expect(page.getByText(/needs 80 kB more memory/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Upload 1 sound' }),
  ).toBeDisabled();
  expect(sampler.counters.writePages).toBe(0);
  expect(sampler.soundSlots()).toEqual([1]);
});
