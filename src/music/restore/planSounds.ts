import type { Slot } from '../../types/ids';
import { sortDistinct } from '../../types/numbers';
import { getNumberedEntries, getNumberedKeys } from '../backup';
import {
  findDifferingDefaults,
  isDescribed,
  type KnownSound,
  hasSameName,
  isSameSound,
} from '../compare/isSameSound';
import { SoundIndex } from '../compare/SoundIndex';
import { assignSlots, type RequiredSound } from './assignSlots';
import type {
  AbsentSound,
  ProjectWrite,
  RestoreAnalysis,
  SoundUpdate,
  Upload,
} from './plan';
import { replacesContents, type PlanInput } from './request';
import {
  referencesSlot,
  getRestoredReferences,
  type SlotReferences,
  getRetainedReferences,
} from './slotReferences';

export type SoundAnalysis = Omit<
  RestoreAnalysis,
  'writes' | 'matching' | 'oldSounds'
>;

interface PlanState extends PlanInput {
  drafts: readonly ProjectWrite[];
  selected: ReadonlySet<Slot>;
  restored: SlotReferences;
  retained: SlotReferences;
}

function getSelectedSlots({ backup, request }: PlanInput): readonly Slot[] {
  if (request.kind === 'everything') {
    return [...getNumberedKeys(backup.sounds), ...(backup.damagedSounds ?? [])];
  }
  return request.kind === 'project' ? [] : (request.sounds ?? []);
}

/** True if the unit's sound in `slot` is probably the one missing from the backup. */
function isSubstituteSound(state: PlanState, slot: Slot): boolean {
  const { backup, unit, request, drafts, restored } = state;
  const users = backup.sounds[slot] ? [] : (restored.get(slot) ?? []);
  // The EP-1320's factory sounds are fixed, so they are the same on every one.
  const sharesFactory = backup.model === 'ep1320' && unit.model === 'ep1320';
  return users.some(({ project, pad }) => {
    const origin = drafts.find(({ to }) => to === project)?.from ?? project;
    const playsItNow = [project, origin].some(number =>
      referencesSlot(unit.projects, { project: number, pad }, slot),
    );
    return playsItNow || sharesFactory || request.useUnitsSounds;
  });
}

function getRetainedSounds(state: PlanState): [Slot, KnownSound][] {
  const { backup, unit, request, retained } = state;
  return getNumberedEntries(unit.sounds).filter(
    ([slot, sound]) =>
      !replacesContents(request) ||
      isSameSound(sound, backup.sounds[slot]) ||
      retained.has(slot) ||
      isSubstituteSound(state, slot) ||
      // It may be the only good copy.
      backup.damagedSounds?.includes(slot),
  );
}

function findAbsentSounds(
  state: PlanState,
  kept: ReadonlySet<Slot>,
): AbsentSound[] {
  const { backup, selected, restored } = state;
  return sortDistinct([...selected, ...restored.keys()])
    .filter(slot => !backup.sounds[slot])
    .map(slot => {
      const ifOccupied = isSubstituteSound(state, slot)
        ? 'unitsSound'
        : 'emptied';
      return {
        slot,
        cause: backup.damagedSounds?.includes(slot) ? 'damaged' : 'missing',
        pads: restored.get(slot) ?? [],
        outcome: kept.has(slot) ? ifOccupied : 'silent',
      };
    });
}

function getRequiredSounds(state: PlanState): RequiredSound[] {
  const { backup, selected, restored, retained } = state;
  const backupProjects = { ...backup.unselectedProjects, ...backup.projects };
  const isExpectedByPads = (slot: Slot): boolean =>
    retained
      .get(slot)
      ?.every(user => referencesSlot(backupProjects, user, slot)) ?? false;
  return getNumberedEntries(backup.sounds)
    .filter(([slot]) => selected.has(slot) || restored.has(slot))
    .map(([slot, sound]) => ({
      slot,
      sound,
      selected: selected.has(slot),
      expectedByPads: selected.has(slot) && isExpectedByPads(slot),
    }));
}

/** Returns the metadata change that makes `existing` equal `sound`, or an empty list. */
export function buildSoundUpdate(
  { to, sound }: Pick<Upload, 'to' | 'sound'>,
  existing?: KnownSound,
): SoundUpdate[] {
  if (!isDescribed(existing)) {
    return [];
  }
  // A unit refuses a tempo of 0, so a tempo cannot be cleared.
  const settings = findDifferingDefaults(sound, existing).filter(
    ([key, value]) => key !== 'sound.bpm' || value !== 0,
  );
  const name = hasSameName(sound, existing) ? [] : [['name', sound.name]];
  const changes = [...settings, ...name];
  return changes.length > 0
    ? [{ slot: to, changes: Object.fromEntries(changes) }]
    : [];
}

function assignDestinations(
  state: PlanState,
  kept: [Slot, KnownSound][],
  absent: readonly AbsentSound[],
): Upload[] {
  const { backup, unit, request, retained } = state;
  const absentSlots = new Set(absent.map(({ slot }) => slot));
  // Until its project is written, and again after an Undo, a replaced pad references its old slot.
  const currentReferences = replacesContents(request)
    ? retained
    : getRetainedReferences(unit.projects, []);
  return assignSlots(getRequiredSounds(state), new SoundIndex(kept), {
    reusesCopies: !replacesContents(request),
    isReferenced: slot => retained.has(slot) || absentSlots.has(slot),
    isReserved: slot => currentReferences.has(slot) || slot in backup.sounds,
  });
}

/** Maps each destination slot to the move that supplies its name and settings. */
function findSlotOwners(moves: readonly Upload[]): Map<Slot, Upload> {
  const owners = new Map<Slot, Upload>();
  for (const move of moves) {
    if (move.from === move.to || !owners.has(move.to)) {
      owners.set(move.to, move);
    }
  }
  return owners;
}

export function planSounds(
  input: PlanInput,
  drafts: readonly ProjectWrite[],
): SoundAnalysis {
  const { unit, request } = input;
  const state: PlanState = {
    ...input,
    drafts,
    selected: new Set(getSelectedSlots(input)),
    restored: getRestoredReferences(drafts),
    retained: getRetainedReferences(unit.projects, drafts),
  };
  const kept = getRetainedSounds(state);
  const keptSlots = new Set(kept.map(([slot]) => slot));
  const absent = findAbsentSounds(state, keptSlots);
  const moves = assignDestinations(state, kept, absent);
  const owners = findSlotOwners(moves);
  const isThere = (slot: Slot): boolean =>
    isSameSound(owners.get(slot)?.sound, unit.sounds[slot]);
  const uploads = new Set(
    [...owners.values()].filter(({ to }) => !isThere(to)),
  );
  return {
    removals: getNumberedKeys(unit.sounds).filter(
      slot => !keptSlots.has(slot) && !isThere(slot),
    ),
    updates: moves
      .filter(
        ({ from, to }) =>
          replacesContents(request) && from === to && isThere(to),
      )
      .flatMap(move => buildSoundUpdate(move, unit.sounds[move.to])),
    uploads: [...uploads],
    reused: moves
      .filter(move => !uploads.has(move))
      .map(({ from, to }) => ({ from, to })),
    absent,
    revived: [...uploads].flatMap(({ to }) => state.retained.get(to) ?? []),
  };
}
