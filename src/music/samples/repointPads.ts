import type { Slot } from '../../types/ids';
import { ALL_PADS, padAt } from '../pads';
import type { Project } from '../project';
import { replacePads } from '../restore/replacePads';

/** Maps each pad's slot through `destinations`. Returns `project` itself if no pad changes. */
export function repointPads(
  project: Project,
  destinations: ReadonlyMap<Slot, Slot>,
): Project {
  return replacePads(project, ALL_PADS, id => {
    const pad = padAt(project, id);
    return { ...pad, slot: destinations.get(pad.slot) ?? pad.slot };
  });
}
