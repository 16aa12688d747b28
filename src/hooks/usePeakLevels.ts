import { useMemo } from 'react';
import {
  buildPeakLevels,
  type PeakLevels,
  type PeakSource,
} from '../music/peakLevels';
import type { WorkOptions } from '../types/work';
import { useAsyncValue } from './useAsyncValue';
import { useWorkflows } from './useWorkflows';

/** Builds peaks for `ZoomableWaveform` in time slices. Null until they are ready. `source` must be memoised. */
export function usePeakLevels(source: PeakSource | null): PeakLevels | null {
  const { backupCodec } = useWorkflows().services;
  const buildLevels = useMemo(
    () =>
      source &&
      (({ signal }: WorkOptions) =>
        backupCodec.runSteps(buildPeakLevels(source), { signal })),
    [backupCodec, source],
  );
  return useAsyncValue(buildLevels).current;
}
