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
  let y0 = source[channel];
  let y1 = source[channel + channels];
  let y2 = source[channel + 2 * channels];
  let readIndex = channel + 3 * channels;
  let y3 = source[readIndex];
  let t = fraction;
  for (let i = 0; i < frames; i++) {
    while (t >= 1) {
      t -= 1;
      readIndex += channels;
      y0 = y1;
      y1 = y2;
      y2 = y3;
      y3 = source[readIndex];
    }
    const cubic = 3 * (y1 - y2) + y3 - y0;
    const square = 2 * y0 - 5 * y1 + 4 * y2 - y3;
    const delta = 0.5 * t * (y2 - y0 + t * (square + t * cubic));
    target[i] = (y1 + delta) / FULL_SCALE;
    t += step;
  }
}
