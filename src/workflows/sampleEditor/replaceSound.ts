import { getNumberedKeys } from '../../music/backup';
import type { FrameMap } from '../../music/frameMap';
import { remapPadTrims } from '../../music/sampleEdit/padTrims';
import { retunePads } from '../../music/sampleEdit/retunePads';
import { framesOf } from '../../music/sound';
import type { StoredSound } from '../../storage/SoundStore';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { buildPadChanges } from '../restore/buildPadChanges';
import type { FinishedRestore } from '../restore/startRestore';
import { runJournal } from '../samples/runJournal';
import { scanSlots } from '../samples/scanSlots';
import { fetchSounds, requireAllSounds } from '../sounds/fetchSounds';
import type { UnitVisit } from '../unit/UnitVisit';
import type { ReplaceTarget } from './ReplaceTarget';
import { fitSoundToUnit } from './storeSounds';

export interface ReplaceRequest {
  target: ReplaceTarget;
  /** From the opened sound to the new one. Null for a multi-sample. */
  frameMap: FrameMap | null;
}

/**
 * Puts `sound` in the target's slot and adapts the trims and roots of its pads in all projects. A verified
 * copy of the old sound is in the durable journal before the unit is changed.
 */
export async function replaceSound(
  context: Context,
  visit: UnitVisit,
  sound: StoredSound,
  { target, frameMap }: ReplaceRequest,
  job: Job,
): Promise<FinishedRestore> {
  const { serial, slot } = target;
  const after = { ...fitSoundToUnit(sound, visit.target), slot };
  const [before] = requireAllSounds(
    await fetchSounds(
      context,
      { serial, files: visit.files },
      [slot],
      job.part(0, 0.05),
    ),
  );
  const mapping = {
    previous: target.getFrameMap(before.info),
    next: frameMap,
    frameCount: framesOf(after.info),
  };
  const unit = await scanSlots(context, visit, job.part(0.05, 0.3));
  const projects = await buildPadChanges(
    context,
    unit,
    getNumberedKeys(unit.files),
    project => {
      const retuned = retunePads(project, slot, before.info, after.info);
      return remapPadTrims(retuned, slot, mapping);
    },
  );
  const journal = {
    projects,
    sounds: [{ slot, before, after }],
    priorReferences: {},
    frameMaps: { before: mapping.previous, after: mapping.next },
  };
  target.addVersion(after.info, frameMap);
  return runJournal(
    context,
    visit,
    { kind: 'replace', journal, unit, sounds: [before] },
    job.part(0.3, 1),
  );
}
