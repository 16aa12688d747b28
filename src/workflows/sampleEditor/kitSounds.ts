import { BLANK_PROJECT } from '../../music/blankProject';
import {
  assignSlices,
  listPadsInNoteOrder,
  type SliceAssignment,
} from '../../music/chop/slicePads';
import { buildKitProject, listKitGroups, type Kit } from '../../music/kit';
import { padAt } from '../../music/pads';
import { NO_TUNING_DATA } from '../../music/tuning/padTrack';
import type { KitRecord } from '../../storage/KitStore';
import type { StoredSound } from '../../storage/SoundStore';
import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Model, PadId, Slot } from '../../types/ids';
import type { Context } from '../Context';
import {
  assignKitSound,
  buildKitRecord,
  findUniqueKitName,
} from '../kits/kitRecords';

const SLICED_SOUND_SLOT: Slot = 1;

export function listEmptyKitPads(kit: Kit): PadId[] {
  const project = buildKitProject(kit);
  return listKitGroups(kit.kind)
    .flatMap(listPadsInNoteOrder)
    .filter(id => padAt(project, id).slot === 0);
}

/** The kit is not stored yet. */
export function createEmptyKit(
  context: Context,
  name: string,
  model: Model,
): KitRecord {
  return buildKitRecord({
    kind: 'kit',
    name: findUniqueKitName(context, name),
    model,
    pads: BLANK_PROJECT.pads,
    sounds: [],
  });
}

/** Puts each of `sounds` on an empty pad. Throws `limit` if there are too few. */
export function addKitSounds(
  kit: KitRecord,
  sounds: readonly StoredSound[],
): KitRecord {
  const pads = listEmptyKitPads(kit);
  if (pads.length < sounds.length) {
    throw new AppError(
      'limit',
      `“${kit.name}” has ${count(pads.length, 'empty pad')}. Choose another kit.`,
    );
  }
  return sounds.reduce(
    (result, sound, index) => assignKitSound(result, pads[index], sound),
    kit,
  );
}

/** `emptyKit` must have no sounds, and the pads of `assignment` must be in group A. */
export function addKitSlices(
  emptyKit: KitRecord,
  sound: StoredSound,
  assignment: SliceAssignment,
): KitRecord {
  const { pads } = assignSlices(
    buildKitProject(emptyKit),
    SLICED_SOUND_SLOT,
    sound.info,
    assignment,
    NO_TUNING_DATA,
  );
  return { ...emptyKit, pads, sounds: [{ ...sound, slot: SLICED_SOUND_SLOT }] };
}
