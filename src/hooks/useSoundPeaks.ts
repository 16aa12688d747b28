import { useEffect, useState } from 'react';
import type { ContentId } from '../types/ids';
import { getCachedPeaks, loadPeaks } from '../workflows/sounds/soundPeaks';
import { useWorkflows } from './useWorkflows';

const NO_PEAKS = new Float32Array(0);

interface LoadedPeaks {
  id: ContentId;
  peaks: Float32Array;
}

/** Peaks for `Waveform`. Empty while loading, and for a sound whose audio the app does not hold. */
export function useSoundPeaks(
  sound: { content: ContentId | null } | null | undefined,
): Float32Array {
  const { content } = useWorkflows();
  const id = sound?.content ?? null;
  const [loaded, setLoaded] = useState<LoadedPeaks | null>(null);
  const cachedPeaks = id === null ? null : getCachedPeaks(id);
  const peaks = loaded?.id === id ? loaded.peaks : cachedPeaks;

  useEffect(() => {
    if (id === null || peaks !== null) {
      return;
    }
    const controller = new AbortController();
    loadPeaks(content, id, controller.signal).then(
      result => setLoaded({ id, peaks: result }),
      // An unreadable sound is drawn flat. Playing it reports the error.
      () => {},
    );
    return () => controller.abort();
  }, [content, id, peaks]);

  return peaks ?? NO_PEAKS;
}
