import { listPadsInNoteOrder } from '../../../src/music/chop/slicePads';
import { pressButton } from '../../support/browser/actions';
import {
  FILE_INPUT_LAUNCH,
  INPUT_FREQUENCY,
  writeInputFile,
} from '../../support/browser/fileInput';
import { expect, test } from '../../support/browser/fixtures';
import {
  chooseOption,
  expectPadStatus,
  getKeyPoint,
} from '../../support/browser/play';
import { pressPointer } from '../../support/browser/pointer';
import { selectTool } from '../../support/browser/sampleEditor';
import {
  connectAndOpenSamples,
  recordTake,
} from '../../support/browser/samples';
import { listNoteOns } from '../../support/play/playProject';
import {
  archiveOf,
  note,
  projectWith,
  scene,
} from '../../support/projects/builders';

const SLICE_PADS = listPadsInNoteOrder('A').slice(0, 8);
const CHORD_PAD = SLICE_PADS[7];
const C_MINOR = [60, 63, 67];
const C_MINOR_FREQUENCIES = [262, 311, 392];

/** `CHORD_PAD` has one plain hit, at the default root. */
const PROJECT = projectWith({
  patterns: { A01: { bars: 1, events: [note({ pad: CHORD_PAD.pad })] } },
  scenes: [scene()],
});

/** The frequency at which a pad with `root` plays the recorded tone. */
function getFrequency(pitch: number, root: number) {
  return Math.round(INPUT_FREQUENCY * 2 ** ((pitch - root) / 12));
}

test.use({ launchOptions: FILE_INPUT_LAUNCH, permissions: ['microphone'] });
test.beforeAll(writeInputFile);

test('a recording becomes a chopped kit that is played with chords', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({
    contents: { projects: { 1: archiveOf(PROJECT) }, sounds: {} },
  });
  await connectAndOpenSamples(page);

  await test.step('record a take and chop it to pads', async () => {
    await recordTake(page);
    await pressButton(page, 'Edit take');
    await page.getByRole('switch', { name: /^Mono/ }).check();
    await selectTool(page, 'Chop');
    await pressButton(page, /^Slice 8/);
    await pressButton(page, 'Chop to pads');
    await page.getByRole('textbox', { name: 'Name' }).fill('hum');
    await pressButton(page, 'Write 8 pads');
  });

  await test.step('set up the selected slice and play a chord', async () => {
    await pressButton(page, 'Play chords');
    await pressButton(page, 'Set up pad A5');
    await expectPadStatus(page, 'Ready');
    await chooseOption(page, 'Minor');
    // The front edge of a key is where other screens show the toast with Undo.
    const pointer = await pressPointer(
      page,
      await getKeyPoint(page, 'C4', 0.9),
    );
    await pointer.release();
  });

  expect(sampler.soundSlots()).toEqual([1]);
  const { name, pcm } = sampler.sound(1);
  expect(name).toBe('hum');
  const sliceLength = pcm.length / 2 / SLICE_PADS.length;
  expect(SLICE_PADS.map(id => sampler.pad(1, id))).toMatchObject(
    SLICE_PADS.map((_, index) => ({
      slot: 1,
      trimStart: expect.closeTo(index * sliceLength, -1),
      trimLength: expect.closeTo(sliceLength, -1),
    })),
  );
  await expect
    .poll(() => listNoteOns(sampler).flatMap(noteOn => noteOn.hits))
    .toEqual(C_MINOR.map(pitch => ({ ...CHORD_PAD, pitch })));
  await expect.poll(() => sampler.hangingNotes).toEqual([]);

  const { root } = sampler.pad(1, CHORD_PAD);
  expect(C_MINOR.map(pitch => getFrequency(pitch, root))).toEqual(
    C_MINOR_FREQUENCIES,
  );
  const [recordedHit] = sampler.storedNotes(1, 'A', 1);
  expect(getFrequency(recordedHit.pitch, root)).toBe(INPUT_FREQUENCY);
});
