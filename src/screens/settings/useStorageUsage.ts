import { useCallback, useEffect, useState } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';
import { toFailure, type Failure } from '../../types/errors';
import {
  measureStorageUsage,
  type StorageUsage,
} from '../../workflows/settings/storageUsage';

interface Measurement {
  usage: StorageUsage | null;
  failure: Failure | null;
}

/** Measures on mount, and whenever the last running job ends. */
export function useStorageUsage(): Measurement & {
  refreshUsage: () => Promise<void>;
} {
  const context = useWorkflows();
  const [measurement, setMeasurement] = useState<Measurement>({
    usage: null,
    failure: null,
  });
  const refreshUsage = useCallback(async () => {
    try {
      setMeasurement({
        usage: await measureStorageUsage(context),
        failure: null,
      });
    } catch (error) {
      setMeasurement({ usage: null, failure: toFailure(error) });
    }
  }, [context]);

  useEffect(() => {
    refreshUsage();
    return context.jobs.onChange(runningJobs => {
      if (runningJobs.length === 0) {
        refreshUsage();
      }
    });
  }, [context, refreshUsage]);

  return { ...measurement, refreshUsage };
}
