import { listPadsInNoteOrder } from '../../../src/music/chop/slicePads';
import { pressButton } from '../../support/browser/actions';
import {
  FILE_INPUT_LAUNCH,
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

const SLICE_PADS = listPadsInNoteOrder('A').slice(0, 8);
const C_MINOR = [60, 63, 67];

test.use({ launchOptions: FILE_INPUT_LAUNCH, permissions: ['microphone'] });
test.beforeAll(writeInputFile);

test('a recording becomes a chopped kit that is played with chords', async ({
  page,
  bridge,
}) => {
  const sampler = bridge.plugSampler({});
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
    .poll(() => listNoteOns(sampler).flatMap(note => note.hits))
    .toEqual(C_MINOR.map(pitch => ({ ...SLICE_PADS[7], pitch })));
  await expect.poll(() => sampler.hangingNotes).toEqual([]);
});
