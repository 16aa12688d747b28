import { LEVEL, RATE } from './tones';

// Jest makes each look-up of a global slow, and these run for every sample.
const { abs, max } = Math;

export function between(samples: Float32Array, from: number, to: number) {
  return samples.subarray(Math.round(from * RATE), Math.round(to * RATE));
}

export function decibels(gain: number) {
  return 20 * Math.log10(gain);
}

/** Of a steady test tone. */
export function gainAt(samples: Float32Array, seconds: number) {
  return samples[Math.round(seconds * RATE)] / LEVEL;
}

export function peak(samples: Float32Array) {
  return samples.reduce((highest, sample) => max(highest, abs(sample)), 0);
}

export function rms(samples: Float32Array) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** Of a sine test tone, in decibels. */
export function sineGain(samples: Float32Array) {
  return decibels((rms(samples) * Math.SQRT2) / LEVEL);
}

/** The height of one frequency among others. */
export function strengthOf(hertz: number, samples: Float32Array) {
  const turn = (2 * Math.PI * hertz) / RATE;
  const along = (wave: (angle: number) => number) =>
    samples.reduce((sum, sample, i) => sum + sample * wave(turn * i), 0);
  return (2 * Math.hypot(along(Math.sin), along(Math.cos))) / samples.length;
}

/** By the rising zero crossings. */
export function frequencyOf(samples: Float32Array, sampleRate = RATE) {
  const crossings: number[] = [];
  for (let i = 1; i < samples.length; i++) {
    if (samples[i - 1] < 0 && samples[i] >= 0) {
      crossings.push(i - samples[i] / (samples[i] - samples[i - 1]));
    }
  }
  const cycles = crossings.length - 1;
  return (cycles * sampleRate) / (crossings[cycles] - crossings[0]);
}

export function centsFrom(hertz: number, samples: Float32Array, rate = RATE) {
  return 1200 * Math.log2(frequencyOf(samples, rate) / hertz);
}

/** The frames at which sound follows true silence. */
export function onsetsOf(samples: Float32Array, before = 0) {
  const onsets: number[] = [];
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] !== 0 && (i === 0 ? before : samples[i - 1]) === 0) {
      onsets.push(i);
    }
  }
  return onsets;
}

/** When the last sound ends, in seconds. */
export function endOf(samples: Float32Array) {
  return (samples.findLastIndex(sample => abs(sample) > 1e-6) + 1) / RATE;
}

/** The largest jump between neighbours. A click is one that the sound itself cannot make. */
export function largestStep(samples: Float32Array) {
  return peak(difference(samples.subarray(1), samples.subarray(0, -1)));
}

/** The largest step of a test sine, with room for the quickest fade on top. */
export function smoothStep(hertz: number) {
  return (LEVEL * (2 * Math.PI * hertz + 1 / 0.005)) / RATE;
}

/** Shorter arrays count as silent after their end. */
export function sumOf(parts: Float32Array[]) {
  const sum = new Float32Array(max(...parts.map(part => part.length)));
  for (const part of parts) {
    for (let i = 0; i < part.length; i++) {
      sum[i] += part[i];
    }
  }
  return sum;
}

export function difference(a: Float32Array, b: Float32Array) {
  return sumOf([a, b.map(sample => -sample)]);
}

export function expectNear(actual: number, wanted: number, margin: number) {
  expect(actual).toBeGreaterThanOrEqual(wanted - margin);
  expect(actual).toBeLessThanOrEqual(wanted + margin);
}
