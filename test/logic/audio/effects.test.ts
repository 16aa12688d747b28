import { EFFECT_NAMES } from '../../../src/music/effects';
import { byGroup } from '../../../src/music/groups';
import type { Effects } from '../../../src/music/project';
import type { Sound } from '../../../src/music/sound';
import type { RenderOutput } from '../../../src/services/AudioEngine';
import {
  sliceSeconds,
  measureCents,
  toDecibels,
  subtractSignals,
  findEndSeconds,
  expectNear,
  getGainAt,
  getMaxStep,
  findOnsets,
  getPeak,
  getRms,
  getSineDecibels,
  getClickThreshold,
  getAmplitudeAt,
  sumSignals,
} from '../../support/audio/measure';
import {
  createEffects,
  createNote,
  renderLeft,
  TICKS_PER_SECOND,
} from '../../support/audio/renders';
import {
  SAMPLE_RATE,
  createSine,
  getSineSample,
  createSound,
  createConstant,
} from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';

const IMPULSE = createConstant(0.008);

function renderEffect(
  effects: Effects,
  sound: Sound,
  output: RenderOutput = 'withEffect',
  FX = 1,
) {
  return renderLeft({ sound, faders: { FX }, project: { effects }, output });
}

describe('the send', () => {
  test.each(EFFECT_NAMES.slice(1))(
    '%s: the dry render and the return sum to the whole',
    async name => {
      const render = (output: RenderOutput) =>
        renderEffect(
          createEffects(name, 0.7),
          createSine(300, 0.5),
          output,
          0.6,
        );
      const added = await render('effectReturn');
      const sum = sumSignals([await render('dry'), added]);
      expect(getPeak(added)).toBeGreaterThan(0.02);
      expect(
        getPeak(subtractSignals(sum, await render('withEffect'))),
      ).toBeLessThan(1e-6);
    },
  );

  test('FX sets how much reaches the effect, and a group is dry until it is moved', async () => {
    const effects = createEffects('Delay', 0.5, 0);
    expect(
      getPeak(await renderEffect(effects, IMPULSE, 'effectReturn', 0.25)),
    ).toBeCloseTo(0.125);
    expect(
      getPeak(
        await renderLeft({
          sound: IMPULSE,
          project: { effects },
          output: 'effectReturn',
        }),
      ),
    ).toBe(0);
  });
});

describe('delay', () => {
  test.each([
    [0.25, 0.059],
    [0.5, 0.184],
    [0.75, 0.384],
    [1, 0.657],
  ])(
    'X at %d repeats after %d s, 6.5 dB lower each time',
    async (x, seconds) => {
      const samples = await renderEffect(
        createEffects('Delay', x, 0.5),
        IMPULSE,
        'effectReturn',
      );
      const [first, second] = findOnsets(samples);
      expectNear(first / SAMPLE_RATE, seconds, seconds / 10);
      expectNear(
        toDecibels(samples[second + 300] / samples[first + 300]),
        -6.5,
        0.5,
      );
    },
  );

  test('at full feedback it does not decay, but the render still ends, with a fade', async () => {
    const samples = await renderEffect(
      createEffects('Delay', 0.25, 1),
      createSine(50, 0.04),
    );
    expect(getPeak(sliceSeconds(samples, 15, 16))).toBeCloseTo(0.5);
    expect(findEndSeconds(samples)).toBeLessThan(30);
    expect(Math.abs(samples[samples.length - 1])).toBeLessThan(0.001);
  });
});

describe('reverb', () => {
  test.each([
    [0, 1],
    [0.25, 1.3],
    [0.5, 1.65],
    [0.75, 2.6],
    [1, 4.2],
  ])('X at %d falls by 60 dB in %d s', async (x, seconds) => {
    const samples = await renderEffect(
      createEffects('Reverb', x),
      createSine(400, 0.005),
      'effectReturn',
    );
    const getLevelAt = (part: number) =>
      toDecibels(
        getRms(sliceSeconds(samples, part * seconds, (part + 0.2) * seconds)),
      );
    expectNear(2 * (getLevelAt(0.1) - getLevelAt(0.6)), 60, 6);
  });

  test('Y goes from dark to bright', async () => {
    const measureTreble = async (y: number) =>
      getRms(
        sliceSeconds(
          await renderEffect(
            createEffects('Reverb', 0.5, y),
            createSine(5000, 0.05),
          ),
          0.2,
          0.6,
        ),
      );
    expect(
      toDecibels((await measureTreble(1)) / (await measureTreble(0))),
    ).toBeGreaterThan(20);
  });
});

describe('filter', () => {
  test.each([
    [0, 0.5, 50, 0],
    [0, 0.5, 400, -36],
    [0.25, 0, 5500, -6],
    [0.25, 0.5, 5500, 0],
    [0.25, 1, 5500, 15.6],
    [0.5, 1, 50, 0],
    [0.5, 1, 15000, 0],
    [0.75, 0, 9000, -6],
    [0.75, 0.5, 1000, -40.3],
  ])('X %d and Y %d pass %d Hz at %d dB', async (x, y, hertz, expected) => {
    const samples = await renderEffect(
      createEffects('Filter', x, y),
      createSine(hertz, 0.6),
    );
    expectNear(getSineDecibels(sliceSeconds(samples, 0.3, 0.5)), expected, 0.5);
  });
});

