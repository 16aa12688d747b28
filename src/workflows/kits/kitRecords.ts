import equal from 'fast-deep-equal';
import type { BySlot } from '../../music/backup';
import { buildKitProject, type Kit } from '../../music/kit';
import { LAST_SLOT, numbersUpTo } from '../../music/limits';
import {
  applyPadOperation,
  type PadOperation,
} from '../../music/padEdits/padOperation';
import { slotsUsed } from '../../music/pads';
import type { SoundInfo } from '../../music/sound';
import type { NoteTemplate } from '../../music/tuning/noteTemplates';
import { NO_TUNING_DATA } from '../../music/tuning/padTrack';
import type { KitRecord } from '../../storage/KitStore';
import type { StoredSound } from '../../storage/SoundStore';
import { findUniqueName } from '../../text/uniqueName';
import type { PadId } from '../../types/ids';
import type { Context } from '../Context';
import { newId, timeNow } from '../stamps';

type KitContents = Pick<KitRecord, 'pads' | 'sounds'>;

/** Keeps only the sounds that `pads` reference, and only the fields of a `StoredSound`. */
function pruneSounds({ pads, sounds }: KitContents): KitContents {
  const slots = slotsUsed(buildKitProject({ pads }));
  const usedSounds = sounds
    .filter(({ slot }) => slots.includes(slot))
    .map(({ slot, info, content }) => ({ slot, info, content }));
  return { pads, sounds: usedSounds };
}

/** A variant of `baseName` that no kit or snapshot has. */
export function findUniqueKitName({ kits }: Context, baseName: string): string {
  return findUniqueName(
    baseName,
    kits.listRecords().map(kit => kit.name),
  );
}

export function buildKitRecord(kit: Kit & KitContents): KitRecord {
  const { kind, name, model } = kit;
  const now = timeNow();
  return {
    id: newId(),
    kind,
    name,
    model,
    ...pruneSounds(kit),
    createdAt: now,
    updatedAt: now,
  };
}

export function getKitSoundInfos({
  sounds,
}: Pick<KitRecord, 'sounds'>): BySlot<SoundInfo> {
  return Object.fromEntries(sounds.map(({ slot, info }) => [slot, info]));
}

/** Only an `assign` onto a pad that has a sound needs the user's `templates`. */
export function applyKitOperation(
  kit: KitRecord,
  operation: PadOperation,
  templates: readonly NoteTemplate[] = [],
): KitRecord {
  const { pads } = applyPadOperation(buildKitProject(kit), operation, {
    ...NO_TUNING_DATA,
    templates,
  });
  return { ...kit, ...pruneSounds({ pads, sounds: kit.sounds }) };
}

/** The sound keeps its source's slot if that is free, so that loading the kit prefers that slot too. */
export function assignKitSound(
  kit: KitRecord,
  pad: PadId,
  sound: StoredSound,
  templates: readonly NoteTemplate[] = [],
): KitRecord {
  const usedSlots = slotsUsed(buildKitProject(kit));
  const duplicate = kit.sounds.find(
    other => other.content === sound.content && equal(other.info, sound.info),
  );
  const [freeSlot] = [sound.slot, ...numbersUpTo(LAST_SLOT)].filter(
    slot => slot > 0 && !usedSlots.includes(slot),
  );
  const slot = duplicate?.slot ?? freeSlot;
  const sounds = duplicate ? kit.sounds : [...kit.sounds, { ...sound, slot }];
  return applyKitOperation(
    { ...kit, sounds },
    { kind: 'assign', pad, slot, sound: sound.info },
    templates,
  );
}
