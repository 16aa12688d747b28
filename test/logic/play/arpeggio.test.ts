import { getStepNotes } from '../../../src/music/arpeggio/arpeggio';
import { listNoteOns } from '../../support/play/playProject';
import { simulateTempoRamp } from '../../support/play/simulateTempoRamp';
import { createKey, startInstrument } from './scenario';

const C_MAJOR = [60, 64, 67].map(pitch => ({ pitch, velocity: 100 }));
const EIGHTHS_UP = { mode: 'up', rate: '1/8', octaveCount: 1 } as const;

function listStepPitches(mode, octaveCount, stepCount) {
  return Array.from({ length: stepCount }, (_, stepIndex) =>
    getStepNotes(C_MAJOR, { mode, rate: '1/8', octaveCount }, stepIndex)
      .map(note => note.pitch)
      .join('+'),
  );
}

function listStepIntervals(sampler) {
  const times = listNoteOns(sampler).map(note => note.at);
  return times.slice(1).map((time, index) => Math.round(time - times[index]));
}

/** An eighth note lasts 300 ms on the unit's clock, and 250 ms at the app's tempo. */
async function holdChordOnUnitClock() {
  const scenario = await startInstrument({ arpeggio: EIGHTHS_UP });
  scenario.sampler.setClock(100);
  await scenario.clock.advance(1000);
  scenario.instrument.pressKey('first', createKey(60));
  await scenario.clock.advance(1010);
  return scenario;
}

test.each([
  ['up', 2, '60 64 67 72 76 79 60'],
  ['down', 1, '67 64 60 67'],
  ['updown', 1, '60 64 67 64 60 64'],
  ['stack', 2, '60+64+67 72+76+79 60+64+67'],
])('%s over %d octaves plays %s', (mode, octaveCount, sequence) => {
  const expected = sequence.split(' ');
  expect(listStepPitches(mode, octaveCount, expected.length)).toEqual(expected);
});

test('random plays exactly the pitches of the chord', () => {
  expect(new Set(listStepPitches('random', 1, 500))).toEqual(
    new Set(['60', '64', '67']),
  );
});

test.each([
  ['1/4', 600],
  ['1/8', 300],
  ['1/8T', 200],
  ['1/16', 150],
  ['1/16T', 100],
  ['1/32', 75],
] as const)(
  'a step of %s lasts %d ms at an app tempo of 100',
  async (rate, durationMs) => {
    const { instrument, clock, sampler } = await startInstrument({
      arpeggio: { ...EIGHTHS_UP, rate },
      tempo: 100,
    });
    instrument.pressKey('first', createKey(60));
    await clock.advance(2000);
    expect(new Set(listStepIntervals(sampler))).toEqual(new Set([durationMs]));
  },
);

test("follows the unit's clock", async () => {
  const { sampler } = await holdChordOnUnitClock();
  expect(new Set(listStepIntervals(sampler))).toEqual(new Set([300]));
});

test('restarts the sequence on the first pulse after Start', async () => {
  const { clock, sampler } = await holdChordOnUnitClock();
  await clock.advance(300);
  const firstPulseTime = clock.now() + 15;
  sampler.notes.length = 0;
  sampler.play();
  await clock.advance(700);
  const steps = listNoteOns(sampler).map(({ note, at }) => [
    note,
    Math.abs(Math.round(at - firstPulseTime)),
  ]);
  expect(steps).toEqual([
    [60, 0],
    [64, 300],
    [67, 600],
  ]);
});

test("falls back to the app's tempo without a gap when the clock stops", async () => {
  const { clock, sampler } = await holdChordOnUnitClock();
  sampler.setClock('off');
  await clock.advance(2000);
  expect([...new Set(listStepIntervals(sampler))]).toEqual([300, 250]);
});

test('plays each step once and on time under jitter and a tempo ramp', async () => {
  const { expectedTimes, actualTimes } = await simulateTempoRamp(60_000);
  const errors = actualTimes.map((time, index) =>
    Math.abs(time - expectedTimes[index]),
  );
  expect(actualTimes).toHaveLength(expectedTimes.length);
  expect(Math.max(...errors)).toBeLessThan(4);
});
