import type { AudioFile } from '../../formats/pcm/AudioFile';
import { allocateChannels, type FloatAudio } from '../../music/floatAudio';
import type { Clock } from '../../services/Clock';
import { mapConcurrently } from '../../types/mapConcurrently';
import type { Frames, Milliseconds } from '../../types/units';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { FrameRange } from '../playback/Playable';
import { sleep } from '../sleep';

/** Over all channels. */
const BLOCK_SAMPLE_COUNT = 2 ** 19;
/** Opening a stream takes milliseconds, so only progress and cancellation limit a streamed block. */
const STREAMED_BLOCK_SAMPLE_COUNT = 2 ** 23;
/** One block is decoded while the next is read. */
const CONCURRENT_READ_COUNT = 2;
const MAX_BLOCKING_TIME: Milliseconds = 30;

/** Channel layouts vary, so every channel after the first two is added to both sides, in place. */
export function downmixToStereo(
  channels: readonly Float32Array[],
): Float32Array[] {
  const sides = channels.slice(0, 2);
  for (const extraChannel of channels.slice(2)) {
    for (const side of sides) {
      for (let frame = 0; frame < side.length; frame++) {
        side[frame] += Math.SQRT1_2 * extraChannel[frame];
      }
    }
  }
  return sides;
}

async function readBlock(
  file: AudioFile,
  startFrame: Frames,
  sides: readonly Float32Array[],
): Promise<void> {
  const channels = [
    ...sides,
    ...allocateChannels(file.channelCount - sides.length, sides[0].length),
  ];
  await file.decodeFrames(startFrame, channels);
  downmixToStereo(channels);
}

/** Decodes `range` of `file`, by default all of it, to mono or stereo audio. */
export async function readAudio(
  clock: Clock,
  file: AudioFile,
  { range, signal, onProgress }: WorkOptions & { range?: FrameRange } = {},
): Promise<FloatAudio> {
  const { from, to } = range ?? { from: 0, to: file.frameCount };
  const frameCount = to - from;
  const channels = allocateChannels(Math.min(2, file.channelCount), frameCount);
  const blockSampleCount = file.isStreamed
    ? STREAMED_BLOCK_SAMPLE_COUNT
    : BLOCK_SAMPLE_COUNT;
  const blockLength = Math.ceil(blockSampleCount / file.channelCount);
  const blockStarts = Array.from(
    { length: Math.ceil(frameCount / blockLength) },
    (_, index) => index * blockLength,
  );
  let decodedCount = 0;
  let lastYieldTime = clock.now();

  async function decodeBlock(start: Frames): Promise<void> {
    throwIfCancelled(signal);
    onProgress?.(decodedCount / frameCount);
    const sides = channels.map(samples =>
      samples.subarray(start, start + blockLength),
    );
    await readBlock(file, from + start, sides);
    decodedCount += sides[0].length;
    // Reads from memory resolve as microtasks, which would starve the UI.
    if (clock.now() - lastYieldTime > MAX_BLOCKING_TIME) {
      await sleep(clock, 0);
      lastYieldTime = clock.now();
    }
  }

  await mapConcurrently(blockStarts, CONCURRENT_READ_COUNT, decodeBlock);
  return { sampleRate: Math.round(file.sampleRate), channels };
}
