import { useCallback } from 'react';
import { cancelJob } from '../state/jobs';
import type { JobStatus } from '../workflows/jobs/Job';
import { useAppDispatch, useAppSelector } from './useStore';

export function useJobs(): JobStatus[] {
  return useAppSelector(state => state.jobs);
}

export function useJob(kind: string): JobStatus | null {
  return useAppSelector(
    state => state.jobs.find(job => job.kind === kind) ?? null,
  );
}

export function useCancelJob(): (id: number) => void {
  const dispatch = useAppDispatch();
  return useCallback(id => dispatch(cancelJob(id)), [dispatch]);
}
