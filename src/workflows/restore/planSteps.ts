import {
  describeShortfall,
  getMemoryRequirement,
} from '../../music/restore/cost';
import type { RestoreJournal } from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { planProjectSteps, type ProjectSteps } from './planProjectSteps';
import { planSoundSteps, type SoundSteps } from './planSoundSteps';

export interface RestoreSteps {
  /** The state that the steps were planned from. */
  unit: UnitSnapshot;
  sounds: SoundSteps;
  projects: ProjectSteps;
}

/** Plans what remains of `journal`. Throws if memory is short or a stored sound is corrupt. */
export async function planSteps(
  context: Context,
  { files }: UnitVisit,
  journal: RestoreJournal,
  unit: UnitSnapshot,
  { signal }: Job,
): Promise<RestoreSteps> {
  const projects = await planProjectSteps(context, journal.projects, unit);
  const retainedProjects = { ...unit.projects };
  for (const { number, file, isMerged } of projects.writes) {
    retainedProjects[number] = isMerged ? file.project : undefined;
  }
  const sounds = planSoundSteps(journal, unit.sounds, retainedProjects);
  const { shortfall } = getMemoryRequirement(
    {
      removals: sounds.removals,
      uploads: sounds.uploads.map(({ info }) => ({ sound: info })),
      writes: projects.writes.map(({ file }) => ({ result: file.project })),
    },
    unit,
  );
  if (shortfall > 0) {
    const requiredBytes = unit.freeBytes + shortfall;
    const freeBytes = await files.waitForMemory(requiredBytes, signal);
    if (freeBytes < requiredBytes) {
      throw new AppError(
        'notEnoughMemory',
        `${describeShortfall(requiredBytes - freeBytes)} Delete some sounds and try again.`,
      );
    }
  }
  // `get` verifies the digest, so a corrupt file is found before anything is deleted.
  for (const { content } of sounds.uploads) {
    await context.content.get(content);
  }
  return { unit, sounds, projects };
}
