import { AMPLITUDE, SAMPLE_RATE } from './tones';

// Jest makes each look-up of a global slow, and these run for every sample.
const { abs, max } = Math;

export function sliceSeconds(samples: Float32Array, from: number, to: number) {
  return samples.subarray(
    Math.round(from * SAMPLE_RATE),
    Math.round(to * SAMPLE_RATE),
  );
}

export function toDecibels(gain: number) {
  return 20 * Math.log10(gain);
}

/** The gain applied to a `createConstant` sound. */
export function getGainAt(samples: Float32Array, seconds: number) {
  return samples[Math.round(seconds * SAMPLE_RATE)] / AMPLITUDE;
}

export function getPeak(samples: Float32Array) {
  return samples.reduce((highest, sample) => max(highest, abs(sample)), 0);
}

export function getRms(samples: Float32Array) {
  let energy = 0;
  for (let i = 0; i < samples.length; i++) {
    energy += samples[i] * samples[i];
  }
  return Math.sqrt(energy / samples.length);
}

/** The gain applied to a `createSine` sound. */
export function getSineDecibels(samples: Float32Array) {
  return toDecibels((getRms(samples) * Math.SQRT2) / AMPLITUDE);
}

/** The amplitude of the component at `hertz`. */
export function getAmplitudeAt(hertz: number, samples: Float32Array) {
  const radiansPerFrame = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const correlate = (wave: (angle: number) => number) =>
    samples.reduce(
      (sum, sample, i) => sum + sample * wave(radiansPerFrame * i),
      0,
    );
  return (
    (2 * Math.hypot(correlate(Math.sin), correlate(Math.cos))) / samples.length
  );
}

/** Measured from the rising zero crossings. */
export function measureFrequency(
  samples: Float32Array,
  sampleRate = SAMPLE_RATE,
) {
  const crossings: number[] = [];
  for (let i = 1; i < samples.length; i++) {
    if (samples[i - 1] < 0 && samples[i] >= 0) {
      crossings.push(i - samples[i] / (samples[i] - samples[i - 1]));
    }
  }
  const cycles = crossings.length - 1;
  return (cycles * sampleRate) / (crossings[cycles] - crossings[0]);
}

export function measureCents(
  hertz: number,
  samples: Float32Array,
  rate = SAMPLE_RATE,
) {
  return 1200 * Math.log2(measureFrequency(samples, rate) / hertz);
}

/** The frames at which sound follows true silence. */
export function findOnsets(samples: Float32Array, before = 0) {
  const onsets: number[] = [];
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] !== 0 && (i === 0 ? before : samples[i - 1]) === 0) {
      onsets.push(i);
    }
  }
  return onsets;
}

/** When the last sound ends, in seconds. */
export function findEndSeconds(samples: Float32Array) {
  return (
    (samples.findLastIndex(sample => abs(sample) > 1e-6) + 1) / SAMPLE_RATE
  );
}

/** The largest difference between consecutive samples. */
export function getMaxStep(samples: Float32Array) {
  return getPeak(subtractSignals(samples.subarray(1), samples.subarray(0, -1)));
}

/** The largest step of a test sine at `hertz` during a 5 ms fade. */
export function getClickThreshold(hertz: number) {
  return (AMPLITUDE * (2 * Math.PI * hertz + 1 / 0.005)) / SAMPLE_RATE;
}

/** Shorter arrays count as silent after their end. */
export function sumSignals(parts: Float32Array[]) {
  const sum = new Float32Array(max(...parts.map(part => part.length)));
  for (const part of parts) {
    for (let i = 0; i < part.length; i++) {
      sum[i] += part[i];
    }
  }
  return sum;
}

export function subtractSignals(a: Float32Array, b: Float32Array) {
  return sumSignals([a, b.map(sample => -sample)]);
}

export function expectNear(
  actual: number,
  expected: number,
  tolerance: number,
) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
