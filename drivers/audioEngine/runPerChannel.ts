import { getFrameCount, type FloatAudio } from '../../src/music/floatAudio';
import type { AudioOperation } from '../../src/music/processing/operations';
import type { Frames } from '../../src/types/units';
import type { WorkOptions } from '../../src/types/work';
import type { WorkRunner } from '../work/WorkRunner';
import { runOperations } from './runOperations';

/** Below this, starting a second worker costs more than it saves. */
const MIN_FRAME_COUNT: Frames = 2 ** 18;

/** Normalizing and effects link the channels through their common peak. */
const PER_CHANNEL_KINDS: readonly AudioOperation['kind'][] = [
  'crop',
  'reverse',
  'resample',
  'repitch',
];

export function canSplitChannels(
  audio: FloatAudio,
  operations: readonly AudioOperation[],
): boolean {
  return (
    audio.channels.length === 2 &&
    getFrameCount(audio) >= MIN_FRAME_COUNT &&
    operations.every(({ kind }) => PER_CHANNEL_KINDS.includes(kind))
  );
}

/** Like `runOperations`, with one of `runners` for each channel. Progress follows the slower one. */
export async function runPerChannel(
  runners: readonly WorkRunner[],
  { sampleRate, channels }: FloatAudio,
  operations: readonly AudioOperation[],
  { signal, onProgress }: WorkOptions = {},
): Promise<FloatAudio> {
  const fractions = channels.map(() => 0);
  const outputs = await Promise.all(
    channels.map((samples, index) =>
      runOperations(
        runners[index],
        { sampleRate, channels: [samples] },
        operations,
        {
          signal,
          onProgress(fraction) {
            fractions[index] = fraction;
            onProgress?.(Math.min(...fractions));
          },
        },
      ),
    ),
  );
  return {
    sampleRate: outputs[0].sampleRate,
    channels: outputs.map(output => output.channels[0]),
  };
}
