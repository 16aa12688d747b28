import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames } from '../../../src/types/units';
import type { BoundedCache } from '../../../src/types/BoundedCache';
import { FRAMES_AFTER, FRAMES_BEFORE, resample } from '../kernels/resample';
import type { Span } from '../Line';
import { bytesOf, channelsOf, copyInto, excerpt, silence } from '../stereo';
import { readPadded, type Tape } from './tape';

/** The beginning of a tape at one speed, as far as it has been played. */
export interface Hit {
  audio: StereoAudio;
  filled: Frames;
}

/** Longer notes come too seldom to repay their memory. */
const LONGEST_HIT: Frames = 2 ** 16;

/** Plays a tape from `position`, moving on by `step` a frame. */
export function playTape(
  tape: Tape,
  position: number,
  step: number,
  frames: Frames,
): StereoAudio {
  const first = Math.floor(position);
  const last = Math.floor(position + (frames - 1) * step);
  const source = readPadded(tape, first - FRAMES_BEFORE, last + FRAMES_AFTER);
  const audio = silence(frames, tape.channels);
  channelsOf(audio).forEach((samples, channel) =>
    resample(samples, source, channel, tape.channels, position - first, step),
  );
  return audio;
}

/** Plays a span of a tape that starts at its beginning and keeps its speed. It is resampled once. */
export function playHit(
  hits: BoundedCache<string, Hit>,
  name: string,
  tape: Tape,
  step: number,
  { from, to }: Span,
): StereoAudio {
  const hit = hits.get(name) ?? { audio: silence(0), filled: 0 };
  if (from > hit.filled || to > LONGEST_HIT) {
    return playTape(tape, from * step, step, to - from);
  }
  if (to > hit.audio.left.length) {
    const whole = Math.ceil(tape.length / step);
    const room = Math.max(to, Math.min(2 * to, whole, LONGEST_HIT));
    const larger = silence(room, tape.channels);
    copyInto(larger, 0, hit.audio);
    hit.audio = larger;
    hits.set(name, hit, bytesOf(larger));
  }
  if (to > hit.filled) {
    const more = playTape(tape, hit.filled * step, step, to - hit.filled);
    copyInto(hit.audio, hit.filled, more);
    hit.filled = to;
  }
  return excerpt(hit.audio, from, to);
}
