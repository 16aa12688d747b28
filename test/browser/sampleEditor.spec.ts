import type { Page } from '@playwright/test';
import { writeWav } from '../../src/formats/wav/writeWav';
import { listPadsInNoteOrder } from '../../src/music/chop/slicePads';
import { buildStemModel, MODEL_GAINS } from '../support/audio/buildStemModel';
import { getPeak } from '../support/audio/measure';
import { AMPLITUDE, createSine } from '../support/audio/tones';
import { samplesOf } from '../support/backups/sounds';
import { expectNoAxeViolations, pressButton } from '../support/browser/actions';
import {
  FILE_INPUT_LAUNCH,
  writeInputFile,
} from '../support/browser/fileInput';
import { expect, test } from '../support/browser/fixtures';
import { dragPointer, getPoint } from '../support/browser/pointer';
import { openFirstSound, selectTool } from '../support/browser/sampleEditor';
import {
  connectAndOpenSamples,
  pickFiles,
  recordTake,
} from '../support/browser/samples';

const A3 = createSine(220, 0.5, { sampleRate: 16000 });
const contents = { projects: {}, sounds: { 1: A3 } };

test.use({ launchOptions: FILE_INPUT_LAUNCH, permissions: ['microphone'] });
test.beforeAll(writeInputFile);

function decodeSamples(sound: { pcm: Uint8Array }) {
  return Float32Array.from(samplesOf(sound), sample => sample / 32768);
}

async function dragHandle(page: Page, name: string, deltaX: number) {
  const start = await getPoint(page.getByRole('slider', { name, exact: true }));
  await dragPointer(page, start, { ...start, x: start.x + deltaX });
}

async function readCropEnd(page: Page) {
  return Number(
    await page
      .getByRole('slider', { name: 'Crop end' })
      .getAttribute('aria-valuenow'),
  );
}

