import equal from 'fast-deep-equal';
import { strToU8 } from 'fflate';
import { crcOf } from '../../formats/bytes';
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
import type { SoundInfo } from '../../music/sound';
import type {
  RestoreJournal,
  RestoreSummary,
} from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Slot } from '../../types/ids';

/** In execution order. */
export interface SoundSteps {
  removals: Slot[];
  updates: SoundUpdate[];
  uploads: StoredSound[];
  /** Slots in `removals` or `updates` with audio, edits or pad references that are newer than the journal. */
  conflicts: Slot[];
  /** The slots that hold a sound of the journal once all steps have run. */
  filledSlots: Slot[];
}

/** Tells which sounds the user has edited or started to use since the journal last ran. */
export interface SoundUsage {
  /** The projects that will not be overwritten with a version from the journal. */
  retainedProjects: ByProject<Project>;
  /** The slots that staged edits assign to a pad. */
  stagedSlots: readonly Slot[];
  /** As in `RestoreRecord`. */
  metadataChecksums: BySlot<number>;
}

export function getMetadataChecksum({ name, settings }: SoundInfo): number {
  const entries = Object.keys(settings)
    .sort()
    .map(key => [key, settings[key]]);
  return crcOf(strToU8(JSON.stringify([name, entries])));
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

/** `checksum` is undefined until a run that writes the sound has finished. */
function hasEditedMetadata(
  current: KnownSound | undefined,
  checksum: number | undefined,
): boolean {
  return (
    checksum !== undefined &&
    isDescribed(current) &&
    getMetadataChecksum(current) !== checksum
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

/** Returns the operations that bring each slot of `journal` from `unitSounds` to `after`. */
export function planSoundSteps(
  journal: RestoreJournal,
  { kind, direction, status }: RestoreSummary,
  unitSounds: BySlot<KnownSound>,
  { retainedProjects, stagedSlots, metadataChecksums }: SoundUsage,
): SoundSteps {
  const steps: SoundSteps = {
    removals: [],
    updates: [],
    uploads: [],
    conflicts: [],
    filledSlots: journal.sounds
      .filter(({ after }) => after !== null)
      .map(({ slot }) => slot),
  };
  const adoptedSlots = findAdoptedSlots(journal, retainedProjects);
  for (const { slot, before, after } of journal.sounds) {
    const current = unitSounds[slot];
    const isJournaled =
      current !== undefined &&
      (hasSameAudio(current, before) || hasSameAudio(current, after));
    const checksum = metadataChecksums[slot];
    // The last run left the slot empty, so the metadata of `current` is not from this journal.
    const isRefilled =
      status === 'finished' && !before && checksum === undefined;
    const isEdited = isRefilled || hasEditedMetadata(current, checksum);
    const isInUse = adoptedSlots.has(slot) || stagedSlots.includes(slot);
    if (!after) {
      if (!isJournaled || isInUse) {
        continue;
      }
      if (!isEdited && !isRenamed(current, before)) {
        steps.removals.push(slot);
      } else if (isEdited && direction === 'apply') {
        // A redo reports the removal as done, so it must not skip it silently.
        steps.removals.push(slot);
        steps.conflicts.push(slot);
      }
    } else if (!current) {
      steps.uploads.push(after);
    } else if (isSameSound(current, after.info)) {
      const updates = buildSoundUpdate(
        { to: slot, sound: after.info },
        current,
      );
      steps.updates.push(...updates);
      if (isEdited && updates.length > 0) {
        steps.conflicts.push(slot);
      }
    } else {
      steps.removals.push(slot);
      steps.uploads.push(after);
      // A `replace` is meant to change every pad that references the slot.
      const changesNewerPads =
        kind === 'restore' && isInUse && !hasSameAudio(current, after);
      if (!isJournaled || isEdited || changesNewerPads) {
        steps.conflicts.push(slot);
      }
    }
  }
  return steps;
}
