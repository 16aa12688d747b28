import { clamp } from '../../../src/music/limits';
import type { Sound } from '../../../src/music/sound';
import type { Frames } from '../../../src/types/units';
import { closeSeam, fadeBefore, reverseFrames } from '../kernels/frames';
import type { Span } from '../Line';

/** What a voice plays, from frame 0 straight on. Nothing is copied until it is read. */
export interface Tape {
  channels: number;
  length: Frames;
  /** Interleaved frames from within the tape. They may be the sound's own, so never change them. */
  read(from: Frames, to: Frames): Int16Array;
  /** Does a little of any slow work that reading up to `to` needs, and says whether all is done. */
  windTo(to: Frames): boolean;
}

/** About a millisecond: hides a step, and is too short to dull a sound. */
const SEAM: Frames = 48;

function samplesOf(pcm: Uint8Array): Int16Array {
  const aligned = pcm.byteOffset % 2 === 0 ? pcm : new Uint8Array(pcm);
  const length = Math.floor(aligned.length / 2);
  return new Int16Array(aligned.buffer, aligned.byteOffset, length);
}

export function tapeOf(sound: Sound, trim: Span): Tape {
  const { channels } = sound;
  const frameSize = 2 * channels;
  return {
    channels,
    length: trim.to - trim.from,
    read: (from, to) =>
      samplesOf(
        sound.pcm.subarray(
          (trim.from + from) * frameSize,
          (trim.from + to) * frameSize,
        ),
      ),
    windTo: () => true,
  };
}

export function reversed(tape: Tape): Tape {
  const { channels, length } = tape;
  return {
    ...tape,
    read: (from, to) =>
      reverseFrames(tape.read(length - to, length - from), channels),
  };
}

/** Goes back `returns` times from the loop's end to its start, then plays on to the tape's end. */
export function looped(tape: Tape, loop: Span, returns: number): Tape {
  const { channels } = tape;
  const period = loop.to - loop.from;
  const seamStart = loop.to - Math.min(SEAM, period);
  let seam: Int16Array | undefined;

  function readSeam(from: Frames, to: Frames): Int16Array {
    if (!seam) {
      seam = tape.read(seamStart, loop.to).slice();
      closeSeam(seam, tape.read(loop.from, loop.from + 2), channels);
    }
    return seam.subarray(from * channels, to * channels);
  }

  /** As many of the wanted frames as lie together. */
  function readRun(frame: Frames, wanted: Frames): Int16Array {
    const passes = Math.floor((frame - loop.from) / period);
    const from = frame - clamp(passes, 0, returns) * period;
    if (passes >= returns) {
      return tape.read(from, from + wanted);
    }
    return from < seamStart
      ? tape.read(from, Math.min(seamStart, from + wanted))
      : readSeam(from - seamStart, from - seamStart + wanted);
  }

  return {
    channels,
    length: tape.length + returns * period,
    read(from, to) {
      const samples = new Int16Array((to - from) * channels);
      for (let frame = from; frame < to;) {
        const run = readRun(frame, to - frame);
        samples.set(run, (frame - from) * channels);
        frame += run.length / channels;
      }
      return samples;
    },
    windTo: to => tape.windTo(to),
  };
}

/** Reads any range: silent outside the tape, and faded into its end so that a trim never clicks. */
export function readPadded(tape: Tape, from: Frames, to: Frames): Int16Array {
  const { channels, length } = tape;
  if (from >= 0 && to <= length - SEAM) {
    return tape.read(from, to);
  }
  const samples = new Int16Array((to - from) * channels);
  const first = Math.max(0, from);
  const last = Math.min(length, to);
  if (first < last) {
    samples.set(tape.read(first, last), (first - from) * channels);
    fadeBefore(samples, channels, length - from, SEAM);
  }
  return samples;
}
