import type { BySlot } from '../../music/backup';
import { ALL_PADS, padAt } from '../../music/pads';
import type {
  RestoreJournal,
  RestoreSummary,
} from '../../storage/RestoreStore';
import type { Serial, Slot } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { planMemory, type UnorderedSteps } from './planMemory';
import { planProjectSteps } from './planProjectSteps';
import { planSoundSteps } from './planSoundSteps';
import type { SlotMoves } from './readLaterMoves';

export interface JournalRequest {
  summary: RestoreSummary;
  /** Already inverted if `summary.direction` is `revert`. */
  journal: RestoreJournal;
  /** The unit's current state. */
  unit: UnitSnapshot;
  /** The sounds that were moved since the journal was stored. */
  slotMoves?: SlotMoves;
  /** As in `RestoreRecord`. */
  metadataChecksums?: BySlot<number>;
}

export interface RestoreSteps extends UnorderedSteps {
  /** The slots of `sounds.uploads` that are written after the projects. */
  deferredSlots: Slot[];
}

/** The slots that the staged edits of unit `serial` assign to a pad. */
function listStagedSlots({ drafts }: Context, serial: Serial): Slot[] {
  return drafts.views().flatMap(({ record, draft }) => {
    if (!draft || record.home?.serial !== serial) {
      return [];
    }
    return ALL_PADS.filter(
      id => padAt(draft.staged, id).slot !== padAt(draft.stored, id).slot,
    ).map(id => padAt(draft.staged, id).slot);
  });
}

/** Plans what remains of `journal`. Throws if memory is short or a stored sound is corrupt. */
export async function planSteps(
  context: Context,
  { files }: UnitVisit,
  {
    summary,
    journal,
    unit,
    slotMoves = new Map(),
    metadataChecksums = {},
  }: JournalRequest,
  { signal }: Job,
): Promise<RestoreSteps> {
  const projects = await planProjectSteps(context, journal, unit, slotMoves);
  const retainedProjects = { ...unit.projects };
  for (const { number, file, isMerged } of projects.writes) {
    retainedProjects[number] = isMerged ? file.project : undefined;
  }
  // In the other direction, the user chose the sounds to remove.
  const stagedSlots =
    summary.direction === 'revert' ? listStagedSlots(context, unit.serial) : [];
  const sounds = planSoundSteps(journal, summary, unit.sounds, {
    retainedProjects,
    stagedSlots,
    metadataChecksums,
  });
  const steps = { unit, sounds, projects };
  const deferredSlots = await planMemory(files, steps, summary, signal);
  // `get` verifies the digest, so a corrupt file is found before anything is deleted.
  for (const { content } of sounds.uploads) {
    await context.content.get(content);
  }
  return { ...steps, deferredSlots };
}
