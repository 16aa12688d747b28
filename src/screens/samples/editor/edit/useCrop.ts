import { useState } from 'react';
import type { WaveformHandle } from '../../../../components/waveform/WaveformHandle';
import { getCropRange, mapToOutput } from '../../../../music/frameMap';
import type { FrameRange } from '../../../../music/frameRange';
import type { AudioFormat } from '../../../../music/processing/operations';
import type { Clip } from '../../../../music/sampleEdit/clip';
import { planRender } from '../../../../music/sampleEdit/renderPlan';
import { createRangeHandles } from '../rangeHandles';
import type { SampleEditor } from '../useSampleEditor';

export interface Crop {
  /** In frames of the result. Null while the handles enclose the whole sound. */
  selection: FrameRange | null;
  /** The result's format once `selection` is applied. */
  format: AudioFormat;
  handles: WaveformHandle[];
  /** Does nothing without a `selection`. */
  applyCrop(): void;
}

export function useCrop({
  edit,
  plan,
  isMultiSample,
  applyChanges,
}: SampleEditor): Crop {
  // The range is in source frames, so that it survives edits that leave the clip unchanged.
  const [pending, setPending] = useState<{
    clip: Clip;
    range: FrameRange;
  } | null>(null);
  const [{ frameMap }] = plan.parts;
  const bounds = { from: 0, to: frameMap.bodyLength };
  const sourceRange =
    pending?.clip === edit.clip && !isMultiSample ? pending.range : null;
  const selection = sourceRange && mapToOutput(frameMap, sourceRange);
  const croppedClip = sourceRange && { ...edit.clip, range: sourceRange };

  function selectRange(range: FrameRange): void {
    const isWhole = range.from === bounds.from && range.to === bounds.to;
    setPending(
      isWhole
        ? null
        : { clip: edit.clip, range: getCropRange(frameMap, range) },
    );
  }

  function createHandles(): WaveformHandle[] {
    const range = selection ?? bounds;
    const [start, end] = createRangeHandles({
      name: 'Crop',
      range,
      bounds,
      sampleRate: plan.format.sampleRate,
      onCommit: selectRange,
    });
    // An effect's tail lies after the end handle but is kept, so it must not look excluded.
    const isBeforeTail =
      range.to === bounds.to && frameMap.totalLength > bounds.to;
    return [start, isBeforeTail ? { ...end, shade: undefined } : end];
  }

  return {
    selection,
    format: croppedClip
      ? planRender({ ...edit, clip: croppedClip }).format
      : plan.format,
    handles: isMultiSample ? [] : createHandles(),
    applyCrop() {
      if (croppedClip) {
        applyChanges({ clip: croppedClip });
        setPending(null);
      }
    },
  };
}
