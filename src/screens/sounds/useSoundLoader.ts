import { useEffect, useRef, useState } from 'react';
import type { StoredSound } from '../../storage/SoundStore';
import { toFailure, type Failure } from '../../types/errors';
import type { WorkOptions } from '../../types/work';

interface SoundLoader {
  /** From 0 to 1, or null while idle. */
  progress: number | null;
  failure: Failure | null;
  /** Cancels the previous load. Resolves with null if this one fails or is cancelled. */
  loadSound(
    load: (options: WorkOptions) => Promise<StoredSound | null>,
  ): Promise<StoredSound | null>;
}

/** Loads one sound at a time. Unmounting cancels the load. */
export function useSoundLoader(): SoundLoader {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    failure,
    async loadSound(load) {
      controller.current?.abort();
      controller.current = new AbortController();
      const { signal } = controller.current;
      setFailure(null);
      try {
        const sound = await load({ signal, onProgress: setProgress });
        return signal.aborted ? null : sound;
      } catch (error) {
        if (!signal.aborted) {
          setFailure(toFailure(error));
        }
        return null;
      } finally {
        setProgress(null);
      }
    },
  };
}
