import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { forEachBlock } from '../processing/forEachBlock';
import { createSpectrumReader, sumPowers } from './spectrum';

export const HOPS_PER_WINDOW = 4;
const BAND_RATIO = 2 ** (1 / 3);
const MIN_BAND_BIN_COUNT = 3;
/** Band amplitudes are compressed logarithmically above this fraction of the sound's peak. */
const COMPRESSION_KNEE = 0.005;
/** A band is compared with its maximum over these earlier hops, which suppresses noise and beating. */
const REFERENCE_LAGS = { min: 2, max: 4 };
const HOPS_PER_STEP = 4;

function listBandEdges(binCount: number): number[] {
  const edges: number[] = [];
  for (
    let bin = 1;
    bin < binCount;
    bin = Math.max(bin + MIN_BAND_BIN_COUNT, Math.round(bin * BAND_RATIO))
  ) {
    edges.push(bin);
  }
  return [...edges, binCount];
}

/** The mean increase in log amplitude over third-octave bands, for windows centred on each hop. */
export function* computeSpectralFlux(
  samples: Float32Array,
  windowLength: Frames,
  peak: number,
): Steps<Float64Array> {
  const hopLength = windowLength / HOPS_PER_WINDOW;
  const readSpectrum = createSpectrumReader(samples, windowLength);
  const edges = listBandEdges(windowLength / 2);
  const bandCount = edges.length - 1;
  // A sine's spectral magnitude is its amplitude times a quarter of the Hann window's length.
  const kneeMagnitude = (COMPRESSION_KNEE * peak * windowLength) / 4;
  // Windows past the end are excluded, because an abrupt end would count as an onset.
  const hopCount =
    1 +
    Math.max(0, Math.floor((samples.length - windowLength / 2) / hopLength));
  const flux = new Float64Array(hopCount);
  let history: Float64Array[] = [];

  function measureHop(hop: number): void {
    const powers = readSpectrum(hop * hopLength - windowLength / 2);
    const levels = new Float64Array(bandCount);
    for (let band = 0; band < bandCount; band++) {
      const magnitude = Math.sqrt(
        sumPowers(powers, edges[band], edges[band + 1]),
      );
      levels[band] = Math.log1p(magnitude / kneeMagnitude);
      let reference = 0;
      for (let lag = REFERENCE_LAGS.min; lag <= history.length; lag++) {
        reference = Math.max(reference, history[lag - 1][band]);
      }
      flux[hop] += Math.max(0, levels[band] - reference) / bandCount;
    }
    history = [levels, ...history].slice(0, REFERENCE_LAGS.max);
  }

  yield* forEachBlock(
    hopCount,
    (from, to) => {
      for (let hop = from; hop < to; hop++) {
        measureHop(hop);
      }
    },
    HOPS_PER_STEP,
  );
  return flux;
}
