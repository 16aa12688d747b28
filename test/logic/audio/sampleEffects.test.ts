import { createEffect } from '../../../src/music/processing/effects';
import {
  createFloatAudio,
  createFloatSine,
  processAudio,
} from '../../support/audio/floatAudio';
import {
  expectNear,
  findOnsets,
  getAmplitudeAt,
  getGainAt,
  getPeak,
  getRms,
  getSineDecibels,
  measureFrequency,
  sliceSeconds,
  subtractSignals,
  toDecibels,
} from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { AMPLITUDE } from '../../support/audio/tones';

const IMPULSE = createFloatAudio(0.01, time => (time === 0 ? AMPLITUDE : 0));
const CONSTANT = createFloatAudio(0.5, () => AMPLITUDE);

/** The output for a sine, after the effect has settled. */
async function processSine(effect, hertz) {
  return sliceSeconds(
    await processAudio(createFloatSine(hertz, 0.3), effect),
    0.1,
    0.3,
  );
}

describe('EQ', () => {
  test.each([
    [{ lowGain: 5 }, 30, 5],
    [{ lowGain: -12 }, 30, -12],
    [{ lowGain: -12 }, 2000, 0],
    [{ midGain: 5, midFrequency: 500 }, 500, 5],
    [{ midGain: -12, midFrequency: 2000 }, 2000, -12],
    [{ midGain: -12, midFrequency: 2000 }, 60, 0],
    [{ highGain: 5 }, 16000, 5],
    [{ highGain: -12 }, 16000, -12],
    [{ highGain: -12 }, 400, 0],
  ])('%j changes %d Hz by %d dB', async (values, hertz, expected) => {
    const output = await processSine(createEffect('eq', values), hertz);
    expectNear(getSineDecibels(output), expected, 0.1);
  });
});

describe('compressor', () => {
  const compressor = createEffect('compressor', {
    threshold: -18,
    ratio: 4,
    attack: 10,
    release: 100,
    makeUpGain: 0,
  });

  test('reduces 12 dB above the threshold to 3 dB at 4:1', async () => {
    const output = await processAudio(CONSTANT, compressor);
    expectNear(toDecibels(getGainAt(output, 0.4)), -9, 0.05);
  });

  test('applies only the make-up gain below the threshold', async () => {
    const effect = createEffect('compressor', { threshold: -3, makeUpGain: 4 });
    expectNear(getSineDecibels(await processSine(effect, 1000)), 4, 0.01);
  });

  test('passes a transient that is shorter than the attack', async () => {
    expect(getGainAt(await processAudio(CONSTANT, compressor), 0.002)).toBe(1);
  });

  test('recovers gradually after a loud section', async () => {
    const input = createFloatAudio(0.5, time => (time < 0.2 ? 0.5 : 0.05));
    const output = await processAudio(input, compressor);
    expect(getGainAt(output, 0.25)).toBeLessThan(0.06);
    expect(getGainAt(output, 0.45)).toBeCloseTo(0.1, 5);
  });
});

describe('distortion', () => {
  async function measureThirdHarmonic(values) {
    const output = await processSine(createEffect('distortion', values), 200);
    return getAmplitudeAt(600, output) / getAmplitudeAt(200, output);
  }

  test('adds harmonics as the saturation increases', async () => {
    expect(await measureThirdHarmonic({ saturation: 0 })).toBeLessThan(0.03);
    expect(await measureThirdHarmonic({ saturation: 18 })).toBeGreaterThan(0.2);
  });

  test('approaches a square wave with hard clipping', async () => {
    expectNear(
      await measureThirdHarmonic({ saturation: 0, clipping: 30 }),
      1 / 3,
      0.01,
    );
  });
});

describe('octaver', () => {
  test.each([80, 220, 440])('produces the octave below %d Hz', async hertz => {
    const effect = createEffect('octaver', { downLevel: 100, dryLevel: 0 });
    const output = await processSine(effect, hertz);
    expect(getAmplitudeAt(hertz / 2, output)).toBeGreaterThan(0.2);
    expect(getAmplitudeAt(hertz, output)).toBeLessThan(0.01);
  });

  test('produces the octave above', async () => {
    const effect = createEffect('octaver', {
      downLevel: 0,
      upLevel: 100,
      dryLevel: 0,
    });
    expectNear(measureFrequency(await processSine(effect, 220)), 440, 0.5);
  });
});

