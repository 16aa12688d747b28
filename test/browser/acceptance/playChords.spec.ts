import { expect, test } from '../../support/browser/fixtures';
import {
  chooseOption,
  holdKey,
  openPlayTab,
  tapKey,
} from '../../support/browser/play';
import { listNoteOns, PLAY_CHANNEL } from '../../support/play/playProject';

const C_MINOR_SEVENTH = [60, 63, 67, 70];
/** Differs from the project's 120 BPM, so that the app's own tempo cannot pass. */
const UNIT_TEMPO = 75;
const EIGHTH_NOTE_MS = 400;
const STEP_COUNT = 9;

test('Acceptance check 5: a minor triad with a 7th on C4 sends notes 60, 63, 67 and 70', async ({
  page,
  bridge,
}) => {
  const sampler = await openPlayTab(page, bridge);
  await chooseOption(page, 'Minor');
  await chooseOption(page, '7th');
  await tapKey(page, 'C4');

  await expect.poll(() => sampler.notes.length).toBe(8);
  expect(listNoteOns(sampler)).toMatchObject(
    C_MINOR_SEVENTH.map(note => ({ note, channel: PLAY_CHANNEL })),
  );
  expect(sampler.hangingNotes).toEqual([]);
  await expect(page.getByText('C min 7')).toBeVisible();
});

test('Acceptance check 6: Stack at 1/8 plays the full chord on every eighth note of the device clock', async ({
  page,
  bridge,
}) => {
  const sampler = await openPlayTab(page, bridge);
  sampler.setClock(UNIT_TEMPO);
  await chooseOption(page, 'Minor');
  await chooseOption(page, '7th');
  await chooseOption(page, 'Stack');
  await expect(page.getByText('1/8 · 1 oct · unit clock')).toBeVisible();
  sampler.play();
  const startTime = performance.now();

  const pointer = await holdKey(page, 'C4');
  const noteCount = STEP_COUNT * C_MINOR_SEVENTH.length;
  await expect
    .poll(() => listNoteOns(sampler).length)
    .toBeGreaterThanOrEqual(noteCount);
  await pointer.release();
  await expect.poll(() => sampler.hangingNotes).toEqual([]);

  const pitchesByEighth = new Map<number, number[]>();
  const phaseErrors: number[] = [];
  for (const { note, at } of listNoteOns(sampler).slice(0, noteCount)) {
    const position = (at - startTime) / EIGHTH_NOTE_MS;
    const eighthIndex = Math.round(position);
    pitchesByEighth.set(eighthIndex, [
      ...(pitchesByEighth.get(eighthIndex) ?? []),
      note,
    ]);
    phaseErrors.push(Math.abs(position - eighthIndex));
  }
  const [firstIndex] = pitchesByEighth.keys();
  expect([...pitchesByEighth]).toEqual(
    Array.from({ length: STEP_COUNT }, (_, index) => [
      firstIndex + index,
      C_MINOR_SEVENTH,
    ]),
  );
  // The grid starts up to one pulse (1/12 of an eighth) after Start. The median ignores late timers.
  expect(phaseErrors.sort((a, b) => a - b)[noteCount / 2]).toBeLessThan(0.2);
});
