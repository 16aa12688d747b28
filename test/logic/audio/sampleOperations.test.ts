import fc from 'fast-check';
import {
  createEffect,
  EFFECT_KINDS,
  listEffectFields,
  setEffectValue,
} from '../../../src/music/processing/effects';
import {
  getAudioFormat,
  getOutputFormat,
} from '../../../src/music/processing/operations';
import { CHAIN_PRESETS } from '../../../src/music/processing/presets';
import { createFloatSine, processAudio } from '../../support/audio/floatAudio';
import {
  getPeak,
  getRms,
  subtractSignals,
  toDecibels,
} from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';

function createAudio(channels, sampleRate = 48000) {
  return {
    sampleRate,
    channels: channels.map(samples => Float32Array.from(samples)),
  };
}

async function processChannels(channels, ...operations) {
  const output = await engine.applyEffect(createAudio(channels), operations);
  return output.channels.map(samples => [...samples]);
}

test('crop keeps the range without its end frame', async () => {
  expect(
    await processChannels([[1, 2, 3, 4]], { kind: 'crop', from: 1, to: 3 }),
  ).toEqual([[2, 3]]);
});

test('reverse mirrors a sound of several blocks', async () => {
  const ramp = Array.from({ length: 9000 }, (_, index) => index);
  expect(await processChannels([ramp], { kind: 'reverse' })).toEqual([
    ramp.toReversed(),
  ]);
});

test('mono averages the channels', async () => {
  expect(
    await processChannels(
      [
        [1, 0.5],
        [0, 1],
      ],
      { kind: 'mono' },
    ),
  ).toEqual([[0.5, 0.75]]);
});

test('normalize applies one gain that brings the louder channel to -0.1 dBFS', async () => {
  const [[left], [right]] = await processChannels([[0.1], [-0.2]], {
    kind: 'normalize',
  });
  expect(toDecibels(-right)).toBeCloseTo(-0.1, 4);
  expect(left).toBeCloseTo(-right / 2, 6);
});

test('normalize leaves silence unchanged', async () => {
  expect(await processChannels([[0, 0]], { kind: 'normalize' })).toEqual([
    [0, 0],
  ]);
});

test('operations apply in order', async () => {
  expect(
    await processChannels(
      [[1, 2, 3]],
      { kind: 'reverse' },
      { kind: 'crop', from: 0, to: 1 },
    ),
  ).toEqual([[3]]);
});

test.each(CHAIN_PRESETS)(
  'the $name preset changes a tone without clipping',
  async ({ effects }) => {
    const input = createFloatSine(220, 0.2, 16000);
    const output = await processAudio(input, ...effects);
    expect(getRms(subtractSignals(output, input.channels[0]))).toBeGreaterThan(
      0.01,
    );
    expect(getPeak(output)).toBeLessThanOrEqual(1);
  },
);

test.each([
  [{ kind: 'resample', sampleRate: 0 }, 'resample.sampleRate'],
  [{ kind: 'crop', from: -1, to: 5 }, 'crop.from'],
  [{ kind: 'repitch', octaves: 0.5 }, 'repitch.octaves'],
  [setEffectValue(createEffect('delay'), 'feedback', NaN), 'delay.feedback'],
])('%j is rejected', async (operation, parameterName) => {
  await expect(processChannels([[0]], operation)).rejects.toThrow(
    parameterName,
  );
});

test('progress increases to 1 across a chain', async () => {
  const reports = [];
  await engine.applyEffect(
    createFloatSine(220, 0.3),
    [{ kind: 'normalize' }, createEffect('chorus')],
    { onProgress: progress => reports.push(progress) },
  );
  expect(reports).toEqual(reports.toSorted((a, b) => a - b));
  expect(reports[0]).toBeLessThan(0.1);
  expect(reports.at(-1)).toBe(1);
});

test('an abort stops processing after the current block', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const result = engine.applyEffect(
    createFloatSine(220, 0.3),
    [createEffect('reverb')],
    { signal: controller.signal, onProgress },
  );
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

describe('any chain', () => {
  const sampleRates = fc.constantFrom(3000, 8000, 11719, 12000);
  const extremeEffects = EFFECT_KINDS.map(kind => {
    const entries = listEffectFields(createEffect(kind)).map(
      ({ name, min, max }) => [
        name,
        fc.constantFrom(min, name === 'tail' ? 0.1 : max),
      ],
    );
    return fc.record({
      kind: fc.constant(kind),
      values: fc.record(Object.fromEntries(entries)),
    });
  });
  const chains = fc.array(
    fc.oneof(
      fc.constantFrom('normalize', 'reverse', 'mono').map(kind => ({ kind })),
      fc
        .tuple(fc.nat(50), fc.nat(500))
        .map(([from, length]) => ({ kind: 'crop', from, to: from + length })),
      sampleRates.map(sampleRate => ({ kind: 'resample', sampleRate })),
      fc.nat(2).map(octaves => ({ kind: 'repitch', octaves })),
      ...extremeEffects,
    ),
    { maxLength: 4 },
  );
  const sounds = fc
    .tuple(
      fc.array(fc.float({ min: -1, max: 1, noNaN: true }), {
        maxLength: 400,
        size: 'max',
      }),
      fc.boolean(),
      sampleRates,
    )
    .map(([samples, isStereo, sampleRate]) =>
      createAudio(
        isStereo ? [samples, samples.toReversed()] : [samples],
        sampleRate,
      ),
    );
  const assertProperty = predicate =>
    fc.assert(fc.asyncProperty(sounds, chains, predicate), {
      seed: 11,
      numRuns: 60,
    });

  test('has the predicted format', () =>
    assertProperty(async (audio, chain) => {
      const output = await engine.applyEffect(audio, chain);
      expect(getAudioFormat(output)).toEqual(
        getOutputFormat(getAudioFormat(audio), chain),
      );
    }));

  test('produces finite samples', () =>
    assertProperty(async (audio, chain) => {
      const { channels } = await engine.applyEffect(audio, chain);
      expect(channels.every(samples => samples.every(Number.isFinite))).toBe(
        true,
      );
    }));

  test('neither modifies nor aliases its input', () =>
    assertProperty(async (audio, chain) => {
      const original = audio.channels.join();
      const { channels } = await engine.applyEffect(audio, chain);
      channels.forEach(samples => samples.fill(2));
      expect(audio.channels.join()).toBe(original);
    }));
});
