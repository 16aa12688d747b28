import type { Random } from '../../../../bench/harness/random';
import { convertToFrames, drawUniform, SYNTHESIS_RATE } from './signals';

// Global look-ups are slow in Jest, and these run for every sample.
const { sin, cos, exp, min, PI } = Math;

const MAX_PARTIAL_COUNT = 16;
const MAX_PARTIAL_FREQUENCY = 9000;
/** -70 dB from the fundamental, which is far below every mix's noise. */
const MIN_PARTIAL_AMPLITUDE = 0.0003;
const RELEASE_LENGTH = convertToFrames(0.02);

export interface Timbre {
  /** Partial n has an amplitude of n ** -rollOff. */
  rollOff: number;
  evenPartialGain: number;
  inharmonicity: number;
  attackSeconds: number;
  decaySeconds: number;
}

export function drawTimbre(
  random: Random,
  envelope: 'plucked' | 'sustained',
): Timbre {
  const isPlucked = envelope === 'plucked';
  return {
    rollOff: drawUniform(random, 0.8, 2),
    evenPartialGain: random.pick([0.1, 0.6, 1, 1.5]),
    inharmonicity: isPlucked ? drawUniform(random, 0, 0.0002) : 0,
    attackSeconds: isPlucked ? 0.004 : drawUniform(random, 0.01, 0.15),
    decaySeconds: isPlucked ? drawUniform(random, 0.4, 1.5) : 20,
  };
}

function getFrequency(pitch: number) {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/** Modifies `samples` in place. */
function applyEnvelope(samples: Float32Array, attackSeconds: number) {
  const attackLength = convertToFrames(attackSeconds);
  const releaseStart = samples.length - RELEASE_LENGTH;
  for (let i = 0; i < samples.length; i++) {
    if (i < attackLength || i > releaseStart) {
      samples[i] *= min(
        i / attackLength,
        (samples.length - i) / RELEASE_LENGTH,
      );
    }
  }
}

/** Additive synthesis. Higher partials decay faster. */
export function synthesizeNote(
  random: Random,
  timbre: Timbre,
  pitch: number,
  seconds: number,
) {
  const samples = new Float32Array(convertToFrames(seconds));
  const partialCount = min(
    MAX_PARTIAL_COUNT,
    MAX_PARTIAL_FREQUENCY / getFrequency(pitch),
  );
  for (let n = 1; n <= partialCount; n++) {
    const frequency =
      n * getFrequency(pitch) * Math.sqrt(1 + timbre.inharmonicity * n * n);
    const angle = (2 * PI * frequency) / SYNTHESIS_RATE;
    const decay = exp(-Math.sqrt(n) / convertToFrames(timbre.decaySeconds));
    const amplitude =
      n ** -timbre.rollOff * (n % 2 ? 1 : timbre.evenPartialGain);
    const phase = 2 * PI * random.next();
    if (amplitude < MIN_PARTIAL_AMPLITUDE) {
      continue;
    }
    // A two-pole resonator generates the decaying sine.
    const feedback = 2 * decay * cos(angle);
    let previous = (amplitude * sin(phase - angle)) / decay;
    let current = amplitude * sin(phase);
    for (let i = 0; i < samples.length; i++) {
      samples[i] += current;
      const next = feedback * current - decay * decay * previous;
      previous = current;
      current = next;
    }
  }
  applyEnvelope(samples, timbre.attackSeconds);
  return samples;
}

/** Uses the Chebyshev recurrence for sin(n * phase). */
function sumHarmonics(amplitudes: number[], phase: number) {
  const feedback = 2 * cos(phase);
  let previous = 0;
  let current = sin(phase);
  let sum = 0;
  for (let i = 0; i < amplitudes.length; i++) {
    sum += amplitudes[i] * current;
    const next = feedback * current - previous;
    previous = current;
    current = next;
  }
  return sum;
}

const VOWEL_FORMANTS = [
  [800, 1150, 2900],
  [400, 1700, 2600],
  [300, 2200, 3000],
  [450, 800, 2830],
  [325, 700, 2530],
];

/** A sung vowel with vibrato, an initial pitch glide and breath noise. */
export function synthesizeVowel(
  random: Random,
  pitch: number,
  seconds: number,
) {
  const frequency = getFrequency(pitch);
  const formants = random.pick(VOWEL_FORMANTS);
  const amplitudes = Array.from({ length: MAX_PARTIAL_COUNT }, (_, index) => {
    const resonance = formants.reduce(
      (sum, formant) =>
        sum + 1 / Math.hypot(1, ((index + 1) * frequency - formant) / 80),
      0,
    );
    return resonance / (index + 1) ** 0.7;
  });
  const vibratoRate = drawUniform(random, 4.5, 6.5);
  const vibratoDepth = drawUniform(random, 0.004, 0.025);
  let phase = 0;
  const samples = new Float32Array(convertToFrames(seconds));
  for (let i = 0; i < samples.length; i++) {
    const time = i / SYNTHESIS_RATE;
    const deviation =
      vibratoDepth * sin(2 * PI * vibratoRate * time) -
      0.04 * exp(-time / 0.03);
    phase += (2 * PI * frequency * (1 + deviation)) / SYNTHESIS_RATE;
    samples[i] = sumHarmonics(amplitudes, phase) + 0.03 * (random.next() - 0.5);
  }
  applyEnvelope(samples, 0.04);
  return samples;
}
