import equal from 'fast-deep-equal';
import type { PadId, Slot } from '../../types/ids';
import type { MidiPitch } from '../../types/units';
import { applyPadUpdates } from '../padEdits/padUpdates';
import { ALL_PADS, padAt } from '../pads';
import type { Pad, Project } from '../project';
import { mapPlayedAudio, remapPadTrims, type TrimMapping } from './padTrims';

/** A project with the pads for either version of a replaced sound. */
export interface ProjectVersions {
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

function convertRoot(
  { slot, root }: Pad,
  originId: PadId,
  { before, after }: ProjectVersions,
): MidiPitch {
  const origin = padAt(before, originId);
  const hasOriginRoot = origin.slot === slot && origin.root === root;
  return hasOriginRoot ? padAt(after, originId).root : root;
}

/**
 * Converts the trims of the pads of `project` that use `slot`. A trim from `change.before` becomes
 * exactly that of `change.after`, and any other keeps its audio through `mapping`. A root from
 * `change.before` is converted too, with the pad's notes.
 */
export function replayPadChange(
  project: Project,
  slot: Slot,
  mapping: TrimMapping,
  change: ProjectVersions | null,
): Project {
  const remapped = remapPadTrims(project, slot, mapping, mapPlayedAudio);
  if (!change) {
    return remapped;
  }
  const ids = ALL_PADS.filter(id => padAt(project, id).slot === slot);
  const updates = ids.map(id => {
    const pad = padAt(project, id);
    const originId = findOriginId(change.before, id, pad);
    const { trimStart, trimLength } = originId
      ? padAt(change.after, originId)
      : padAt(remapped, id);
    const root = convertRoot(pad, originId ?? id, change);
    return { pad: id, changes: { trimStart, trimLength, root } };
  });
  return applyPadUpdates(project, updates, {});
}