describe('phaser', () => {
  test('cancels the frequency that its all-pass stages invert', async () => {
    const effect = createEffect('phaser', { depth: 0, feedback: 0 });
    const notchFrequency = 800 * Math.tan(Math.PI / 8);
    expect(
      getSineDecibels(await processSine(effect, notchFrequency)),
    ).toBeLessThan(-40);
  });

  test('sweeps its notch at the rate', async () => {
    const effect = createEffect('phaser', { rate: 2, depth: 85, feedback: 0 });
    const output = await processAudio(createFloatSine(800, 0.5), effect);
    expect(getSineDecibels(sliceSeconds(output, 0.12, 0.13))).toBeLessThan(-25);
    expect(getSineDecibels(sliceSeconds(output, 0.245, 0.255))).toBeGreaterThan(
      -1,
    );
  });
});

describe('chorus', () => {
  test('adds a copy whose pitch alternates around the original', async () => {
    const input = createFloatSine(1000, 0.6);
    const output = await processAudio(
      input,
      createEffect('chorus', { rate: 2, depth: 50, mix: 100 }),
    );
    const copy = subtractSignals(
      output,
      input.channels[0].map(sample => 0.7 * sample),
    );
    expectNear(measureFrequency(sliceSeconds(copy, 0.23, 0.27)), 1037, 2);
    expectNear(measureFrequency(sliceSeconds(copy, 0.48, 0.52)), 963, 2);
  });
});

describe('tremolo', () => {
  test('modulates the gain by the depth at the rate', async () => {
    const output = await processAudio(
      CONSTANT,
      createEffect('tremolo', { rate: 5, depth: 60 }),
    );
    const gains = [0, 0.1, 0.2, 0.3].map(time => getGainAt(output, time));
    expect(gains).toEqual(
      [1, 0.4, 1, 0.4].map(gain => expect.closeTo(gain, 4)),
    );
  });
});

describe('delay', () => {
  test('repeats at the delay time, attenuated by the feedback', async () => {
    const effect = createEffect('delay', {
      time: 100,
      feedback: 50,
      level: 100,
      tail: 0.5,
    });
    const output = await processAudio(IMPULSE, effect);
    const frames = findOnsets(output).slice(0, 4);
    expect(frames).toEqual([0, 4800, 9600, 14400]);
    expect(frames.map(frame => output[frame])).toEqual([0.5, 0.5, 0.25, 0.125]);
  });

  test('fades out a truncated tail', async () => {
    const output = await processAudio(
      CONSTANT,
      createEffect('delay', { feedback: 90, tail: 0.2 }),
    );
    expect(getGainAt(output, 0.6)).toBeGreaterThan(0.3);
    expect(getPeak(output.subarray(-3))).toBeLessThan(0.001);
  });
});

describe('reverb', () => {
  test.each([1, 3])('falls by 60 dB in a decay of %d s', async decay => {
    const burst = createFloatSine(400, 0.01);
    const output = await processAudio(
      burst,
      createEffect('reverb', { decay, tone: 20000, tail: 2 }),
    );
    const change =
      getRms(sliceSeconds(output, 1.2, 1.5)) /
      getRms(sliceSeconds(output, 0.2, 0.5));
    expectNear(toDecibels(change) * decay, -60, 6);
  });

  test('decorrelates the channels of a centred sound', async () => {
    const input = {
      ...IMPULSE,
      channels: [IMPULSE.channels[0], IMPULSE.channels[0]],
    };
    const { channels } = await engine.applyEffect(input, [
      createEffect('reverb'),
    ]);
    const [left, right] = channels.map(samples =>
      sliceSeconds(samples, 0.1, 0.5),
    );
    expect(getRms(subtractSignals(left, right))).toBeGreaterThan(getRms(left));
  });
});

test('a chain that exceeds full scale is normalized instead of clipped', async () => {
  const output = await processAudio(
    createFloatSine(1000, 0.1),
    createEffect('eq', { midGain: 18 }),
  );
  expectNear(toDecibels(getPeak(output)), -0.1, 0.001);
});
