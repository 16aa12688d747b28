import type { Random } from '../../../../bench/harness/random';
import {
  addSignal,
  convertToFrames,
  createNoise,
  drawUniform,
  SYNTHESIS_RATE,
} from './signals';

const { sin, exp, min, PI } = Math;

type Range = [min: number, max: number];

interface DrumModel {
  frequency: Range;
  /** The initial frequency as a multiple of the final one. */
  sweep: Range;
  decaySeconds: Range;
  toneGain: number;
  noiseGain: Range;
  noiseDecaySeconds: Range;
  noiseCutoff: Range;
  getProbability(step: number): number;
}

const CYMBAL = {
  frequency: [0, 0],
  sweep: [1, 1],
  decaySeconds: [0.01, 0.01],
  toneGain: 0,
  noiseGain: [0.15, 0.4],
  noiseCutoff: [3000, 8000],
} satisfies Partial<DrumModel>;

const DRUM_MODELS: Record<string, DrumModel> = {
  kick: {
    frequency: [42, 70],
    sweep: [2, 4],
    decaySeconds: [0.04, 0.14],
    toneGain: 1,
    noiseGain: [0, 0.3],
    noiseDecaySeconds: [0.002, 0.008],
    noiseCutoff: [200, 1500],
    getProbability: step => (step % 8 === 0 ? 1 : 0.12),
  },
  snare: {
    frequency: [160, 260],
    sweep: [1.1, 1.6],
    decaySeconds: [0.02, 0.06],
    toneGain: 0.5,
    noiseGain: [0.4, 0.8],
    noiseDecaySeconds: [0.03, 0.09],
    noiseCutoff: [300, 1500],
    getProbability: step => (step % 8 === 4 ? 1 : 0.08),
  },
  tom: {
    frequency: [90, 200],
    sweep: [1.3, 1.8],
    decaySeconds: [0.06, 0.15],
    toneGain: 0.6,
    noiseGain: [0.05, 0.2],
    noiseDecaySeconds: [0.005, 0.02],
    noiseCutoff: [200, 1000],
    getProbability: () => 0.05,
  },
  closedHat: {
    ...CYMBAL,
    noiseDecaySeconds: [0.008, 0.03],
    getProbability: step => (step % 2 === 0 ? 0.8 : 0.3),
  },
  openHat: {
    ...CYMBAL,
    noiseDecaySeconds: [0.06, 0.2],
    getProbability: step => (step % 4 === 2 ? 0.25 : 0),
  },
};

/** A swept sine plus high-passed noise. */
function synthesizeDrum(random: Random, model: DrumModel) {
  const frequency = drawUniform(random, ...model.frequency);
  const sweep = drawUniform(random, ...model.sweep);
  const decay = drawUniform(random, ...model.decaySeconds);
  const noiseGain = drawUniform(random, ...model.noiseGain);
  const noiseDecay = drawUniform(random, ...model.noiseDecaySeconds);
  const noiseCoefficient =
    1 -
    exp((-2 * PI * drawUniform(random, ...model.noiseCutoff)) / SYNTHESIS_RATE);
  const attack = drawUniform(random, 0.0001, 0.002);
  let phase = 0;
  let lowPassed = 0;
  const samples = createNoise(
    random,
    convertToFrames(8 * Math.max(decay, noiseDecay)),
  );
  for (let i = 0; i < samples.length; i++) {
    const noise = samples[i];
    const time = i / SYNTHESIS_RATE;
    phase +=
      (2 * PI * frequency * (1 + (sweep - 1) * exp(-time / 0.025))) /
      SYNTHESIS_RATE;
    lowPassed += (noise - lowPassed) * noiseCoefficient;
    const tonePart = model.toneGain * sin(phase) * exp(-time / decay);
    const noisePart = noiseGain * (noise - lowPassed) * exp(-time / noiseDecay);
    samples[i] = (tonePart + noisePart) * min(1, time / attack);
  }
  return samples;
}

/** A pattern of sixteenth notes on a random kit, with timing jitter and velocities over 10 dB. */
export function synthesizeDrumTrack(
  random: Random,
  seconds: number,
  beatSeconds: number,
) {
  const kit = Object.values(DRUM_MODELS).map(model => ({
    model,
    sound: synthesizeDrum(random, model),
  }));
  const samples = new Float32Array(convertToFrames(seconds));
  const onsetFrames: number[] = [];
  const stepCount = Math.floor((4 * seconds) / beatSeconds);
  for (let step = 0; step < stepCount; step++) {
    const frame = convertToFrames(
      (step * beatSeconds) / 4 + drawUniform(random, 0, 0.015),
    );
    const drums = kit.filter(
      ({ model }) => random.next() < model.getProbability(step),
    );
    drums.forEach(({ sound }) =>
      addSignal(samples, sound, frame, drawUniform(random, 0.15, 0.5)),
    );
    if (drums.length > 0) {
      onsetFrames.push(frame);
    }
  }
  return { samples, onsetFrames };
}
