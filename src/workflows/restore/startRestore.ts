import equal from 'fast-deep-equal';
import { describeRestoredSelection } from '../../music/restore/describeSelection';
import type { RestorePlan } from '../../music/restore/plan';
import {
  getTargetProject,
  replacesContents,
  type RestoreRequest,
} from '../../music/restore/request';
import { AppError } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import { estimateBackupDuration } from '../backups/estimateBackup';
import { readSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { buildJournal } from './buildJournal';
import {
  createSafetyBackup,
  NO_SAFETY_BACKUP,
  pinBackedUpSounds,
} from './createSafetyBackup';
import { buildCommitDetails } from './localCommit';
import {
  buildCheckedPlan,
  getSnapshotScope,
  type RestorePreview,
} from './previewRestore';
import type { FinishedRun } from './RestoreRun';
import { getSourceJournalKind } from './RestoreSource';
import { createSummary, startJournal } from './startJournal';

/** Typical duration of the initial read, used to divide the progress range. */
const READ_SECONDS = 4;

export interface FinishedRestore extends FinishedRun {
  copyWarning: string | null;
}

export type StartOutcome =
  | FinishedRestore
  /** Nothing was written: the unit's latest state gives a different plan, or an empty one. */
  | { state: 'planChanged' | 'nothingToDo'; preview: RestorePreview };

/** The parts of `plan` that the user agreed to. */
function getConsequences(plan: RestorePlan): unknown[] {
  const { messages, removals, updates, uploads, absent, endsLiveLoops } = plan;
  return [
    messages.changes,
    messages.replaced,
    removals,
    updates,
    uploads,
    absent,
    endsLiveLoops,
  ];
}

/** Repeats the reads of `preview`, this time including an unsaved take. */
async function refreshPreview(
  context: Context,
  visit: UnitVisit,
  { source, unit }: RestorePreview,
  request: RestoreRequest,
  onlyProject: ProjectNumber | null,
  job: Job,
): Promise<RestorePreview> {
  const updateProject = async (number: ProjectNumber): Promise<boolean> => {
    if (onlyProject !== null && number !== onlyProject) {
      return unit.files[number] !== undefined;
    }
    const { file } = await visit.readProject(number, job.part(0, 0));
    return file !== null;
  };
  const reader = { serial: unit.serial, files: visit.files, updateProject };
  const scope = getSnapshotScope(source, request);
  return {
    source,
    unit: await readSnapshot(context, reader, { ...job, ...scope }),
  };
}

/** Executes `request`, provided that its plan is still the one shown from `approvedPreview`. */
export async function startRestore(
  context: Context,
  visit: UnitVisit,
  approvedPreview: RestorePreview,
  request: RestoreRequest,
  job: Job,
): Promise<StartOutcome> {
  const approvedPlan = buildCheckedPlan(approvedPreview, request);
  const backupSeconds = approvedPlan.needsBackup
    ? estimateBackupDuration(context, visit.unit, { kind: 'system' })
    : 0;
  const totalSeconds = READ_SECONDS + backupSeconds + approvedPlan.duration;
  const readEnd = READ_SECONDS / totalSeconds;
  const backupEnd = readEnd + backupSeconds / totalSeconds;

  // Other projects affect a plan only through the slots that it fills or empties.
  const changesSlots =
    approvedPlan.uploads.length + approvedPlan.removals.length > 0;
  const onlyProject = changesSlots ? null : getTargetProject(request);
  const preview = await refreshPreview(
    context,
    visit,
    approvedPreview,
    request,
    onlyProject,
    job.part(0, readEnd, 'Checking the sampler'),
  );
  const plan = buildCheckedPlan(preview, request);
  if (plan.refusal) {
    throw new AppError(plan.refusal.code, plan.refusal.message);
  }
  if (plan.nothingToDo) {
    return { state: 'nothingToDo', preview };
  }
  if (!equal(getConsequences(plan), getConsequences(approvedPlan))) {
    return { state: 'planChanged', preview };
  }

  const commit = buildCommitDetails(context, preview, request);
  const summary = createSummary({
    serial: preview.unit.serial,
    kind: getSourceJournalKind(preview.source.original),
    commit,
    subject: describeRestoredSelection(request, plan.writes),
    sourceTitle: preview.source.original.title,
  });
  const backupName = replacesContents(request)
    ? `Before restoring ${summary.sourceTitle}`
    : 'Before making room';
  const { sounds, copyWarning } = plan.needsBackup
    ? await createSafetyBackup(
        context,
        visit,
        backupName,
        job.part(readEnd, backupEnd),
      )
    : NO_SAFETY_BACKUP;
  const journal = await buildJournal(context, preview, plan, sounds);
  const unit = pinBackedUpSounds(preview.unit, plan.removals, sounds);
  const run = await startJournal(
    context,
    visit,
    { summary, journal, unit },
    job.part(backupEnd, 1),
  );
  return { ...run, copyWarning };
}
