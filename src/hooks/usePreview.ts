import { useMemo, useSyncExternalStore } from 'react';
import type { LoopRange } from '../music/loopRange';
import { playPreview } from '../state/preview';
import type { Ticks } from '../types/units';
import type {
  PreviewMix,
  PreviewState,
  PreviewTarget,
} from '../workflows/preview/PreviewState';
import { useAppDispatch } from './useStore';
import { useWorkflows } from './useWorkflows';

interface PreviewActions {
  /** Loops a passage of the chosen project. A failure is shown as a toast. */
  start(target: PreviewTarget): void;
  stop(): void;
  /** Does nothing while idle. */
  seek(tick: Ticks): void;
  setLoopRange(loopRange: LoopRange | undefined): void;
  updateMix(changes: Partial<PreviewMix>): void;
}

/** The actions keep their identity between renders. */
export function usePreview(): PreviewActions & { state: PreviewState } {
  const { preview } = useWorkflows();
  const dispatch = useAppDispatch();
  const state = useSyncExternalStore(preview.onChange, preview.getState);
  const actions = useMemo(
    (): PreviewActions => ({
      start: target => dispatch(playPreview(target)),
      stop: () => preview.stop(),
      seek: tick => preview.seek(tick),
      setLoopRange: loopRange => preview.updateRequest({ loopRange }),
      updateMix: changes => preview.updateMix(changes),
    }),
    [dispatch, preview],
  );
  return useMemo(() => ({ ...actions, state }), [actions, state]);
}

export function useIsPreviewActive(): boolean {
  const { preview } = useWorkflows();
  return useSyncExternalStore(
    preview.onChange,
    () => preview.getState().status !== 'idle',
  );
}
