import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useJobs } from '../../hooks/useJobs';
import type { Milliseconds } from '../../types/units';
import type { JobStatus } from '../../workflows/jobs/Job';

/** A job that ends sooner is not shown, so that its progress does not flicker. */
const JOB_DELAY: Milliseconds = 500;

/** The jobs whose progress the screen's frame shows. Empty while the screen is covered. */
export function useLongRunningJobs(
  excludedKinds: readonly string[] = [],
): JobStatus[] {
  const isFocused = useIsFocused();
  const jobs = useJobs().filter(job => !excludedKinds.includes(job.kind));
  const isRunning = jobs.length > 0;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (isRunning) {
      const timeoutId = setTimeout(() => setHasDelayElapsed(true), JOB_DELAY);
      return () => {
        clearTimeout(timeoutId);
        setHasDelayElapsed(false);
      };
    }
  }, [isRunning]);
  return isFocused && hasDelayElapsed ? jobs : [];
}
