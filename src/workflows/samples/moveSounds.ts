import { isSafeProject } from '../../formats/project/checkProject';
import { encodeProject } from '../../formats/project/encodeProject';
import { keptOf } from '../../music/keptByApp';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { describeShortfall } from '../../music/restore/cost';
import { getMemoryShortfall } from '../../music/samples/memory';
import { repointPads } from '../../music/samples/repointPads';
import type { ProjectChange, RestoreJournal } from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { FinishedRestore } from '../restore/startRestore';
import type { UnitVisit } from '../unit/UnitVisit';
import { fetchSounds, requireAllSounds } from './fetchSounds';
import { runJournal } from './runJournal';
import { allocateSlots, scanSlots } from './scanSlots';

export interface MoveRequest {
  slots: readonly Slot[];
  /** The sounds keep their order, and take the free slots from this one on. */
  firstSlot: Slot;
}

function createProjectError(number: ProjectNumber): AppError {
  return new AppError(
    'damagedProject',
    `Padloft cannot safely update the pads of Project ${number}, so nothing was moved. Restore that project from a backup first.`,
  );
}

async function buildProjectChanges(
  { content }: Context,
  unit: UnitSnapshot,
  destinations: ReadonlyMap<Slot, Slot>,
): Promise<ProjectChange[]> {
  const changes: ProjectChange[] = [];
  for (const number of numbersUpTo(PROJECT_COUNT)) {
    const file = unit.files[number];
    if (!file || unit.corruptedProjects.includes(number)) {
      throw createProjectError(number);
    }
    const project = repointPads(file.project, destinations);
    if (project === file.project) {
      continue;
    }
    const bytes = encodeProject(project, file, unit);
    if (!isSafeProject(bytes, unit)) {
      throw createProjectError(number);
    }
    const kept = keptOf(project, unit.hasSongs);
    changes.push({
      number,
      before: { content: await content.put(file.bytes), kept },
      after: { content: await content.put(bytes), kept },
      isPartial: true,
    });
  }
  return changes;
}

function requireMemoryForCopies(
  unit: UnitSnapshot,
  slots: readonly Slot[],
): void {
  const sizes = slots.map(slot => unit.sounds[slot]?.size ?? 0);
  const shortfall = getMemoryShortfall(sizes, unit.freeBytes);
  if (shortfall > 0) {
    throw new AppError(
      'notEnoughMemory',
      `${describeShortfall(shortfall)} Sounds are copied before they are deleted, so move fewer at a time.`,
    );
  }
}

/** Writes and verifies the copies, repoints the pads of all nine projects, then deletes the originals. */
export async function moveSounds(
  context: Context,
  visit: UnitVisit,
  { slots, firstSlot }: MoveRequest,
  job: Job,
): Promise<FinishedRestore> {
  const unit = await scanSlots(context, visit, job.part(0, 0.2));
  const freeSlots = allocateSlots(unit, firstSlot, slots.length);
  requireMemoryForCopies(unit, slots);
  const source = { serial: unit.serial, files: visit.files };
  const sounds = requireAllSounds(
    await fetchSounds(context, source, slots, job.part(0.2, 0.4)),
  );
  const destinations = new Map(
    sounds.map(({ slot }, index) => [slot, freeSlots[index]]),
  );
  const journal: RestoreJournal = {
    projects: await buildProjectChanges(context, unit, destinations),
    sounds: sounds.flatMap((sound, index) => [
      {
        slot: freeSlots[index],
        before: null,
        after: { ...sound, slot: freeSlots[index] },
      },
      { slot: sound.slot, before: sound, after: null },
    ]),
    // With none listed, any pad that still references a slot prevents its deletion.
    priorReferences: {},
  };
  return runJournal(
    context,
    visit,
    { kind: 'move', journal, unit, sounds },
    job.part(0.4, 1),
  );
}
