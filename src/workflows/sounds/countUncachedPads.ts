import { ALL_PADS, hasSampleSlot, padAt } from '../../music/pads';
import type { Project } from '../../music/project';
import type { Serial } from '../../types/ids';
import type { SoundCache } from './SoundCache';

/** Counts the pads that play a sample of unit `serial` whose audio the app does not hold. */
export function countUncachedPads(
  soundCache: SoundCache,
  serial: Serial,
  project: Project,
): number {
  return ALL_PADS.map(id => padAt(project, id))
    .filter(hasSampleSlot)
    .filter(pad => !soundCache.lastSeen(serial, pad.slot)?.content).length;
}
