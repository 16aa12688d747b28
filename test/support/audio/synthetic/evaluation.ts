import { seededRandom } from '../../../../bench/harness/random';
import { STEM_NAMES } from '../../../../src/music/processing/analysis';
import { createEffect } from '../../../../src/music/processing/effects';
import { getRms, subtractSignals, sumSignals, toDecibels } from '../measure';
import { engine } from '../renders';
import { synthesizeProgression, synthesizeStems } from './arrangements';
import { synthesizeDrumTrack } from './drums';
import { synthesizeGenreLoop } from './genreLoops';
import { drawGenreProgression } from './genreProgressions';
import { drawProgression, type Anchoring, type Partition } from './harmony';
import {
  addSignal,
  convertToFrames,
  createNoise,
  drawUniform,
  SYNTHESIS_RATE,
} from './signals';

export type KeyMaterial = 'progressions' | 'genre loops';

// Choose no constant on `heldOut`, which the tests and the benchmark use.
const FIRST_SEEDS: Record<Partition, number> = {
  tuning: 1000,
  heldOut: 900000,
};
const KEY_MODES = ['major', 'minor'] as const;
const ONSET_TOLERANCE = convertToFrames(0.005);

function createRandom(partition: Partition, index: number) {
  return seededRandom(FIRST_SEEDS[partition] + index);
}

function createAudio(channels: Float32Array[]) {
  return { sampleRate: SYNTHESIS_RATE, channels };
}

/** Every 24 consecutive indices cover all keys. */
function createKeyExample(
  partition: Partition,
  material: KeyMaterial,
  anchoring: Anchoring,
  index: number,
) {
  const random = createRandom(partition, index);
  const key = index % 12;
  const mode = KEY_MODES[Math.floor(index / 12) % 2];
  const samples =
    material === 'genre loops'
      ? synthesizeGenreLoop(
          random,
          drawGenreProgression(random, partition, key, mode, anchoring),
        )
      : synthesizeProgression(
          random,
          drawProgression(random, partition, key, mode, anchoring),
        );
  return { key, mode, samples };
}

/** The fractions with the correct key and with its relative key, and the mean confidence of correct and wrong results. */
export async function evaluateKeyDetection(
  partition: Partition,
  material: KeyMaterial,
  progressionCount: number,
  anchoring: Anchoring,
) {
  let correctCount = 0;
  let relativeCount = 0;
  let correctConfidenceSum = 0;
  let wrongConfidenceSum = 0;
  for (let index = 0; index < progressionCount; index++) {
    const { key, mode, samples } = createKeyExample(
      partition,
      material,
      anchoring,
      index,
    );
    const detected = await engine.detectKey(createAudio([samples]));
    const relativeKey = (key + (mode === 'major' ? 9 : 3)) % 12;
    if (detected.key === key && detected.mode === mode) {
      correctCount++;
      correctConfidenceSum += detected.confidence;
    } else {
      wrongConfidenceSum += detected.confidence;
    }
    if (detected.key === relativeKey && detected.mode !== mode) {
      relativeCount++;
    }
  }
  return {
    correct: correctCount / progressionCount,
    relative: relativeCount / progressionCount,
    correctConfidence: correctConfidenceSum / correctCount,
    wrongConfidence: wrongConfidenceSum / (progressionCount - correctCount),
  };
}

/** Scores every detected onset, whatever its strength. Every second loop has reverb. */
export async function evaluateOnsetDetection(
  partition: Partition,
  loopCount: number,
) {
  let expectedCount = 0;
  let detectedCount = 0;
  let matchCount = 0;
  for (let index = 0; index < loopCount; index++) {
    const random = createRandom(partition, index);
    const { samples, onsetFrames } = synthesizeDrumTrack(
      random,
      4,
      60 / drawUniform(random, 75, 175),
    );
    addSignal(samples, createNoise(random, samples.length), 0, 0.001);
    const effects =
      index % 2
        ? [createEffect('reverb', { decay: 0.8, level: 25, tail: 0 })]
        : [];
    const onsets = await engine.detectOnsets(
      await engine.applyEffect(createAudio([samples]), effects),
    );
    expectedCount += onsetFrames.length;
    detectedCount += onsets.length;
    matchCount += onsetFrames.filter(expected =>
      onsets.some(({ frame }) => Math.abs(frame - expected) <= ONSET_TOLERANCE),
    ).length;
  }
  return {
    recall: matchCount / expectedCount,
    precision: matchCount / detectedCount,
  };
}

/** The signal-to-distortion ratio in decibels, over all channels. */
function measureSdr(
  reference: readonly Float32Array[],
  estimate: readonly Float32Array[],
) {
  const errors = reference.map((samples, channel) =>
    subtractSignals(samples, estimate[channel]),
  );
  return toDecibels(
    Math.hypot(...reference.map(getRms)) / Math.hypot(...errors.map(getRms)),
  );
}

/** Each stem's mean SDR, and its mean gain over using the mix as the estimate. */
export async function evaluateStemExtraction(
  partition: Partition,
  mixCount: number,
  layout: 'stereo' | 'mono',
) {
  const scores = STEM_NAMES.map(name => ({ name, sdr: 0, sdrGain: 0 }));
  for (let index = 0; index < mixCount; index++) {
    const random = createRandom(partition, index);
    const chords = drawProgression(
      random,
      partition,
      random.integer(0, 11),
      random.pick(KEY_MODES),
    );
    const stems = synthesizeStems(random, chords.slice(0, 4));
    const references = STEM_NAMES.map(name =>
      layout === 'mono' ? [sumSignals(stems[name])] : stems[name],
    );
    const mix = references[0].map((_, channel) =>
      sumSignals(references.map(channels => channels[channel])),
    );
    const estimates = await engine.extractStems(createAudio(mix));
    scores.forEach((score, stemIndex) => {
      const sdr = measureSdr(
        references[stemIndex],
        estimates[score.name].channels,
      );
      score.sdr += sdr / mixCount;
      score.sdrGain +=
        (sdr - measureSdr(references[stemIndex], mix)) / mixCount;
    });
  }
  return scores;
}
