import type { Slot } from '../../types/ids';
import { numberedEntries, numberedKeys } from '../backup';
import {
  differingDefaults,
  isDescribed,
  type KnownSound,
  sameName,
  sameSound,
} from '../compare/sameSound';
import { SoundShelf } from '../compare/SoundShelf';
import { placeSounds, type WantedSound } from './placeSounds';
import type {
  AbsentSound,
  ProjectWrite,
  RestoreFacts,
  SoundUpdate,
  Upload,
} from './plan';
import { inOrder, replacesContents, type Situation } from './request';
import {
  namesSlot,
  restoredUsers,
  type SlotUsers,
  stayingUsers,
} from './slotUsers';

export type SoundFacts = Omit<
  RestoreFacts,
  'writes' | 'matching' | 'oldSounds'
>;

interface Job extends Situation {
  drafts: readonly ProjectWrite[];
  chosen: ReadonlySet<Slot>;
  restored: SlotUsers;
  staying: SlotUsers;
}

function chosenSlots({ backup, request }: Situation): readonly Slot[] {
  if (request.kind === 'everything') {
    return [...numberedKeys(backup.sounds), ...(backup.damagedSounds ?? [])];
  }
  return request.kind === 'project' ? [] : (request.sounds ?? []);
}

/** Whether the unit's sound is likely to be the very one that the backup lacks. */
function standsIn(job: Job, slot: Slot): boolean {
  const { backup, unit, request, drafts, restored } = job;
  const users = backup.sounds[slot] ? [] : (restored.get(slot) ?? []);
  // The EP-1320's factory sounds are fixed, so they are the same on every one.
  const sharesFactory = backup.model === 'ep1320' && unit.model === 'ep1320';
  return users.some(({ project, pad }) => {
    const origin = drafts.find(({ to }) => to === project)?.from ?? project;
    const playsItNow = [project, origin].some(number =>
      namesSlot(unit.projects, { project: number, pad }, slot),
    );
    return playsItNow || sharesFactory || request.useUnitsSounds;
  });
}

function soundsThatStay(job: Job): [Slot, KnownSound][] {
  const { backup, unit, request, staying } = job;
  return numberedEntries(unit.sounds).filter(
    ([slot, sound]) =>
      !replacesContents(request) ||
      sameSound(sound, backup.sounds[slot]) ||
      staying.has(slot) ||
      standsIn(job, slot) ||
      // It may be the only good copy.
      backup.damagedSounds?.includes(slot),
  );
}

function absentSounds(job: Job, kept: ReadonlySet<Slot>): AbsentSound[] {
  const { backup, chosen, restored } = job;
  return inOrder([...chosen, ...restored.keys()])
    .filter(slot => !backup.sounds[slot])
    .map(slot => {
      const ifOccupied = standsIn(job, slot) ? 'unitsSound' : 'emptied';
      return {
        slot,
        cause: backup.damagedSounds?.includes(slot) ? 'damaged' : 'missing',
        pads: restored.get(slot) ?? [],
        outcome: kept.has(slot) ? ifOccupied : 'silent',
      };
    });
}

function wantedSounds(job: Job): WantedSound[] {
  const { backup, chosen, restored, staying } = job;
  const isAwaited = (slot: Slot): boolean =>
    staying.get(slot)?.every(user => namesSlot(backup.projects, user, slot)) ??
    false;
  return numberedEntries(backup.sounds)
    .filter(([slot]) => chosen.has(slot) || restored.has(slot))
    .map(([slot, sound]) => ({
      slot,
      sound,
      chosen: chosen.has(slot),
      awaited: chosen.has(slot) && isAwaited(slot),
    }));
}

function updateFor({ to, sound }: Upload, held?: KnownSound): SoundUpdate[] {
  if (!isDescribed(held)) {
    return [];
  }
  // A unit refuses a tempo of 0, so it cannot be told to forget one.
  const settings = differingDefaults(sound, held).filter(
    ([key, value]) => key !== 'sound.bpm' || value !== 0,
  );
  const name = sameName(sound, held) ? [] : [['name', sound.name]];
  const changes = [...settings, ...name];
  return changes.length > 0
    ? [{ slot: to, changes: Object.fromEntries(changes) }]
    : [];
}

function destinations(
  job: Job,
  kept: [Slot, KnownSound][],
  absent: readonly AbsentSound[],
): Upload[] {
  const { backup, unit, request, staying } = job;
  const absentSlots = new Set(absent.map(({ slot }) => slot));
  // Until its project is written, and again after an Undo, a replaced pad names its old slot.
  const namedNow = replacesContents(request)
    ? staying
    : stayingUsers(unit.projects, []);
  return placeSounds(wantedSounds(job), new SoundShelf(kept), {
    isNamed: slot => staying.has(slot) || absentSlots.has(slot),
    isBetterLeft: slot => namedNow.has(slot) || slot in backup.sounds,
  });
}

/** Of the sounds that share a slot, the one whose name and settings it gets. */
function ownersAmong(moves: readonly Upload[]): Map<Slot, Upload> {
  const owners = new Map<Slot, Upload>();
  for (const move of moves) {
    if (move.from === move.to || !owners.has(move.to)) {
      owners.set(move.to, move);
    }
  }
  return owners;
}

export function planSounds(
  situation: Situation,
  drafts: readonly ProjectWrite[],
): SoundFacts {
  const { unit, request } = situation;
  const job: Job = {
    ...situation,
    drafts,
    chosen: new Set(chosenSlots(situation)),
    restored: restoredUsers(drafts),
    staying: stayingUsers(unit.projects, drafts),
  };
  const kept = soundsThatStay(job);
  const keptSlots = new Set(kept.map(([slot]) => slot));
  const absent = absentSounds(job, keptSlots);
  const moves = destinations(job, kept, absent);
  const owners = ownersAmong(moves);
  const isThere = (slot: Slot): boolean =>
    sameSound(owners.get(slot)?.sound, unit.sounds[slot]);
  const uploads = new Set(
    [...owners.values()].filter(({ to }) => !isThere(to)),
  );
  return {
    removals: numberedKeys(unit.sounds).filter(
      slot => !keptSlots.has(slot) && !isThere(slot),
    ),
    updates: moves
      .filter(
        ({ from, to }) =>
          replacesContents(request) && from === to && isThere(to),
      )
      .flatMap(move => updateFor(move, unit.sounds[move.to])),
    uploads: [...uploads],
    reused: moves
      .filter(move => !uploads.has(move))
      .map(({ from, to }) => ({ from, to })),
    absent,
    revived: [...uploads].flatMap(({ to }) => job.staying.get(to) ?? []),
  };
}
