import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import {
  NORMALIZED_PEAK_DECIBELS,
  type AudioFormat,
} from '../../../src/music/processing/operations';
import type { Steps } from '../../../src/types/work';
import { mixInputs } from '../kernels/mix';
import { forEachBlock, scaleProgress } from './steps';

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function allocateAudio({
  sampleRate,
  channelCount,
  frameCount,
}: AudioFormat): FloatAudio {
  const channels = Array.from(
    { length: channelCount },
    () => new Float32Array(frameCount),
  );
  return { sampleRate, channels };
}

/** Sets `target` to the weighted sum of `inputs`. Only the first input may be `target` itself. */
export function mixSignals(
  target: Float32Array,
  ...inputs: [samples: Float32Array, gain: number][]
): void {
  mixInputs(
    target,
    0,
    target.length,
    inputs.map(([samples, gain]) => ({ samples, offset: 0, gain, slope: 0 })),
  );
}

function findPeak(samples: Float32Array): number {
  const frameCount = samples.length;
  // Comparing squares avoids a `Math.abs` call per sample, which is slow on Hermes.
  let maxSquare = 0;
  for (let i = 0; i < frameCount; i++) {
    const sample = samples[i];
    if (sample * sample > maxSquare) {
      maxSquare = sample * sample;
    }
  }
  return Math.sqrt(maxSquare);
}

export function* measurePeak(audio: FloatAudio): Steps<number> {
  let peak = 0;
  yield* forEachBlock(getFrameCount(audio), (from, to) => {
    for (const samples of audio.channels) {
      peak = Math.max(peak, findPeak(samples.subarray(from, to)));
    }
  });
  return peak;
}

/** Scales `audio` in place to `NORMALIZED_PEAK_DECIBELS` if its peak exceeds `minPeak`. */
export function* normalizeAudio(
  audio: FloatAudio,
  minPeak = 0,
): Steps<FloatAudio> {
  const frameCount = getFrameCount(audio);
  const peak = yield* scaleProgress(measurePeak(audio), 0, 0.5);
  if (peak <= minPeak) {
    return audio;
  }
  const gain = convertDecibelsToGain(NORMALIZED_PEAK_DECIBELS) / peak;
  const scaling = forEachBlock(frameCount, (from, to) => {
    for (const samples of audio.channels) {
      const block = samples.subarray(from, to);
      mixSignals(block, [block, gain]);
    }
  });
  yield* scaleProgress(scaling, 0.5, 1);
  return audio;
}

/** Averages the channels. Mono `audio` is returned without a copy. */
export function* mixToMono(audio: FloatAudio): Steps<FloatAudio> {
  if (audio.channels.length === 1) {
    return audio;
  }
  const [left, right] = audio.channels;
  const mono = new Float32Array(left.length);
  yield* forEachBlock(mono.length, (from, to) =>
    mixSignals(
      mono.subarray(from, to),
      [left.subarray(from, to), 0.5],
      [right.subarray(from, to), 0.5],
    ),
  );
  return { sampleRate: audio.sampleRate, channels: [mono] };
}
