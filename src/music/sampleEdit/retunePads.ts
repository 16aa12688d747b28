import type { Slot } from '../../types/ids';
import { applyPadUpdates } from '../padEdits/padUpdates';
import { ALL_PADS, padAt } from '../pads';
import type { Project } from '../project';
import type { SoundInfo } from '../sound';
import { buildSoundPad } from '../soundPad';
import { isMultiSample, isSlice } from '../tuning/padTrack';

/**
 * Gives the root of `next` to the pads that have the root of `previous`, the sound in `slot` that it
 * replaces, and shifts their notes with it. A slice has a root of its own.
 */
export function retunePads(
  project: Project,
  slot: Slot,
  previous: SoundInfo,
  next: SoundInfo,
): Project {
  if (isMultiSample(previous) || isMultiSample(next)) {
    return project;
  }
  const previousRoot = buildSoundPad(slot, previous).root;
  const changes = { root: buildSoundPad(slot, next).root };
  const updates = ALL_PADS.filter(id => {
    const pad = padAt(project, id);
    return (
      pad.slot === slot && pad.root === previousRoot && !isSlice(project, id)
    );
  }).map(pad => ({ pad, changes }));
  return applyPadUpdates(project, updates, {});
}
