import {
  includeTail,
  mapToOutput,
  mapToSource,
  type FrameMap,
} from '../frameMap';
import type { FrameRange } from '../frameRange';
import type { Onset } from '../processing/analysis';
import {
  createEqualMarkers,
  createTransientMarkers,
  type Markers,
} from './markers';

export type ChopMode = 'equal' | 'transient' | 'lazy';

export interface ChopSettings {
  mode: ChopMode;
  sliceCount: number;
  /** From 0 to 1. */
  sensitivity: number;
  /** Set once the user places a marker. In source frames, so that they follow the audio through other edits. */
  manualSlices: readonly FrameRange[] | null;
}

export const DEFAULT_CHOP: ChopSettings = {
  mode: 'equal',
  sliceCount: 8,
  sensitivity: 0.6,
  manualSlices: null,
};

export function convertToSourceSlices(
  markers: Markers,
  frameMap: FrameMap,
): FrameRange[] {
  return markers.map((from, index) =>
    mapToSource(frameMap, {
      from,
      to: markers[index + 1] ?? frameMap.bodyLength,
    }),
  );
}

function createMarkers(
  chop: ChopSettings,
  { bodyLength }: FrameMap,
  onsets: readonly Onset[],
): Markers {
  switch (chop.mode) {
    case 'equal':
      return createEqualMarkers(bodyLength, chop.sliceCount);
    case 'transient':
      return createTransientMarkers(
        onsets.filter(onset => onset.frame < bodyLength),
        chop.sensitivity,
      );
    case 'lazy':
      return [0];
  }
}

/** The slices in output frames and playing order. `onsets` are those of the output. */
export function listSlices(
  chop: ChopSettings,
  frameMap: FrameMap,
  onsets: readonly Onset[],
): FrameRange[] {
  const sourceSlices =
    chop.manualSlices ??
    convertToSourceSlices(createMarkers(chop, frameMap, onsets), frameMap);
  return sourceSlices
    .flatMap(slice => mapToOutput(frameMap, slice) ?? [])
    .map(slice => includeTail(frameMap, slice))
    .sort((a, b) => a.from - b.from);
}
