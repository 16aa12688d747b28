import { getInt16Samples } from '../../../src/formats/bytes';
import type { FrameRange } from '../../../src/music/frameRange';
import { clamp } from '../../../src/music/limits';
import type { Sound } from '../../../src/music/sound';
import type { Frames } from '../../../src/types/units';
import {
  smoothLoopBoundary,
  fadeBefore,
  reverseFrames,
} from '../kernels/frames';

/** Lazily read 16-bit audio, with trim, reverse, loops and stretching already applied. */
export interface PcmSource {
  channels: number;
  length: Frames;
  /** Returns interleaved frames. The result may alias the sound's PCM and must not be modified. */
  read(from: Frames, to: Frames): Int16Array;
  /** Runs one step of any lazy computation. Returns true once frames up to `to` are available. */
  prepareUpTo(to: Frames): boolean;
}

/** About 1 ms: long enough to smooth a discontinuity, and too short to hear as a fade. */
const EDGE_FADE: Frames = 48;

export function createPcmSource(sound: Sound, trim: FrameRange): PcmSource {
  const { channels } = sound;
  const frameSize = 2 * channels;
  return {
    channels,
    length: trim.to - trim.from,
    read: (from, to) =>
      getInt16Samples(
        sound.pcm.subarray(
          (trim.from + from) * frameSize,
          (trim.from + to) * frameSize,
        ),
      ),
    prepareUpTo: () => true,
  };
}

export function reverseSource(source: PcmSource): PcmSource {
  const { channels, length } = source;
  return {
    ...source,
    read: (from, to) =>
      reverseFrames(source.read(length - to, length - from), channels),
  };
}

/** Repeats `loop` an extra `repeatCount` times, then continues to the end of `source`. */
export function loopSource(
  source: PcmSource,
  loop: FrameRange,
  repeatCount: number,
): PcmSource {
  const { channels } = source;
  const period = loop.to - loop.from;
  const fadeStart = loop.to - Math.min(EDGE_FADE, period);
  let loopEnd: Int16Array | undefined;

  function readLoopEnd(from: Frames, to: Frames): Int16Array {
    if (!loopEnd) {
      loopEnd = source.read(fadeStart, loop.to).slice();
      smoothLoopBoundary(
        loopEnd,
        source.read(loop.from, loop.from + 2),
        channels,
      );
    }
    return loopEnd.subarray(from * channels, to * channels);
  }

  /** Reads up to `frameCount` frames that are contiguous in the source. */
  function readRun(frame: Frames, frameCount: Frames): Int16Array {
    const passes = Math.floor((frame - loop.from) / period);
    const from = frame - clamp(passes, 0, repeatCount) * period;
    if (passes >= repeatCount) {
      return source.read(from, from + frameCount);
    }
    return from < fadeStart
      ? source.read(from, Math.min(fadeStart, from + frameCount))
      : readLoopEnd(from - fadeStart, from - fadeStart + frameCount);
  }

  return {
    channels,
    length: source.length + repeatCount * period,
    read(from, to) {
      const samples = new Int16Array((to - from) * channels);
      for (let frame = from; frame < to;) {
        const run = readRun(frame, to - frame);
        samples.set(run, (frame - from) * channels);
        frame += run.length / channels;
      }
      return samples;
    },
    prepareUpTo: to => source.prepareUpTo(to),
  };
}

/** Zero-pads outside the source, and fades its last `EDGE_FADE` frames so that a trim does not click. */
export function readPadded(
  source: PcmSource,
  from: Frames,
  to: Frames,
): Int16Array {
  const { channels, length } = source;
  if (from >= 0 && to <= length - EDGE_FADE) {
    return source.read(from, to);
  }
  const samples = new Int16Array((to - from) * channels);
  const first = Math.max(0, from);
  const last = Math.min(length, to);
  if (first < last) {
    samples.set(source.read(first, last), (first - from) * channels);
    fadeBefore(samples, channels, length - from, EDGE_FADE);
  }
  return samples;
}
