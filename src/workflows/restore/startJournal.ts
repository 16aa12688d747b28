import { RestoreStore, type RestoreSummary } from '../../storage/RestoreStore';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { newId, timeNow } from '../stamps';
import type { UnitVisit } from '../unit/UnitVisit';
import { planSteps, type JournalRequest } from './planSteps';
import { RestoreRun, type FinishedRun } from './RestoreRun';

export function createSummary(
  details: Pick<
    RestoreSummary,
    'serial' | 'kind' | 'subject' | 'sourceTitle' | 'commit'
  >,
): RestoreSummary {
  return {
    ...details,
    id: newId(),
    createdAt: timeNow(),
    direction: 'apply',
    status: 'unfinished',
    failure: null,
    startedProjects: [],
  };
}

/** Stores `request.journal` and executes it. `continueRestore` can then resume or undo it. */
export async function startJournal(
  context: Context,
  visit: UnitVisit,
  request: JournalRequest,
  job: Job,
): Promise<FinishedRun> {
  const steps = await planSteps(context, visit, request, job);
  const store = new RestoreStore(context.records);
  const record = await store.buildRecord(request.summary, request.journal);
  return new RestoreRun(context, visit, record, steps).execute(job);
}