test.describe('on a phone', () => {
  test.skip(({ isMobile }) => !isMobile);

  test('a recording is cropped, given effects and chopped to pads', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({});
    await connectAndOpenSamples(page);
    await recordTake(page);
    await pressButton(page, 'Done');
    await pressButton(page, /^Recording take/);
    await pressButton(page, 'Open in Sample Editor');

    const recordedLength = await readCropEnd(page);
    await dragHandle(page, 'Crop end', -150);
    await expect.poll(() => readCropEnd(page)).toBeLessThan(recordedLength);
    const croppedLength = await readCropEnd(page);
    await pressButton(page, 'Apply crop');
    await page.getByRole('switch', { name: /^Mono/ }).check();
    await selectTool(page, 'Effects');
    await pressButton(page, 'Add Tremolo');
    await pressButton(page, 'Add Delay');
    await selectTool(page, 'Chop');
    await dragHandle(page, 'Marker 8', -8);
    await expect(
      page.getByRole('button', { name: 'Reset markers' }),
    ).toBeVisible();
    const markers = await page
      .getByRole('slider', { name: /^Marker/ })
      .evaluateAll(handles =>
        handles.map(handle => Number(handle.ariaValueNow)),
      );
    await pressButton(page, 'Chop to pads');
    await pressButton(page, 'Write 8 pads');
    await expect(
      page.getByText('Chopped “take” to 8 pads of Project 1.'),
    ).toBeVisible();

    expect(sampler.soundSlots()).toEqual([1]);
    const samples = decodeSamples(sampler.sound(1));
    const tailLength = 1.5 * sampler.sound(1).sampleRate;
    expect(samples.length).toBeCloseTo(croppedLength + tailLength, -1);
    expect(getPeak(samples.subarray(croppedLength + 1000))).toBeGreaterThan(
      0.01,
    );
    const pads = listPadsInNoteOrder('A').map(id => sampler.pad(1, id));
    expect(pads.filter(pad => pad.slot === 1)).toMatchObject(
      markers.map((trimStart, index) => ({
        trimStart,
        trimLength: (markers[index + 1] ?? samples.length) - trimStart,
      })),
    );
  });

  test('Retry finishes a Replace whose cable was cut', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents });
    await openFirstSound(page);
    await page.getByRole('switch', { name: /^Reverse/ }).click();
    await pressButton(page, 'Save');
    await page.getByRole('radio', { name: 'Replace' }).click();
    sampler.faults.cutAtRequest('delete', 1);
    await pressButton(page, 'Replace 001 in place');
    await expect(
      page.getByText('Not saved yet. Nothing is lost.'),
    ).toBeVisible();

    bridge.cable.plug(sampler);
    await pressButton(page, 'Retry');
    await expect(page.getByText(/^Replaced sound 001/)).toBeVisible();
    expect(decodeSamples(sampler.sound(1))).toEqual(
      decodeSamples(A3).reverse(),
    );
  });

  test('Back asks before it discards an edit', async ({ page, bridge }) => {
    bridge.plugSampler({ contents });
    await openFirstSound(page);
    await page.getByRole('switch', { name: /^Normalize/ }).click();
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(
      page.getByRole('switch', { name: /^Normalize/ }),
    ).toBeChecked();
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(
      page.getByRole('heading', { name: 'Samples', exact: true }),
    ).toBeVisible();
  });

  test('the refusal of a model is scrolled into view', async ({
    page,
    bridge,
  }) => {
    bridge.plugSampler({ contents });
    await openFirstSound(page);
    await selectTool(page, 'Stems');
    await pressButton(page, 'Extract stems');
    await pickFiles(page, /^Use your own model/, {
      'two-stems.onnx': buildStemModel({ gains: [0.5, 0.5] }),
    });
    await expect(page.getByText(/^This is a different model/)).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('on a desktop', () => {
  test.skip(({ isMobile }) => isMobile);

  test('twelve slices and their buttons show without a scroll', async ({
    page,
    bridge,
  }) => {
    bridge.plugSampler({ contents });
    await openFirstSound(page);
    await selectTool(page, 'Chop');
    for (let sliceCount = 8; sliceCount < 12; sliceCount++) {
      await pressButton(page, 'Increase Slices');
    }
    await pressButton(page, /^Slice 12,/);

    for (const name of [/^Slice 1,/, 'Remove marker 12']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({
        ratio: 1,
      });
    }
  });

  test('a multi-sample is built on an EP-40, with a boundary set on the keyboard', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ model: 'ep40', contents });
    await openFirstSound(page);
    await selectTool(page, 'Multi-sample');
    await pressButton(page, /^Convert this sound/);
    await pickFiles(page, 'Add files', {
      'high.wav': writeWav(createSine(440, 0.5)),
    });
    await expect(page.getByText('Root A4 · high')).toBeVisible();
    await page.getByRole('radio', { name: 'High' }).click();
    await pressButton(page, /^Key C4/);
    await expectNoAxeViolations(page);
    await pressButton(page, 'Save');
    await pressButton(page, 'Upload');

    await expect(page.getByText('Saved to slot 002.')).toBeVisible();
    expect(sampler.soundMetadata(2).regions).toMatchObject([
      { 'sound.rootnote': 57, 'sample.hikey': 60, 'sample.end': 8000 },
      { 'sound.rootnote': 69, 'sample.lokey': 61, 'sample.end': 16000 },
    ]);
  });

  test('stems from a chosen model are mixed without the drums', async ({
    page,
    bridge,
  }) => {
    const sampler = bridge.plugSampler({ contents });
    await openFirstSound(page);
    await selectTool(page, 'Stems');
    await pickFiles(page, /^Use your own model/, {
      'gains.onnx': buildStemModel(),
    });
    await page.getByRole('checkbox', { name: 'Drums' }).click();
    await pressButton(page, 'Keep only these');
    await pressButton(page, 'Save');
    await pressButton(page, 'Upload');

    await expect(page.getByText('Saved to slot 002.')).toBeVisible();
    const peak = getPeak(decodeSamples(sampler.sound(2)).subarray(2000, 6000));
    expect(peak).toBeCloseTo(AMPLITUDE * (1 - MODEL_GAINS.drums), 2);
  });

  test('Back asks about stems that were extracted after a save', async ({
    page,
    bridge,
  }) => {
    bridge.plugSampler({ contents });
    await openFirstSound(page);
    await pressButton(page, 'Save');
    await pressButton(page, 'Upload');
    await expect(page.getByText('Saved to slot 002.')).toBeVisible();
    await selectTool(page, 'Stems');
    await pressButton(page, 'Extract stems');
    await expect(page.getByRole('checkbox', { name: 'Drums' })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText('Discard your edits?')).toBeVisible();
  });

  test('a tap during playback adds a lazy marker', async ({ page, bridge }) => {
    const sounds = { 1: createSine(110, 20, { sampleRate: 1000 }) };
    bridge.plugSampler({ contents: { ...contents, sounds } });
    await openFirstSound(page);
    await selectTool(page, 'Chop');
    await page.getByRole('radio', { name: 'Lazy' }).click();
    await pressButton(page, 'Play, then tap to cut');
    // A tap before the output has started is at frame 0, which already has a marker.
    await expect(async () => {
      await pressButton(page, 'Cut here');
      expect(await page.getByRole('button', { name: /^Slice 2/ }).count()).toBe(
        1,
      );
    }).toPass();
  });
});
