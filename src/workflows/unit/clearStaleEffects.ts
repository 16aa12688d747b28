import { isSameSound } from '../../music/compare/isSameSound';
import { ALL_PADS, padAt } from '../../music/pads';
import type { Project } from '../../music/project';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import type { Context } from '../Context';

/** Turns off the effects of the pads at `home` that had another sound in `previous`. The caller holds the link. */
export function clearStaleEffects(
  { drafts, padOverrides, soundCache }: Context,
  home: ProjectHome,
  previous: Project,
): void {
  const { project } = drafts.current(idOfHome(home)).file;

  function hasSameSound(id: PadId): boolean {
    const previousSlot = padAt(previous, id).slot;
    const { slot } = padAt(project, id);
    // While a sound is being moved, both of its slots are cached.
    return (
      slot === previousSlot ||
      isSameSound(
        soundCache.lastSeen(home.serial, previousSlot)?.info,
        soundCache.lastSeen(home.serial, slot)?.info,
      )
    );
  }

  // Not awaited, because it queues behind the caller.
  padOverrides.clearReplacedPads(
    home,
    ALL_PADS.filter(id => !hasSameSound(id)),
  );
}
