import type { RestoreSummary } from '../../storage/RestoreStore';
import type { ProjectNumber } from '../../types/ids';
import { selectUnit } from '../connection/slice';
import { selectIsJobRunning } from '../jobs';
import type { RootState } from '../store';
import { RESTORE_JOB } from './slice';

export function selectIsRestoring(state: RootState): boolean {
  return selectIsJobRunning(state, RESTORE_JOB);
}

/** Returns the interrupted restore of the connected unit, or of any unit if none is connected. */
export function selectUnfinishedRestore(
  state: RootState,
): RestoreSummary | null {
  const unit = selectUnit(state);
  const unfinished = state.restores.summaries.find(
    ({ status, serial }) =>
      status === 'unfinished' && (!unit || unit.serial === serial),
  );
  return unfinished ?? null;
}

/** Returns the project whose write was cut on the unit of the unfinished restore, if any. */
export function selectUnverifiedProject(
  state: RootState,
): ProjectNumber | null {
  const serial = selectUnfinishedRestore(state)?.serial;
  const unverified = Object.values(state.projects.views).find(
    view => view?.record.pending && view.record.home?.serial === serial,
  );
  return unverified?.record.home?.number ?? null;
}
