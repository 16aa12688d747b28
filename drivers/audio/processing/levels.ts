import { measureAudioPeak } from '../../../src/formats/pcm/encodeSound';
import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import {
  NORMALIZED_PEAK_DECIBELS,
  type AudioFormat,
} from '../../../src/music/processing/operations';
import { stepsBetween } from '../../../src/types/steps';
import type { Steps } from '../../../src/types/work';
import { mixInputs } from '../kernels/mix';
import { forEachBlock } from './forEachBlock';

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

/** Scales `audio` in place to `NORMALIZED_PEAK_DECIBELS` if its peak exceeds `minPeak`. */
export function* normalizeAudio(
  audio: FloatAudio,
  minPeak = 0,
): Steps<FloatAudio> {
  const frameCount = getFrameCount(audio);
  const peak = yield* measureAudioPeak(audio);
  if (peak <= minPeak) {
    return audio;
  }
  const gain = convertDecibelsToGain(NORMALIZED_PEAK_DECIBELS) / peak;
  yield* forEachBlock(frameCount, (from, to) => {
    for (const samples of audio.channels) {
      const block = samples.subarray(from, to);
      mixSignals(block, [block, gain]);
    }
  });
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
