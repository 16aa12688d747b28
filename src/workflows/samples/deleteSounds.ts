import { getRetainedReferences } from '../../music/restore/slotReferences';
import { idOfHome } from '../../storage/ProjectStore';
import type { RestoreJournal } from '../../storage/RestoreStore';
import type { ProjectNumber, Slot } from '../../types/ids';
import { readSnapshot, type UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { FinishedRestore } from '../restore/startRestore';
import { fetchSounds } from '../sounds/fetchSounds';
import type { UnitVisit } from '../unit/UnitVisit';
import { runJournal } from './runJournal';

interface DeleteOutcome {
  /** Null if no sound could be copied. */
  run: FinishedRestore | null;
  silencedPadCount: number;
  /** Not deleted, because there would be no copy for Undo. */
  unreadableSlots: Slot[];
}

/** Uses the projects as last read, so that a delete does not stop playback. */
function readCachedSnapshot(
  context: Context,
  { unit: { serial }, files }: UnitVisit,
): Promise<UnitSnapshot> {
  const updateProject = async (number: ProjectNumber): Promise<boolean> => {
    const id = idOfHome({ serial, number });
    return context.drafts
      .views()
      .some(view => view.record.id === id && view.draft);
  };
  return readSnapshot(
    context,
    { serial, files, updateProject },
    { candidates: { sounds: {} } },
  );
}

/** Copies the sounds in `slots` into the app, then deletes them from the unit. */
export async function deleteSounds(
  context: Context,
  visit: UnitVisit,
  slots: readonly Slot[],
  job: Job,
): Promise<DeleteOutcome> {
  const source = { serial: visit.unit.serial, files: visit.files };
  const { sounds, unreadableSlots } = await fetchSounds(
    context,
    source,
    slots,
    job.part(0, 0.8),
  );
  if (sounds.length === 0) {
    return { run: null, silencedPadCount: 0, unreadableSlots };
  }
  const unit = await readCachedSnapshot(context, visit);
  const references = getRetainedReferences(unit.projects, []);
  const journal: RestoreJournal = {
    projects: [],
    sounds: sounds.map(sound => ({
      slot: sound.slot,
      before: sound,
      after: null,
    })),
    priorReferences: Object.fromEntries(
      sounds.map(({ slot }) => [slot, references.get(slot)]),
    ),
  };
  const run = await runJournal(
    context,
    visit,
    { kind: 'delete', journal, unit, sounds },
    job.part(0.8, 1),
  );
  const silencedPads = sounds.flatMap(({ slot }) => references.get(slot) ?? []);
  return { run, silencedPadCount: silencedPads.length, unreadableSlots };
}
