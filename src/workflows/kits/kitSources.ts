import { encodeKitPads } from '../../formats/kit/kitFile';
import { BLANK_PROJECT } from '../../music/blankProject';
import { byGroup } from '../../music/groups';
import { LAST_SLOT, numbersUpTo } from '../../music/limits';
import { buildAssignedPad } from '../../music/padEdits/padOperation';
import {
  ALL_PADS,
  BLANK_PAD,
  padAt,
  replacePads,
  withPad,
} from '../../music/pads';
import type { Project } from '../../music/project';
import type { KitRecord } from '../../storage/KitStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Model, PadId, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { RestoreSource } from '../restore/RestoreSource';

/** The number of the one project in each source made here. */
export const SOURCE_PROJECT_NUMBER = 1;

async function createSource(
  { content }: Context,
  kit: Pick<KitRecord, 'name' | 'model' | 'pads' | 'sounds'>,
): Promise<RestoreSource> {
  const project = {
    number: SOURCE_PROJECT_NUMBER,
    content: await content.put(encodeKitPads(kit)),
  };
  return {
    title: kit.name,
    isKit: true,
    model: kit.model,
    projects: [project],
    sounds: kit.sounds,
  };
}

/** A kit's pads are in all four groups of the source, so that a restore can select any of them. */
export function createKitSource(
  context: Context,
  kit: KitRecord,
): Promise<RestoreSource> {
  const pads = kit.kind === 'kit' ? byGroup(() => kit.pads.A) : kit.pads;
  return createSource(context, { ...kit, pads });
}

async function findUnlistedSlot({ link }: Context): Promise<Slot> {
  const listedSlots = new Set(
    (await link.listSamples()).map(({ slot }) => slot),
  );
  return (
    numbersUpTo(LAST_SLOT).find(slot => !listedSlots.has(slot)) ?? LAST_SLOT
  );
}

/** A source whose pad `id` is that of `project` after `sound` is assigned to it. */
export async function createPadSource(
  context: Context,
  project: Project,
  id: PadId,
  sound: StoredSound,
  model: Model,
): Promise<RestoreSource> {
  // A sound from a file has no slot. The restore moves it if this one is taken.
  const slot = sound.slot || (await findUnlistedSlot(context));
  const pad = buildAssignedPad(
    project,
    { pad: id, slot, sound: sound.info },
    context.noteTemplates.listRecords(),
  );
  // The other roots show whether that of `pad` is from a note template.
  const rootsOnly = replacePads(BLANK_PROJECT, ALL_PADS, other => ({
    ...BLANK_PAD,
    root: padAt(project, other).root,
  }));
  const { pads } = withPad(rootsOnly, id, pad);
  return createSource(context, {
    name: sound.info.name,
    model,
    pads,
    sounds: [{ ...sound, slot }],
  });
}
