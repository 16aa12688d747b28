import type { FloatAudio } from '../../../src/music/floatAudio';
import type { AudioOperation } from '../../../src/music/processing/operations';
import { engine } from './renders';
import { getSineSample, SAMPLE_RATE } from './tones';

export function createFloatAudio(
  seconds: number,
  getSample: (time: number, channel: number) => number,
  { sampleRate = SAMPLE_RATE, channelCount = 1 } = {},
): FloatAudio {
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    new Float32Array(Math.round(seconds * sampleRate)).map((_sample, frame) =>
      getSample(frame / sampleRate, channel),
    ),
  );
  return { sampleRate, channels };
}

export function createFloatSine(
  hertz: number,
  seconds: number,
  sampleRate = SAMPLE_RATE,
) {
  return createFloatAudio(seconds, time => getSineSample(hertz, time), {
    sampleRate,
  });
}

/** Returns the first channel of the result. */
export async function processAudio(
  audio: FloatAudio,
  ...operations: AudioOperation[]
) {
  return (await engine.applyEffect(audio, operations)).channels[0];
}
