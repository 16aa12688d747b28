import { assignSlices, type SliceAssignment } from '../../music/chop/slicePads';
import type { StoredSound } from '../../storage/SoundStore';
import { count } from '../../text/quantities';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { buildPadChanges } from '../restore/buildPadChanges';
import type { FinishedRestore } from '../restore/startRestore';
import { runJournal } from '../samples/runJournal';
import { allocateSlots, scanSlots } from '../samples/scanSlots';
import type { UnitVisit } from '../unit/UnitVisit';
import { fitSoundToUnit } from './storeSounds';

export interface ChopRequest {
  projectNumber: ProjectNumber;
  assignment: SliceAssignment;
  /** The sound takes the first free slot from this one on. */
  firstSlot: Slot;
}

/** Uploads `sound` once, then gives each pad its slice as a trim. One Undo reverts both. */
export async function chopToPads(
  context: Context,
  visit: UnitVisit,
  sound: StoredSound,
  { projectNumber, assignment, firstSlot }: ChopRequest,
  job: Job,
): Promise<FinishedRestore> {
  const { info, content } = fitSoundToUnit(sound, visit.target);
  const unit = await scanSlots(context, visit, job.part(0, 0.3), [
    projectNumber,
  ]);
  const [slot] = await allocateSlots(visit, unit, firstSlot, [info]);
  const journal = {
    projects: await buildPadChanges(context, unit, [projectNumber], project =>
      assignSlices(project, slot, info, assignment, unit.tuning),
    ),
    sounds: [{ slot, before: null, after: { slot, info, content } }],
    priorReferences: {},
  };
  const subject = `“${info.name}” to ${count(assignment.pads.length, 'pad')} of Project ${projectNumber}`;
  return runJournal(
    context,
    visit,
    { kind: 'chop', journal, unit, sounds: [], subject },
    job.part(0.3, 1),
  );
}
