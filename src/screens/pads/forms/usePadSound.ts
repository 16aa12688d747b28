import { useEffect, useState, useSyncExternalStore } from 'react';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { Sound } from '../../../music/sound';
import { toFailure, type Failure } from '../../../types/errors';
import type { Slot } from '../../../types/ids';
import type { PadBank } from '../PadBank';

interface PadSound {
  sound: Sound | null;
  /** From 0 to 1 during a download. */
  progress: number | null;
  failure: Failure | null;
}

const NOT_LOADED: PadSound = { sound: null, progress: null, failure: null };

/** The audio in `slot`. It is downloaded only if `requestCount` is positive, and again when that changes. */
export function usePadSound(
  owner: PadBank['owner'],
  slot: Slot,
  requestCount: number,
): PadSound {
  const { projectSounds, soundCache } = useWorkflows();
  const [state, setState] = useState(NOT_LOADED);
  const contentId = useSyncExternalStore(
    soundCache.onChange,
    () => projectSounds.findStoredSound(owner, slot)?.content,
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (changes: Partial<PadSound>): void => {
      if (!signal.aborted) {
        setState(current => {
          const next = { ...NOT_LOADED, ...changes };
          // A transfer reports every page, which is more than the waveform should render.
          const isSmallStep =
            current.progress !== null &&
            next.progress !== null &&
            next.progress - current.progress < 0.02;
          return isSmallStep ? current : next;
        });
      }
    };
    updateState({});
    const loading =
      !contentId && requestCount > 0
        ? projectSounds.load(owner, [slot], {
            signal,
            onProgress: progress => updateState({ progress }),
          })
        : projectSounds.loadCached(owner, [slot]);
    loading.then(
      sounds => updateState({ sound: sounds.get(slot) ?? null }),
      error => updateState({ failure: toFailure(error) }),
    );
    return () => controller.abort();
  }, [contentId, owner, projectSounds, requestCount, slot]);

  return state;
}
