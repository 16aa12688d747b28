import { useMemo, useState } from 'react';
import type { WaveformHandle } from '../../../../components/waveform/WaveformHandle';
import { useAsyncValue } from '../../../../hooks/useAsyncValue';
import { useWorkflows } from '../../../../hooks/useWorkflows';
import {
  getMarkerLimits,
  getMinSliceLength,
  insertMarker,
  type Markers,
} from '../../../../music/chop/markers';
import {
  convertToSourceSlices,
  listSlices,
  type ChopSettings,
} from '../../../../music/chop/slices';
import type { FrameRange } from '../../../../music/frameRange';
import type { Failure } from '../../../../types/errors';
import type { Frames } from '../../../../types/units';
import type { WorkOptions } from '../../../../types/work';
import { getHandleDefaults } from '../rangeHandles';
import type { SampleEditor } from '../useSampleEditor';

export interface Chop {
  settings: ChopSettings;
  /** In frames of the result. */
  slices: FrameRange[];
  /** The index in `slices` of the slice that was last pressed. */
  selectedIndex: number | null;
  handles: WaveformHandle[];
  isDetecting: boolean;
  failure: Failure | null;
  /** Discards the markers that were placed by hand. */
  changeSettings(changes: Partial<ChopSettings>): void;
  selectSlice(index: number): void;
  addMarker(frame: Frames): void;
  removeMarker(index: number): void;
}

/** Adjacent markers use different lanes, so that their touch targets do not overlap. */
const LANES = ['top', 'middle', 'bottom'] as const;

export function useChop({
  edit,
  plan,
  rendered,
  applyChanges,
}: SampleEditor): Chop {
  const { audioEngine } = useWorkflows().services;
  const { chop: settings } = edit;
  const [{ frameMap }] = plan.parts;
  const { sampleRate } = plan.format;
  const needsOnsets = settings.mode === 'transient' && !settings.manualSlices;
  const audio = needsOnsets ? rendered.current?.audio : undefined;
  const onsets = useAsyncValue(
    useMemo(
      () =>
        audio
          ? ({ signal }: WorkOptions) =>
              audioEngine.detectOnsets(audio, { signal })
          : null,
      [audioEngine, audio],
    ),
  );
  const slices = listSlices(settings, frameMap, onsets.current ?? []);
  const [pressedIndex, selectSlice] = useState<number | null>(null);
  const markers = slices.map(slice => slice.from);
  const minLength = getMinSliceLength(sampleRate);

  function setMarkers(next: Markers): void {
    if (next !== markers) {
      applyChanges({
        chop: {
          ...settings,
          manualSlices: convertToSourceSlices(next, frameMap),
        },
      });
    }
  }

  return {
    settings,
    slices,
    selectedIndex:
      pressedIndex !== null && pressedIndex < slices.length
        ? pressedIndex
        : null,
    handles: markers.map((value, index) => ({
      ...getHandleDefaults(sampleRate),
      ...getMarkerLimits(markers, index, frameMap.bodyLength, minLength),
      label: `Marker ${index + 1}`,
      symbol: String(index + 1),
      lane: LANES[index % LANES.length],
      shade: index === 0 ? 'before' : undefined,
      value,
      onCommit: frame =>
        setMarkers(markers.map(marker => (marker === value ? frame : marker))),
    })),
    isDetecting: needsOnsets && (rendered.isPending || onsets.isPending),
    failure: onsets.failure,
    changeSettings: changes =>
      applyChanges({ chop: { ...settings, ...changes, manualSlices: null } }),
    selectSlice,
    addMarker: frame =>
      setMarkers(insertMarker(markers, frame, frameMap.bodyLength, minLength)),
    removeMarker: index =>
      setMarkers(markers.filter(marker => marker !== markers[index])),
  };
}
