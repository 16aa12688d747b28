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

/**
 * Converts `pad`'s trim between two renderings of one source. Returns null if `next` has none of
 * the trimmed audio.
 */
export function mapPadTrim(
  pad: Pad,
  previous: FrameMap,
  next: FrameMap,
): FrameRange | null {
  // A `trimLength` of 0 plays to the end of the sound.
  const trim = {
    from: pad.trimStart,
    to: pad.trimStart + (pad.trimLength || previous.totalLength),
  };
  const isUntrimmed = trim.from === 0 && trim.to >= previous.bodyLength;
  const mapped = isUntrimmed
    ? { from: 0, to: next.bodyLength }
    : mapToOutput(next, mapToSource(previous, trim));
  // A longer trim would change the timing of a pad that loops or is stretched to bars.
  const hasFixedLength = pad.playMode === 'loop' || pad.timeMode === 'bars';
  return mapped && !hasFixedLength ? includeTail(next, mapped) : mapped;
}

interface TrimMapping {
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
): Project {
  const ids = ALL_PADS.filter(id => padAt(project, id).slot === slot);
  return replacePads(project, ids, id => {
    const pad = padAt(project, id);
    const mapped = previous && next && mapPadTrim(pad, previous, next);
    const { from, to } = mapped ?? { from: 0, to: frameCount };
    return { ...pad, trimStart: from, trimLength: to - from };
  });
}
