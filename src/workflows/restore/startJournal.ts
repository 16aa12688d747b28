import {
  RestoreStore,
  type RestoreJournal,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { newId, timeNow } from '../stamps';
import type { UnitVisit } from '../unit/UnitVisit';
import { planSteps } from './planSteps';
import { RestoreRun, type FinishedRun } from './RestoreRun';

interface NewJournal {
  summary: RestoreSummary;
  journal: RestoreJournal;
  /** The state that `journal` was built from. */
  unit: UnitSnapshot;
}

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

/** Stores `journal` and executes it. `continueRestore` can then resume or undo it. */
export async function startJournal(
  context: Context,
  visit: UnitVisit,
  { summary, journal, unit }: NewJournal,
  job: Job,
): Promise<FinishedRun> {
  const steps = await planSteps(context, visit, journal, unit, job);
  const store = new RestoreStore(context.records);
  const record = await store.buildRecord(summary, journal);
  return new RestoreRun(context, visit, record, steps).execute(job);
}
