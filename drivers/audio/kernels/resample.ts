const FULL_SCALE = 32768;

/** The frames that `resample` reads on each side of the positions that it passes. */
export const FRAMES_BEFORE = 1;
export const FRAMES_AFTER = 4;

/**
 * Fills the target from one channel of interleaved 16-bit frames, by cubic (Catmull-Rom)
 * interpolation. It starts `fraction` past frame `FRAMES_BEFORE`, and moves on by `step`.
 */
export function resample(
  target: Float32Array,
  source: Int16Array,
  channel: number,
  channels: number,
  fraction: number,
  step: number,
): void {
  const frames = target.length;
  let before = source[channel];
  let here = source[channel + channels];
  let next = source[channel + 2 * channels];
  let read = channel + 3 * channels;
  let after = source[read];
  let t = fraction;
  for (let i = 0; i < frames; i++) {
    while (t >= 1) {
      t -= 1;
      read += channels;
      before = here;
      here = next;
      next = after;
      after = source[read];
    }
    const cubic = 3 * (here - next) + after - before;
    const square = 2 * before - 5 * here + 4 * next - after;
    const rise = 0.5 * t * (next - before + t * (square + t * cubic));
    target[i] = (here + rise) / FULL_SCALE;
    t += step;
  }
}
