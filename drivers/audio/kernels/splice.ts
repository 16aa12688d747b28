// These work on interleaved 16-bit frames. To save time they look at only some of the samples,
// with an odd stride, so that both sides of a stereo sound are seen.
const STRIDE = 5;
const COARSE_STEP = 8;

function likeness(model: Int16Array, source: Int16Array, at: number): number {
  const length = model.length;
  let together = 0;
  let energy = 1;
  for (let i = 0; i < length; i += STRIDE) {
    const sample = source[at + i];
    together += sample * model[i];
    energy += sample * sample;
  }
  return together / Math.sqrt(energy);
}

/** The frame of the source from which it looks most like the model. */
export function bestMatch(
  model: Int16Array,
  source: Int16Array,
  channels: number,
): number {
  const last = (source.length - model.length) / channels;
  let best = Math.floor(last / 2);
  let bestLikeness = likeness(model, source, best * channels);
  const search = (from: number, to: number, step: number): void => {
    for (let frame = from; frame <= to; frame += step) {
      const found = likeness(model, source, frame * channels);
      if (found > bestLikeness) {
        best = frame;
        bestLikeness = found;
      }
    }
  };
  search(0, last, COARSE_STEP);
  search(
    Math.max(0, best - COARSE_STEP),
    Math.min(last, best + COARSE_STEP),
    1,
  );
  return best;
}

export function roughPeak(samples: Int16Array): number {
  const length = samples.length;
  let square = 0;
  for (let i = 0; i < length; i += STRIDE) {
    const sample = samples[i];
    square = sample * sample > square ? sample * sample : square;
  }
  return Math.sqrt(square);
}

/** Makes the target begin as `outgoing` does, and fade over to its own sound. */
export function crossfadeFrom(outgoing: Int16Array, target: Int16Array): void {
  const length = Math.min(outgoing.length, target.length);
  for (let i = 0; i < length; i++) {
    const old = outgoing[i];
    target[i] = old + ((target[i] - old) * i) / length;
  }
}
