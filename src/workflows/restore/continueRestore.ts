import { getJournalWording } from '../../music/restore/journalWording';
import {
  RestoreStore,
  type RestoreDirection,
  type RestoreJournal,
  type RestoreRecord,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import {
  createVisitReader,
  readSnapshot,
  type UnitSnapshot,
} from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { invertJournal } from './buildJournal';
import {
  createSafetyBackup,
  NO_SAFETY_BACKUP,
  pinBackedUpSounds,
} from './createSafetyBackup';
import { planSteps } from './planSteps';
import { readLaterMoves } from './readLaterMoves';
import { rebaseReplace } from './rebaseReplace';
import { requireUndoOrder } from './requireUndoOrder';
import { RestoreRun } from './RestoreRun';
import type { FinishedRestore } from './startRestore';

export interface ContinueRequest {
  restoreId: string;
  /** `apply` resumes or redoes the restore; `revert` undoes it. */
  direction: RestoreDirection;
  /** Overwrites what changed on the unit since the restore, after a full backup. */
  overwrite?: boolean;
}

/** What changed on the unit since the restore. Nothing was written. */
export interface RestoreConflict {
  state: 'conflict';
  projects: ProjectNumber[];
  slots: Slot[];
}

function readUnit(
  context: Context,
  visit: UnitVisit,
  journal: RestoreJournal,
  job: Job,
): Promise<UnitSnapshot> {
  const sounds = journal.sounds.flatMap(({ before, after }) => [
    before?.info,
    after?.info,
  ]);
  const reader = createVisitReader(visit, job);
  return readSnapshot(context, reader, {
    ...job,
    candidates: { sounds },
    tunedProjects: journal.projects
      .filter(({ isPartial }) => isPartial)
      .map(({ number }) => number),
  });
}

function formatBackupName({
  kind,
  direction,
  sourceTitle,
}: RestoreSummary): string {
  const { noun } = getJournalWording(kind);
  if (direction === 'revert') {
    return `Before undoing a ${noun}`;
  }
  return kind === 'restore'
    ? `Before restoring ${sourceTitle}`
    : `Before finishing a ${noun}`;
}

/** Converts between a stored journal and the one that `summary` executes, in either direction. */
function orientJournal(
  journal: RestoreJournal,
  { direction, startedProjects }: RestoreSummary,
): RestoreJournal {
  return direction === 'apply'
    ? journal
    : invertJournal(journal, startedProjects);
}

/** `record` with `journal`, which is in the direction of its summary, in place of its own. */
async function replaceJournal(
  store: RestoreStore,
  record: RestoreRecord,
  journal: RestoreJournal,
): Promise<RestoreRecord> {
  const startedProjects = journal.projects.map(({ number }) => number);
  const summary = { ...record.summary, startedProjects };
  const forward = orientJournal(journal, summary);
  return { ...record, ...(await store.buildRecord(summary, forward)) };
}

/** Brings the unit to one side of a stored journal, from any state in between. */
export async function continueRestore(
  context: Context,
  visit: UnitVisit,
  { restoreId, direction, overwrite }: ContinueRequest,
  job: Job,
): Promise<FinishedRestore | RestoreConflict> {
  const store = new RestoreStore(context.records);
  const stored = await store.readRecord(restoreId);
  if (!stored) {
    throw new AppError('storage', 'That restore is no longer in Padloft.');
  }
  const isFinished = stored.summary.status === 'finished';
  const summary = { ...stored.summary, direction };
  let record = { ...stored, summary };
  let journal = orientJournal(await store.readJournal(stored), summary);
  if (isFinished) {
    await requireUndoOrder(store, summary, journal);
  }
  const unit = await readUnit(
    context,
    visit,
    journal,
    job.part(0, 0.1, 'Checking the sampler'),
  );
  const isReversal = isFinished && direction !== stored.summary.direction;
  const rebased = isReversal && (await rebaseReplace(context, journal, unit));
  if (rebased) {
    journal = rebased;
    record = await replaceJournal(store, record, rebased);
  }
  const slotMoves = await readLaterMoves(store, summary, journal, unit);
  const { metadataChecksums } = stored;
  const steps = await planSteps(
    context,
    visit,
    { summary, journal, unit, slotMoves, metadataChecksums },
    job,
  );

  const projects = steps.projects.conflicts;
  const slots = steps.sounds.conflicts;
  const hasConflicts = projects.length + slots.length > 0;
  if (hasConflicts && !overwrite) {
    return { state: 'conflict', projects, slots };
  }
  const backupEnd = hasConflicts ? 0.5 : 0.1;
  const backupName = formatBackupName(summary);
  const { sounds, copyWarning } = hasConflicts
    ? await createSafetyBackup(
        context,
        visit,
        backupName,
        job.part(0.1, backupEnd),
      )
    : NO_SAFETY_BACKUP;
  const checkedSteps = {
    ...steps,
    unit: pinBackedUpSounds(unit, slots, sounds),
  };

  const run = await new RestoreRun(
    context,
    visit,
    record,
    checkedSteps,
  ).execute(job.part(backupEnd, 1));
  return { ...run, copyWarning };
}
