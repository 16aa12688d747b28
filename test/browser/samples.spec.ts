import type { Page } from '@playwright/test';
import { writeWav } from '../../src/formats/wav/writeWav';
import { createSine } from '../support/audio/tones';
import { BEAT_UNIT, encodeContents } from '../support/backups/apps';
import { KICK_PAD } from '../support/backups/music';
import {
  expectNoAxeViolations,
  openTab,
  pressButton,
} from '../support/browser/actions';
import {
  FILE_INPUT_LAUNCH,
  writeInputFile,
} from '../support/browser/fileInput';
import { expect, test } from '../support/browser/fixtures';
import {
  connectAndOpenSamples,
  pickUploads,
  recordTake,
} from '../support/browser/samples';

test.use({ launchOptions: FILE_INPUT_LAUNCH, permissions: ['microphone'] });
test.beforeAll(writeInputFile);

function hasStoredSegment(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('recording-segments', {
      create: true,
    });
    const firstEntry = await directory.keys().next();
    return !firstEntry.done;
  });
}

test.describe('on a phone', () => {
  test.skip(({ isMobile }) => !isMobile);

  test('selected sounds are moved, and their pads follow', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: encodeContents(BEAT_UNIT) });
    await connectAndOpenSamples(page);
    await pressButton(page, 'Select');
    await page.getByRole('checkbox', { name: /^Sound 001/ }).click();
    await page.getByRole('checkbox', { name: /^Sound 007/ }).click();
    await pressButton(page, 'Move');
    await page.getByRole('textbox', { name: 'Start at slot' }).fill('600');
    await pressButton(page, 'Move 2 sounds');

    await expect(
      page.getByText('Moved 2 sounds to slots 600 and 601.'),
    ).toBeVisible();
    expect(sampler.soundSlots()).toEqual([100, 400, 600, 601]);
    expect(sampler.pad(1, KICK_PAD).slot).toBe(600);
  });

  test('a file that is too long is cropped and uploaded', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({});
    await connectAndOpenSamples(page);
    await pickUploads(page, {
      'drone.wav': writeWav(createSine(110, 50, { sampleRate: 1000 })),
    });
    await pressButton(page, 'Crop drone.wav');
    await pressButton(page, 'Keep this part');
    await pressButton(page, 'Upload 1 sound');

    await expect(page.getByText('In slot 001, checked')).toBeVisible();
    expect(sampler.sound(1).pcm).toHaveLength(2 * 40 * 1000);
  });

  test('a queued file is uploaded under the name that it was given', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({});
    await connectAndOpenSamples(page);
    await pickUploads(page, {
      'Dusty Drums Volume 2 - Kick 14.wav': writeWav(createSine(55, 0.05)),
    });
    await pressButton(page, /^Rename Dusty Drums/);
    await page.getByRole('textbox', { name: 'Name' }).fill('kick 14');
    await expectNoAxeViolations(page);
    await pressButton(page, 'Save');
    await pressButton(page, 'Upload 1 sound');

    await expect(page.getByText('In slot 001, checked')).toBeVisible();
    expect(sampler.sound(1).name).toBe('kick 14');
  });

  test('a take recorded without a unit is uploaded after a reload', async ({
    page,
    bridge,
  }) => {
    await page.goto('/');
    await openTab(page, 'Samples');
    await recordTake(page);
    await expect(page.getByText('Saved in Recordings')).toBeVisible();

    const sampler = bridge.plugSampler({});
    await connectAndOpenSamples(page);
    await page.getByRole('tab', { name: /^Recordings/ }).click();
    await pressButton(page, /^Recording take/);
    await pressButton(page, 'Upload to sampler');
    await pressButton(page, 'Upload 1 sound');
    await expect(page.getByText('In slot 001, checked')).toBeVisible();
    // The input is a tone of 440 Hz.
    expect(sampler.soundMetadata(1)).toMatchObject({
      name: 'take',
      samplerate: 46875,
      'sound.rootnote': 69,
    });
  });

  test('a take that a reload interrupts is recovered', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Samples');
    await pressButton(page, 'Record');
    await pressButton(page, 'Start recording');
    await expect.poll(() => hasStoredSegment(page)).toBe(true);
    await page.reload();

    await openTab(page, 'Samples');
    await page.getByRole('tab', { name: /^Recordings/ }).click();
    await expect(
      page.getByRole('button', { name: /^Recording take/ }),
    ).toBeVisible();
  });
});

test.describe('on a desktop', () => {
  test.skip(({ isMobile }) => isMobile);

  test('arrow keys audition sounds in list order', async ({ page, bridge }) => {
    const sampler = bridge.plugSampler({ contents: encodeContents(BEAT_UNIT) });
    const auditionedSlots: number[] = [];
    sampler.onAudition(slot => auditionedSlots.push(slot));
    await connectAndOpenSamples(page);
    await pressButton(page, /^Sound 007 voice/);
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp']) {
      await page.keyboard.press(key);
    }
    await expect.poll(() => auditionedSlots).toEqual([100, 400, 100]);
    await expectNoAxeViolations(page);
  });

  test('unused sounds are deleted, and Undo brings them back', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents: encodeContents(BEAT_UNIT) });
    await connectAndOpenSamples(page);
    await page.getByRole('checkbox', { name: 'Unused', exact: true }).click();
    await page.getByRole('button', { name: /^Sound 007.*unused/ }).waitFor();
    await pressButton(page, 'Select');
    await pressButton(page, 'Select All');
    await pressButton(page, 'Delete');
    await expect(page.getByText('Deleted sound 007 “voice”.')).toBeVisible();
    expect(sampler.soundSlots()).toEqual([1, 100, 400]);

    await pressButton(page, 'Undo');
    await expect(
      page.getByRole('button', { name: /^Sound 007 voice/ }),
    ).toBeVisible();
  });

  test('an audio file dropped on another tab is queued in Samples', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({});
    await page.goto('/');
    await openTab(page, 'Backups');
    const dataTransfer = await page.evaluateHandle(
      bytes => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([Uint8Array.from(bytes)], 'Blip.WAV'));
        return transfer;
      },
      [...writeWav(createSine(880, 0.05))],
    );
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await pressButton(page, 'Connect a device');
    await pressButton(page, 'Upload 1 sound');
    await expect(page.getByText('In slot 001, checked')).toBeVisible();
    expect(sampler.sound(1).name).toBe('Blip');
  });
});
