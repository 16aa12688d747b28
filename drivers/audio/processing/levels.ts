import { measureAudioPeak } from '../../../src/formats/pcm/encodeSound';
import { convertDecibelsToGain } from '../../../src/music/curves';
import {
  allocateChannels,
  getFrameCount,
  type FloatAudio,
} from '../../../src/music/floatAudio';
import {
  getAudioFormat,
  NORMALIZED_PEAK_DECIBELS,
  type AudioFormat,
} from '../../../src/music/processing/operations';
import type { Steps } from '../../../src/types/work';
import { mixInputs } from '../kernels/mix';
import { forEachBlock } from './forEachBlock';

export function allocateAudio({
  sampleRate,
  channelCount,
  frameCount,
}: AudioFormat): FloatAudio {
  return { sampleRate, channels: allocateChannels(channelCount, frameCount) };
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

/** Four samples per iteration halve the time in V8. */
function scaleSamples(
  target: Float32Array,
  source: Float32Array,
  gain: number,
): void {
  const frameCount = target.length;
  let i = 0;
  for (; i + 4 <= frameCount; i += 4) {
    target[i] = source[i] * gain;
    target[i + 1] = source[i + 1] * gain;
    target[i + 2] = source[i + 2] * gain;
    target[i + 3] = source[i + 3] * gain;
  }
  for (; i < frameCount; i++) {
    target[i] = source[i] * gain;
  }
}

interface NormalizeOptions {
  /** Overwrites `audio` instead of allocating the result. */
  isInPlace: boolean;
  /** If the peak is at most this, `audio` is returned unchanged. */
  minPeak?: number;
}

/** Scales to `NORMALIZED_PEAK_DECIBELS`. */
export function* normalizeAudio(
  audio: FloatAudio,
  { isInPlace, minPeak = 0 }: NormalizeOptions,
): Steps<FloatAudio> {
  const peak = yield* measureAudioPeak(audio);
  if (peak <= minPeak) {
    return audio;
  }
  const gain = convertDecibelsToGain(NORMALIZED_PEAK_DECIBELS) / peak;
  const output = isInPlace ? audio : allocateAudio(getAudioFormat(audio));
  yield* forEachBlock(getFrameCount(audio), (from, to) =>
    audio.channels.forEach((samples, channel) =>
      scaleSamples(
        output.channels[channel].subarray(from, to),
        samples.subarray(from, to),
        gain,
      ),
    ),
  );
  return output;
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
