import type { Slot } from '../../types/ids';
import type { Frames } from '../../types/units';
import {
  includeTail,
  mapToOutput,
  mapToSource,
  type FrameMap,
} from '../frameMap';
import type { FrameRange } from '../frameRange';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Pad, Project } from '../project';

/** A `trimLength` of 0 plays to the end of the sound. */
function getPadTrim(pad: Pad, { totalLength }: FrameMap): FrameRange {
  return {
    from: pad.trimStart,
    to: pad.trimStart + (pad.trimLength || totalLength),
  };
}

function includePadTail(pad: Pad, map: FrameMap, trim: FrameRange): FrameRange {
  // A longer trim would change the timing of a pad that loops or is stretched to bars.
  const hasFixedLength = pad.playMode === 'loop' || pad.timeMode === 'bars';
  return hasFixedLength ? trim : includeTail(map, trim);
}

/** The range of `next` with the audio that `pad` plays in `previous`. Null if `next` has none of it. */
export function mapPlayedAudio(
  pad: Pad,
  previous: FrameMap,
  next: FrameMap,
): FrameRange | null {
  const sourceRange = mapToSource(previous, getPadTrim(pad, previous));
  const mapped = mapToOutput(next, sourceRange);
  return mapped && includePadTail(pad, next, mapped);
}

/** Like `mapPlayedAudio`, but an untrimmed pad stays untrimmed. */
export function mapPadTrim(
  pad: Pad,
  previous: FrameMap,
  next: FrameMap,
): FrameRange | null {
  const { from, to } = getPadTrim(pad, previous);
  const isUntrimmed = from === 0 && to >= previous.bodyLength;
  return isUntrimmed
    ? includePadTail(pad, next, { from: 0, to: next.bodyLength })
    : mapPlayedAudio(pad, previous, next);
}

export interface TrimMapping {
  /** Null for a multi-sample, whose positions correspond to no single source. */
  previous: FrameMap | null;
  next: FrameMap | null;
  /** The length of the new sound. */
  frameCount: Frames;
}

/** Adapts the pads that use `slot` to its new sound. A trim that cannot be converted becomes the whole sound. */
export function remapPadTrims(
  project: Project,
  slot: Slot,
  { previous, next, frameCount }: TrimMapping,
  mapTrim = mapPadTrim,
): Project {
  const ids = ALL_PADS.filter(id => padAt(project, id).slot === slot);
  return replacePads(project, ids, id => {
    const pad = padAt(project, id);
    const mapped = previous && next && mapTrim(pad, previous, next);
    const { from, to } = mapped ?? { from: 0, to: frameCount };
    return { ...pad, trimStart: from, trimLength: to - from };
  });
}
