import type { Frames, Hertz, Seconds } from '../../../src/types/units';

/** The power of two whose duration is nearest to `duration`. */
export function getWindowLength(duration: Seconds, sampleRate: Hertz): Frames {
  return 2 ** Math.max(4, Math.round(Math.log2(duration * sampleRate)));
}

export function createHannWindow(length: Frames): Float64Array {
  return new Float64Array(length).map(
    (_, index) => Math.sin((Math.PI * index) / length) ** 2,
  );
}

/** Fills `target` with the windowed `samples` from `start`. Frames outside either array are zero. */
export function readWindowed(
  target: Float64Array,
  samples: Float32Array,
  start: Frames,
  window: Float64Array,
): void {
  const end = Math.min(window.length, samples.length - start);
  target.fill(0);
  for (let i = Math.max(0, -start); i < end; i++) {
    target[i] = samples[start + i] * window[i];
  }
}
