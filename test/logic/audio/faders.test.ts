import { FADER_PARAMETERS, type FaderName } from '../../../src/music/faders';
import {
  sliceSeconds,
  measureCents,
  toDecibels,
  subtractSignals,
  findEndSeconds,
  expectNear,
  getGainAt,
  getMaxStep,
  getPeak,
  getSineDecibels,
  getClickThreshold,
} from '../../support/audio/measure';
import {
  createEffects,
  createNote,
  createFaderPoint,
  createRequest,
  renderLeft,
  renderAudio,
  TICKS_PER_SECOND,
  type PadScenario,
} from '../../support/audio/renders';
import { createSine, createConstant } from '../../support/audio/tones';
import { scene } from '../../support/projects/builders';

const CONSTANT = createConstant(4);
const A4 = createSine(440, 2);
const QUARTERS = [0, 0.25, 0.5, 0.75, 1];
const pairWithQuarters = (...values: number[]) =>
  values.map((value, index) => [QUARTERS[index], value]);

async function measureFilterGain(faders: PadScenario['faders'], hertz: number) {
  return getSineDecibels(
    sliceSeconds(
      await renderLeft({ sound: createSine(hertz, 1.3), faders }),
      0.2,
      1.2,
    ),
  );
}

describe('at rest', () => {
  test.each(pairWithQuarters(-Infinity, -24.9, -11.3, -4.3, 0))(
    'LVL at %d gives %d dB',
    async (LVL, expected) => {
      const samples = await renderLeft({ sound: CONSTANT, faders: { LVL } });
      expectNear(toDecibels(getGainAt(samples, 0.01)), expected, 0.5);
    },
  );

  test.each(pairWithQuarters(-5, -2.2, 0, 2.2, 5))(
    'PTC at %d gives %d semitones',
    async (PTC, expected) => {
      const samples = await renderLeft({ sound: A4, faders: { PTC } });
      expectNear(
        measureCents(440, sliceSeconds(samples, 0, 0.5)),
        100 * expected,
        2,
      );
    },
  );

  test.each([...pairWithQuarters(-12, -5, 0, 5, 12), [0.62, 2]])(
    'TUNE at %d gives %d semitones',
    async (TUNE, expected) => {
      const samples = await renderLeft({ sound: A4, faders: { TUNE } });
      expectNear(
        measureCents(440, sliceSeconds(samples, 0, 0.5)),
        100 * expected,
        2,
      );
    },
  );

  test.each(pairWithQuarters(52, 160, 763, 4490))(
    'LPF at %d has its cutoff at %d Hz',
    async (LPF, hertz) => {
      expectNear(await measureFilterGain({ LPF }, hertz), -3, 0.5);
    },
  );

  test.each(pairWithQuarters(0, 30, 318, 2440).slice(1))(
    'HPF at %d has its cutoff at %d Hz',
    async (HPF, hertz) => {
      expectNear(await measureFilterGain({ HPF }, hertz), -3, 0.5);
    },
  );

  test('LPF falls by 12 dB an octave, and HPF by 6 from as high as 24 kHz', async () => {
    expectNear(await measureFilterGain({ LPF: 0.25 }, 640), -24, 0.5);
    expectNear(await measureFilterGain({ LPF: 0.25 }, 1280), -36, 0.5);
    expectNear(await measureFilterGain({ HPF: 1 }, 3000), -18, 0.5);
    expectNear(await measureFilterGain({ HPF: 1 }, 1500), -24, 0.5);
  });

  test.each(pairWithQuarters(-1, -0.29, 0, 0.29, 1))(
    "PAN at %d is %d of a pad's full pan",
    async (PAN, pan) => {
      const byFader = await renderAudio(
        createRequest({ sound: A4, faders: { PAN } }),
      );
      const byPad = await renderAudio(
        createRequest({ sound: A4, pad: { pan: 16 * pan } }),
      );
      expect(getPeak(subtractSignals(byFader.left, byPad.left))).toBeLessThan(
        1e-6,
      );
      expect(getPeak(subtractSignals(byFader.right, byPad.right))).toBeLessThan(
        1e-6,
      );
    },
  );

  test.each([
    [0.25, 0.04],
    [0.5, 0.18],
    [1, 1.88],
  ])('ATK at %d makes an attack of 64 last %d s', async (ATK, seconds) => {
    const samples = await renderLeft({
      sound: CONSTANT,
      pad: { attack: 64 },
      faders: { ATK },
    });
    expectNear(getGainAt(samples, seconds / 2), 0.5, 0.01);
  });

  test.each([
    [0.25, 0.055],
    [0.5, 0.2],
    [0.75, 1.8],
  ])('REL at %d makes a release of 64 last %d s', async (REL, seconds) => {
    const samples = await renderLeft({
      sound: CONSTANT,
      pad: { playMode: 'key', release: 64 },
      faders: { REL },
    });
    expectNear(findEndSeconds(samples) - 0.125, seconds, seconds / 10);
  });

  test('VEL scales velocity', async () => {
    const samples = await renderLeft({
      sound: CONSTANT,
      events: [createNote(0, { velocity: 64 })],
      faders: { VEL: 0.5 },
    });
    expectNear(toDecibels(getGainAt(samples, 0.1)), -9.9, 0.5);
  });

  test('MOD modulates the pitch in both directions', async () => {
    const samples = await renderLeft({ sound: A4, faders: { MOD: 0.5 } });
    expectNear(measureCents(440, sliceSeconds(samples, 0.04, 0.055)), 50, 5);
    expectNear(measureCents(440, sliceSeconds(samples, 0.13, 0.145)), -50, 5);
  });

  test('neutral positions are the same as faders that never moved', async () => {
    const faders = {
      LVL: 1,
      PTC: 0.5,
      LPF: 1,
      HPF: 0,
      PAN: 0.5,
      TUNE: 0.5,
      MOD: 0,
    };
    expect(
      getPeak(
        subtractSignals(
          await renderLeft({ sound: A4, faders }),
          await renderLeft({ sound: A4 }),
        ),
      ),
    ).toBe(0);
  });
});

