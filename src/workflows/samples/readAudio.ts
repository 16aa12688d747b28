import type { AudioFile } from '../../formats/pcm/AudioFile';
import type { FloatAudio } from '../../music/floatAudio';
import type { Clock } from '../../services/Clock';
import type { Frames, Milliseconds } from '../../types/units';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { FrameRange } from '../playback/Playable';

const BLOCK_FRAME_COUNT: Frames = 2 ** 15;
const MAX_BLOCKING_TIME: Milliseconds = 30;

/** Channel layouts vary, so every channel after the first two is added to both sides. */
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

/** Decodes `range` of `file`, by default all of it, to mono or stereo audio. */
export async function readAudio(
  clock: Clock,
  file: AudioFile,
  { range, signal, onProgress }: WorkOptions & { range?: FrameRange } = {},
): Promise<FloatAudio> {
  const { from, to } = range ?? { from: 0, to: file.frameCount };
  const channels = Array.from(
    { length: Math.min(2, file.channelCount) },
    () => new Float32Array(to - from),
  );
  let lastYieldTime = clock.now();
  for (let start = from; start < to; start += BLOCK_FRAME_COUNT) {
    throwIfCancelled(signal);
    const block = await file.readFrames(
      start,
      Math.min(BLOCK_FRAME_COUNT, to - start),
    );
    downmixToStereo(block).forEach((samples, index) =>
      channels[index].set(samples, start - from),
    );
    onProgress?.((start - from) / (to - from));
    // Reads from memory resolve as microtasks, which would starve the UI.
    if (clock.now() - lastYieldTime > MAX_BLOCKING_TIME) {
      await new Promise<void>(resolve => clock.after(0, resolve));
      lastYieldTime = clock.now();
    }
  }
  return { sampleRate: Math.round(file.sampleRate), channels };
}
