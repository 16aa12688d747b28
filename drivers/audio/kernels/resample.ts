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
  channelCount: number,
  fraction: number,
  step: number,
): void {
  const frameCount = target.length;
  // Includes the factor of 0.5 that all Catmull-Rom coefficients share.
  const scale = 0.5 / FULL_SCALE;
  let y0 = source[channel] * scale;
  let y1 = source[channel + channelCount] * scale;
  let y2 = source[channel + 2 * channelCount] * scale;
  let readIndex = channel + 3 * channelCount;
  let writeIndex = 0;
  // Unary plus unboxes these once. Otherwise V8 does it, and allocates, in every iteration.
  let t = +fraction;
  const increment = +step;
  while (writeIndex < frameCount) {
    const y3 = source[readIndex] * scale;
    const constant = y1 + y1;
    const linear = y2 - y0;
    const cubic = 3 * (y1 - y2) + y3 - y0;
    const quadratic = y0 + y2 - constant - cubic;
    for (; t < 1 && writeIndex < frameCount; t += increment) {
      target[writeIndex++] =
        constant + t * (linear + t * (quadratic + t * cubic));
    }
    t -= 1;
    readIndex += channelCount;
    y0 = y1;
    y1 = y2;
    y2 = y3;
  }
}