test('distortion adds harmonics with X, and keeps the high ones with Y', async () => {
  const measureHarmonic = async (hertz: number, x: number, y: number) =>
    getAmplitudeAt(
      hertz,
      sliceSeconds(
        await renderEffect(
          createEffects('Distortion', x, y),
          createSine(500, 0.3),
        ),
        0.1,
        0.2,
      ),
    );
  expect(await measureHarmonic(1500, 1, 1)).toBeGreaterThan(
    5 * (await measureHarmonic(1500, 0, 1)),
  );
  expect(await measureHarmonic(5500, 1, 1)).toBeGreaterThan(
    3 * (await measureHarmonic(5500, 1, 0)),
  );
});

test('chorus detunes by its depth', async () => {
  const measureDetune = async (x: number) =>
    Math.abs(
      measureCents(
        1000,
        sliceSeconds(
          await renderEffect(
            createEffects('Chorus', x, 0),
            createSine(1000, 1),
            'effectReturn',
          ),
          0.6,
          0.8,
        ),
      ),
    );
  expect(await measureDetune(0)).toBeLessThan(1);
  expect(await measureDetune(1)).toBeGreaterThan(30);
});

test('the phaser sweeps a notch across a tone', async () => {
  const samples = await renderEffect(
    createEffects('Phaser', 0.5, 0),
    createSine(500, 2),
  );
  const levels = Array.from({ length: 150 }, (_, i) =>
    getSineDecibels(sliceSeconds(samples, 0.1 + i / 100, 0.11 + i / 100)),
  );
  expect(Math.min(...levels)).toBeLessThan(-20);
  expect(Math.max(...levels)).toBeGreaterThan(-1);
});

test('the compressor reduces the dynamic range, faster with Y', async () => {
  const sound = createSound(
    2,
    time => getSineSample(500, time) * (time < 1 ? 0.1 : 1),
  );
  const slow = await renderEffect(createEffects('Compressor', 1, 0), sound);
  const fast = await renderEffect(createEffects('Compressor', 1, 1), sound);
  expect(
    getSineDecibels(sliceSeconds(fast, 1.5, 1.9)) -
      getSineDecibels(sliceSeconds(fast, 0.5, 0.9)),
  ).toBeLessThan(10);
  expect(getPeak(sliceSeconds(slow, 1, 1.01))).toBeGreaterThan(
    1.5 * getPeak(sliceSeconds(fast, 1.002, 1.01)),
  );
});

describe('sidechain', () => {
  function renderDucked(length: number, shape: number, isDucked = true) {
    const groups = byGroup(group => ({
      ducked: isDucked && group === 'A',
      triggers: group === 'B' ? [2] : [],
    }));
    return renderLeft({
      sound: createConstant(2),
      pads: [{ group: 'A', pad: 1 }],
      project: {
        effects: {
          ...createEffects('Off'),
          sidechain: { length, shape, groups },
        },
        pads: padsWith({
          A: { 1: { slot: 1 } },
          B: { 1: { slot: 1 }, 2: { slot: 1 } },
        }),
        patterns: {
          A01: { bars: 1, events: [createNote(0)] },
          B01: {
            bars: 1,
            events: [createNote(48), createNote(TICKS_PER_SECOND, { pad: 2 })],
          },
        },
      },
    });
  }

  test.each([
    [0.25, 0.18],
    [0.5, 0.35],
  ])(
    'length %d recovers in %d s from a muted trigger',
    async (length, seconds) => {
      const samples = sliceSeconds(await renderDucked(length, 0.5), 0, 1.9);
      expectNear(
        findEndSeconds(samples.map(sample => 0.5 - sample)) - 1,
        seconds,
        seconds / 10,
      );
      expect(getMaxStep(samples)).toBeLessThan(getClickThreshold(1));
    },
  );

  test.each([
    [0.25, -10],
    [0.5, -Infinity],
    [1, -Infinity],
  ])('shape %d ducks to %d dB', async (shape, expected) => {
    expect(getGainAt(await renderDucked(0.5, shape), 1.005)).toBeCloseTo(
      10 ** (expected / 20),
    );
  });

  test('other pads do not duck, and other groups are not ducked', async () => {
    expect(getGainAt(await renderDucked(0.5, 1), 0.26)).toBe(1);
    expect(getGainAt(await renderDucked(0.5, 1, false), 1.01)).toBe(1);
  });
});

describe('for a speaker', () => {
  const sound = createSine(100, 1);
  const loud = {
    sound,
    project: {
      pads: padsWith({
        A: { 1: { slot: 1, volume: 200 }, 2: { slot: 1, volume: 200 } },
      }),
    },
    events: [createNote(0), createNote(0, { pad: 2 })],
  };

  test('a loud mix is turned down, not clipped, while its dry render stays linear', async () => {
    const samples = await renderLeft({ ...loud, output: 'speaker' });
    const settled = sliceSeconds(samples, 0.1, 0.9);
    expect(getPeak(await renderLeft(loud))).toBeCloseTo(10 ** (7.5 / 20));
    expect(getPeak(samples)).toBeLessThan(1);
    expect(
      toDecibels(getAmplitudeAt(300, settled) / getAmplitudeAt(100, settled)),
    ).toBeLessThan(-40);
  });

  test('a quiet mix is untouched', async () => {
    expect(
      getPeak(
        subtractSignals(
          await renderLeft({ sound, output: 'speaker' }),
          await renderLeft({ sound }),
        ),
      ),
    ).toBe(0);
  });
});
