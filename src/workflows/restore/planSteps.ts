import type {
  RestoreJournal,
  RestoreSummary,
} from '../../storage/RestoreStore';
import type { Slot } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { planMemory, type UnorderedSteps } from './planMemory';
import { planProjectSteps } from './planProjectSteps';
import { planSoundSteps } from './planSoundSteps';

export interface JournalRequest {
  summary: RestoreSummary;
  /** Already inverted if `summary.direction` is `revert`. */
  journal: RestoreJournal;
  /** The unit's current state. */
  unit: UnitSnapshot;
}

export interface RestoreSteps extends UnorderedSteps {
  /** The slots of `sounds.uploads` that are written after the projects. */
  deferredSlots: Slot[];
}

/** Plans what remains of `journal`. Throws if memory is short or a stored sound is corrupt. */
export async function planSteps(
  context: Context,
  { files }: UnitVisit,
  { summary, journal, unit }: JournalRequest,
  { signal }: Job,
): Promise<RestoreSteps> {
  const projects = await planProjectSteps(context, journal.projects, unit);
  const retainedProjects = { ...unit.projects };
  for (const { number, file, isMerged } of projects.writes) {
    retainedProjects[number] = isMerged ? file.project : undefined;
  }
  const sounds = planSoundSteps(journal, unit.sounds, retainedProjects);
  const steps = { unit, sounds, projects };
  const deferredSlots = await planMemory(files, steps, summary, signal);
  // `get` verifies the digest, so a corrupt file is found before anything is deleted.
  for (const { content } of sounds.uploads) {
    await context.content.get(content);
  }
  return { ...steps, deferredSlots };
}
