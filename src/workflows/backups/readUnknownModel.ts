import type { BackupEntry } from '../../formats/backup/backupEntries';
import { META_PATH } from '../../formats/backup/entryNames';
import { encodeUnitMeta } from '../../formats/backup/origin';
import {
  createUnknownModelEntry,
  isUncheckedEntry,
} from '../../formats/backup/unknownModelEntries';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { fetchSounds } from '../sounds/fetchSounds';
import { timeNow } from '../stamps';
import type { UnitVisit } from '../unit/UnitVisit';
import { getAbsenceReason } from './readInventory';
import type { ArchiveContents } from './writeArchive';

/** Fraction of the progress range that the project reads take. */
const PROJECTS_FRACTION = 0.1;

export interface UnknownModelContents extends ArchiveContents {
  /** Projects and sounds that the unit did not send. */
  unreadableCount: number;
  /** Projects that fail the checks of every known model. */
  uncheckedCount: number;
}

async function readProjectEntries(
  { files }: UnitVisit,
  job: Job,
): Promise<BackupEntry[]> {
  const entries: BackupEntry[] = [];
  for (const number of numbersUpTo(PROJECT_COUNT)) {
    await job.checkpoint();
    const readJob = job.part(
      (number - 1) / PROJECT_COUNT,
      number / PROJECT_COUNT,
      `Reading Project ${number}`,
    );
    const result = await files
      .readProject(number, readJob)
      .catch(getAbsenceReason);
    if (typeof result !== 'string') {
      entries.push(createUnknownModelEntry(number, result));
    }
  }
  return entries;
}

/** Reads a unit of unknown model for a backup file. It sends no request that changes the unit. */
export async function readUnknownModel(
  context: Context,
  visit: UnitVisit,
  job: Job,
): Promise<UnknownModelContents> {
  const { unit, files } = visit;
  const projectEntries = await readProjectEntries(
    visit,
    job.part(0, PROJECTS_FRACTION),
  );
  const slots = (await files.listSamples()).map(({ slot }) => slot);
  const { sounds } =
    slots.length > 0
      ? await fetchSounds(
          context,
          { serial: unit.serial, files },
          slots,
          job.part(PROJECTS_FRACTION, 1),
        )
      : { sounds: [] };
  return {
    projectEntries,
    sounds,
    metaEntry: {
      name: META_PATH,
      content: encodeUnitMeta({ ...unit, kind: 'system', madeAt: timeNow() }),
    },
    unreadableCount:
      PROJECT_COUNT - projectEntries.length + slots.length - sounds.length,
    uncheckedCount: projectEntries.filter(isUncheckedEntry).length,
  };
}
