import { formatSoundLabel } from '../../music/backup';
import type { JournalKind } from '../../music/restore/journalWording';
import type { RestoreJournal } from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { createSummary, startJournal } from '../restore/startJournal';
import type { FinishedRestore } from '../restore/startRestore';
import type { UnitVisit } from '../unit/UnitVisit';

interface LibraryChange {
  kind: JournalKind;
  journal: RestoreJournal;
  unit: UnitSnapshot;
  /** The unit's sounds that the change is about, freshly fetched. */
  sounds: readonly StoredSound[];
  /** Defaults to a description of `sounds`. */
  subject?: string;
}

export function formatSubject(sounds: readonly StoredSound[]): string {
  return sounds.length === 1
    ? `sound ${formatSoundLabel(sounds[0].slot, sounds[0].info.name)}`
    : `${sounds.length} sounds`;
}

/** Stores `journal` and executes it, so that the change can be resumed and undone like a restore. */
export async function runJournal(
  context: Context,
  visit: UnitVisit,
  {
    kind,
    journal,
    unit,
    sounds,
    subject = formatSubject(sounds),
  }: LibraryChange,
  job: Job,
): Promise<FinishedRestore> {
  const infos = Object.fromEntries(
    sounds.map(({ slot, info }) => [slot, info]),
  );
  const describedUnit = { ...unit, sounds: { ...unit.sounds, ...infos } };
  const summary = createSummary({
    serial: unit.serial,
    kind,
    subject,
    sourceTitle: 'Samples',
  });
  const run = await startJournal(
    context,
    visit,
    { summary, journal, unit: describedUnit },
    job,
  );
  return { ...run, copyWarning: null };
}
