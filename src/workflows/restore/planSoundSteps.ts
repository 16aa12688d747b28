import equal from 'fast-deep-equal';
import type { ByProject, BySlot } from '../../music/backup';
import {
  hasSameName,
  isDescribed,
  isSameSound,
  type KnownSound,
} from '../../music/compare/isSameSound';
import type { Project } from '../../music/project';
import type { SoundUpdate } from '../../music/restore/plan';
import { buildSoundUpdate } from '../../music/restore/planSounds';
import { getRetainedReferences } from '../../music/restore/slotReferences';
import type { RestoreJournal } from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Slot } from '../../types/ids';

/** In execution order. */
export interface SoundSteps {
  removals: Slot[];
  updates: SoundUpdate[];
  uploads: StoredSound[];
  /** Slots in `removals` that hold a sound of which the journal has no copy. */
  conflicts: Slot[];
}

/** An interrupted upload leaves the audio without its settings, so only the audio is compared. */
function hasSameAudio(
  current: KnownSound,
  stored: StoredSound | null,
): boolean {
  return (
    stored !== null &&
    current.crc === stored.info.crc &&
    current.size === stored.info.size
  );
}

/** A name is written with the audio, so another name can only come from the user. */
function isRenamed(current: KnownSound, stored: StoredSound | null): boolean {
  return (
    stored !== null &&
    isDescribed(current) &&
    !hasSameName(current, stored.info)
  );
}

/** Returns the slots that pads of `projects` have started to use since the restore. */
function findAdoptedSlots(
  { priorReferences }: RestoreJournal,
  projects: ByProject<Project>,
): Set<Slot> {
  const slots = new Set<Slot>();
  for (const [slot, pads] of getRetainedReferences(projects, [])) {
    const priorPads = priorReferences[slot] ?? [];
    if (pads.some(pad => !priorPads.some(prior => equal(prior, pad)))) {
      slots.add(slot);
    }
  }
  return slots;
}

/**
 * Returns the operations that bring each slot of `journal` from `unitSounds` to `after`.
 * `retainedProjects` are the projects that will not be overwritten with a version from the journal.
 */
export function planSoundSteps(
  journal: RestoreJournal,
  unitSounds: BySlot<KnownSound>,
  retainedProjects: ByProject<Project>,
): SoundSteps {
  const steps: SoundSteps = {
    removals: [],
    updates: [],
    uploads: [],
    conflicts: [],
  };
  const adoptedSlots = findAdoptedSlots(journal, retainedProjects);
  for (const { slot, before, after } of journal.sounds) {
    const current = unitSounds[slot];
    const isJournaled =
      current !== undefined &&
      (hasSameAudio(current, before) || hasSameAudio(current, after));
    if (!after) {
      if (
        isJournaled &&
        !adoptedSlots.has(slot) &&
        !isRenamed(current, before)
      ) {
        steps.removals.push(slot);
      }
    } else if (!current) {
      steps.uploads.push(after);
    } else if (isSameSound(current, after.info)) {
      steps.updates.push(
        ...buildSoundUpdate({ to: slot, sound: after.info }, current),
      );
    } else {
      steps.removals.push(slot);
      steps.uploads.push(after);
      if (!isJournaled) {
        steps.conflicts.push(slot);
      }
    }
  }
  return steps;
}
