import type { RootState, Thunk } from './store';

export function selectIsJobRunning(state: RootState, kind: string): boolean {
  return state.jobs.some(job => job.kind === kind);
}

export function cancelJob(id: number): Thunk<void> {
  return (_dispatch, _getState, { jobs }) => jobs.cancel(id);
}
