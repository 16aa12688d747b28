import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { getMemoryShortfall } from '../../music/memory';
import { repointPads } from '../../music/pads';
import { describeShortfall } from '../../music/restore/cost';
import { formatDestinationSlots } from '../../music/samples/freeSlots';
import type { RestoreJournal } from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { buildPadChanges } from '../restore/buildPadChanges';
import type { FinishedRestore } from '../restore/startRestore';
import { fetchSounds, requireAllSounds } from '../sounds/fetchSounds';
import type { UnitVisit } from '../unit/UnitVisit';
import { formatSubject, runJournal } from './runJournal';
import { allocateSlots, scanSlots } from './scanSlots';

export interface MoveRequest {
  slots: readonly Slot[];
  /** The sounds keep their order, and take the free slots from this one on. */
  firstSlot: Slot;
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
  requireMemoryForCopies(unit, slots);
  const source = { serial: unit.serial, files: visit.files };
  const sounds = requireAllSounds(
    await fetchSounds(context, source, slots, job.part(0.2, 0.4)),
  );
  const freeSlots = await allocateSlots(
    visit,
    unit,
    firstSlot,
    sounds.map(({ info }) => info),
  );
  const destinations = new Map(
    sounds.map(({ slot }, index) => [slot, freeSlots[index]]),
  );
  const journal: RestoreJournal = {
    projects: await buildPadChanges(
      context,
      unit,
      numbersUpTo(PROJECT_COUNT),
      project => repointPads(project, destinations),
    ),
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
  const subject = `${formatSubject(sounds)} to ${formatDestinationSlots(freeSlots)}`;
  return runJournal(
    context,
    visit,
    { kind: 'move', journal, unit, sounds, subject },
    job.part(0.4, 1),
  );
}
