// These work on interleaved 16-bit frames. To save time they look at only some of the samples,
// with an odd stride, so that both sides of a stereo sound are seen.
const STRIDE = 5;
const COARSE_STEP = 8;

function getCorrelation(
  template: Int16Array,
  source: Int16Array,
  offset: number,
): number {
  const length = template.length;
  let dotProduct = 0;
  let energy = 1;
  for (let i = 0; i < length; i += STRIDE) {
    const sample = source[offset + i];
    dotProduct += sample * template[i];
    energy += sample * sample;
  }
  return dotProduct / Math.sqrt(energy);
}

/** The frame offset in `source` with the highest normalised correlation to `template`. */
export function findBestMatch(
  template: Int16Array,
  source: Int16Array,
  channels: number,
): number {
  const last = (source.length - template.length) / channels;
  let best = Math.floor(last / 2);
  let bestCorrelation = getCorrelation(template, source, best * channels);
  const search = (from: number, to: number, step: number): void => {
    for (let frame = from; frame <= to; frame += step) {
      const correlation = getCorrelation(template, source, frame * channels);
      if (correlation > bestCorrelation) {
        best = frame;
        bestCorrelation = correlation;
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

export function estimatePeak(samples: Int16Array): number {
  const length = samples.length;
  let square = 0;
  for (let i = 0; i < length; i += STRIDE) {
    const sample = samples[i];
    square = sample * sample > square ? sample * sample : square;
  }
  return Math.sqrt(square);
}

/** Crossfades from `outgoing` into the start of `target`, in place. */
export function crossfadeFrom(outgoing: Int16Array, target: Int16Array): void {
  const length = Math.min(outgoing.length, target.length);
  for (let i = 0; i < length; i++) {
    const old = outgoing[i];
    target[i] = old + ((target[i] - old) * i) / length;
  }
}