describe('automation', () => {
  test.each(FADER_PARAMETERS)(
    '%s settles to the same output as that resting position',
    async name => {
      const scenario: PadScenario = {
        sound: createSine(440, 0.4),
        pad: {
          playMode: 'key',
          attack: 20,
          release: 60,
          timeMode: 'bars',
          stretchBars: 0.25,
        },
        project: { effects: createEffects('Delay', 0.25, 0) },
        output: 'withEffect',
      };
      const note = createNote(TICKS_PER_SECOND, { length: 48 });
      const moved = await renderLeft({
        ...scenario,
        faders: { [name]: 0.2 },
        events: [createFaderPoint(0, name, 0.8), note],
      });
      const restingAt = (position: number) =>
        renderLeft({
          ...scenario,
          faders: { [name]: position },
          events: [note],
        });
      expect(
        getPeak(subtractSignals(moved, await restingAt(26214 / 32767))),
      ).toBeLessThan(1e-5);
      expect(
        getPeak(subtractSignals(moved, await restingAt(0.2))),
      ).toBeGreaterThan(0.05);
    },
  );

  test('a change glides, so it misses a hit on the same tick', async () => {
    const samples = await renderLeft({
      sound: CONSTANT,
      events: [
        createFaderPoint(TICKS_PER_SECOND, 'LVL', 0),
        createNote(TICKS_PER_SECOND),
      ],
    });
    expect(getGainAt(samples, 1.006)).toBeGreaterThan(0.9);
    expectNear(findEndSeconds(samples) - 1, 0.2, 0.1);
  });

  test('pitch automation bends a note that is already sounding', async () => {
    const samples = await renderLeft({
      sound: A4,
      events: [createNote(0), createFaderPoint(96, 'PTC', 1)],
    });
    expectNear(measureCents(440, sliceSeconds(samples, 0.1, 0.5)), 0, 2);
    expectNear(measureCents(440, sliceSeconds(samples, 0.58, 0.62)), 220, 20);
    expectNear(measureCents(440, sliceSeconds(samples, 0.75, 1.2)), 500, 2);
  });

  test('a point holds through repeats, and returns to the resting value in another pattern', async () => {
    const samples = await renderLeft({
      sound: createConstant(6),
      project: {
        patterns: {
          A01: {
            bars: 1,
            events: [
              createNote(0),
              createFaderPoint(TICKS_PER_SECOND, 'LVL', 0.5),
            ],
          },
        },
        scenes: [scene(), scene([2, 2, 2, 2])],
        song: [1, 1, 2],
      },
    });
    expectNear(toDecibels(getGainAt(samples, 2.5)), -11.3, 0.5);
    expectNear(toDecibels(getGainAt(samples, 4.5)), 0, 0.5);
  });

  test.each<[FaderName, number, number]>([
    ['LVL', 0, 1],
    ['LPF', 0, 1],
    ['HPF', 1, 0],
    ['PAN', 1, 0.5],
    ['PTC', 0, 0.5],
    ['TUNE', 0, 0.5],
    ['MOD', 1, 0],
  ])(
    '%s moves to %d and back without a click',
    async (name, target, neutral) => {
      const events = [
        createNote(0),
        createFaderPoint(49, name, target),
        createFaderPoint(203, name, neutral),
      ];
      const samples = await renderLeft({ sound: createSine(60, 2), events });
      expect(getMaxStep(sliceSeconds(samples, 0.1, 1.9))).toBeLessThan(
        0.75 * getClickThreshold(60),
      );
    },
  );
});
