import { useEffect, useState } from 'react';
import {
  buildPeakLevels,
  type PeakLevels,
  type PeakSource,
} from '../music/peakLevels';
import { useWorkflows } from './useWorkflows';

/** Builds peaks for `ZoomableWaveform` in time slices. Null until they are ready. `source` must be memoised. */
export function usePeakLevels(source: PeakSource | null): PeakLevels | null {
  const { backupCodec } = useWorkflows().services;
  const [result, setResult] = useState<{
    source: PeakSource;
    levels: PeakLevels;
  } | null>(null);

  useEffect(() => {
    if (!source) {
      return;
    }
    const controller = new AbortController();
    backupCodec
      .runSteps(buildPeakLevels(source), { signal: controller.signal })
      .then(
        levels => setResult({ source, levels }),
        // Only cancellation rejects.
        () => {},
      );
    return () => controller.abort();
  }, [backupCodec, source]);

  return result?.source === source ? result.levels : null;
}
