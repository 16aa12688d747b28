import type { Hertz, Seconds } from '../../../src/types/units';
import { seededRandom } from '../../sampler/seededRandom';
import { fallPerFrame, framesIn, RATE } from './signal';
import type { Source } from './signal';

const { cos, sin, PI } = Math;

/** One way that an object vibrates: how fast, how strongly and for how long. */
export type Mode = [frequency: Hertz, level: number, ring: Seconds];

export function sineAt(frequency: Hertz, time: Seconds, phase = 0): number {
  return sin(2 * PI * frequency * time + phase);
}

/** A sine whose frequency can change from frame to frame. */
export function glidingSine(): (frequency: Hertz) => number {
  let cycles = 0;
  return frequency => sineAt(1, (cycles += frequency / RATE));
}

export function noise(seed: number): Source {
  const random = seededRandom(seed);
  return () => 2 * random() - 1;
}

/** The jump of each cycle is rounded over two frames, which keeps aliasing down. */
export function sawtooth(frequency: Hertz, startPhase = 0.5): Source {
  const step = frequency / RATE;
  const state = { phase: startPhase };
  return () => {
    const { phase } = state;
    state.phase += phase + step < 1 ? step : step - 1;
    const afterJump = phase < step ? (1 - phase / step) ** 2 : 0;
    const beforeJump = phase > 1 - step ? (1 - (1 - phase) / step) ** 2 : 0;
    return 2 * phase - 1 + afterJump - beforeJump;
  };
}

/** Adds a fading sine. Each sample follows from the two before it, which is far cheaper than `sin`. */
export function addMode(
  samples: Float32Array,
  [frequency, level, ring]: Mode,
): void {
  const angle = (2 * PI * frequency) / RATE;
  const fall = fallPerFrame(ring);
  const pull = 2 * fall * cos(angle);
  const audibleFrames = Math.min(samples.length, framesIn(1.5 * ring));
  let current = 0;
  let next = level * fall * sin(angle);
  for (let frame = 0; frame < audibleFrames; frame++) {
    samples[frame] += current;
    const afterNext = pull * next - fall * fall * current;
    current = next;
    next = afterNext;
  }
}

/** Something struck or plucked, as the sum of its modes. */
export function struck(duration: Seconds, modes: readonly Mode[]): Source {
  const samples = new Float32Array(framesIn(duration));
  modes.forEach(mode => addMode(samples, mode));
  let frame = 0;
  return () => (frame < samples.length ? samples[frame++] : 0);
}
