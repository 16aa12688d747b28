import equal from 'fast-deep-equal';
import type { PadId, Slot } from '../../types/ids';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Pad, Project } from '../project';
import { mapPlayedAudio, remapPadTrims, type TrimMapping } from './padTrims';

/** A project with the trims for either version of a replaced sound. */
export interface TrimChange {
  before: Project;
  after: Project;
}

/** The pad of `project` from which `pad`, now at `id`, has its trim. It may have been moved or copied. */
function findOriginId(
  project: Project,
  id: PadId,
  pad: Pad,
): PadId | undefined {
  const { slot, trimStart, trimLength } = padAt(project, id);
  const hasSameTrim =
    slot === pad.slot &&
    trimStart === pad.trimStart &&
    trimLength === pad.trimLength;
  return hasSameTrim
    ? id
    : ALL_PADS.find(other => equal(padAt(project, other), pad));
}

/**
 * Converts the trims of the pads of `project` that use `slot`. A trim from `change.before` becomes
 * exactly that of `change.after`, and any other keeps its audio through `mapping`.
 */
export function replayTrimChange(
  project: Project,
  slot: Slot,
  mapping: TrimMapping,
  change: TrimChange | null,
): Project {
  const remapped = remapPadTrims(project, slot, mapping, mapPlayedAudio);
  if (!change) {
    return remapped;
  }
  const ids = ALL_PADS.filter(id => padAt(project, id).slot === slot);
  return replacePads(project, ids, id => {
    const pad = padAt(project, id);
    const originId = findOriginId(change.before, id, pad);
    const { trimStart, trimLength } = originId
      ? padAt(change.after, originId)
      : padAt(remapped, id);
    return { ...pad, trimStart, trimLength };
  });
}
