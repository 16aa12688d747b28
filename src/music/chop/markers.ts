import type { Frames, Hertz, Seconds } from '../../types/units';
import { PADS_PER_GROUP } from '../limits';
import type { Onset } from '../processing/analysis';

export const MAX_SLICES = PADS_PER_GROUP;
const MIN_SLICE_DURATION: Seconds = 0.01;

/** The first frame of each slice, ascending. Audio before the first marker belongs to no slice. */
export type Markers = readonly Frames[];

export function getMinSliceLength(sampleRate: Hertz): Frames {
  return Math.ceil(MIN_SLICE_DURATION * sampleRate);
}

export function createEqualMarkers(
  frameCount: Frames,
  sliceCount: number,
): Markers {
  const length = Math.min(sliceCount, frameCount);
  return Array.from({ length }, (_, index) =>
    Math.round((index * frameCount) / length),
  );
}

/** Selects the strongest onsets. A `sensitivity` of 0 admits only the strongest, and 1 admits all. */
export function createTransientMarkers(
  onsets: readonly Onset[],
  sensitivity: number,
): Markers {
  const minStrength = (1 - sensitivity) ** 2;
  return onsets
    .filter(onset => onset.strength >= minStrength)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MAX_SLICES)
    .map(onset => onset.frame)
    .sort((a, b) => a - b);
}

/** Returns `markers` itself if it is full, or if `frame` would make a slice shorter than `minLength`. */
export function insertMarker(
  markers: Markers,
  frame: Frames,
  frameCount: Frames,
  minLength: Frames,
): Markers {
  const isTooClose =
    frame > frameCount - minLength ||
    markers.some(marker => Math.abs(marker - frame) < minLength);
  return isTooClose || markers.length >= MAX_SLICES
    ? markers
    : [...markers, frame].sort((a, b) => a - b);
}

/** The positions to which the marker at `index` can move without passing a neighbour. */
export function getMarkerLimits(
  markers: Markers,
  index: number,
  frameCount: Frames,
  minLength: Frames,
): { min: Frames; max: Frames } {
  const min = index === 0 ? 0 : markers[index - 1] + minLength;
  const max = (markers[index + 1] ?? frameCount) - minLength;
  return {
    min: Math.min(min, markers[index]),
    max: Math.max(max, markers[index]),
  };
}
