import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { toastingFailure } from '../state/toast';
import type { Seconds } from '../types/units';
import type { LoadPlayable } from '../workflows/playback/Playable';
import type { PlaybackState, PlayOptions } from '../workflows/playback/Player';
import { useOnLeave } from './useOnLeave';
import { usePolledPosition } from './usePolledPosition';
import { useAppDispatch } from './useStore';
import { useWorkflows } from './useWorkflows';

interface PlayerControls {
  /** Replaces whatever is playing. A failure is shown as a toast. */
  play(id: string, load: LoadPlayable, options?: PlayOptions): void;
  /** Stops `id` if it is loading or playing, and plays it otherwise. */
  toggle(id: string, load: LoadPlayable, options?: PlayOptions): void;
  /** Without an `id`, stops whatever is playing. */
  stop(id?: string): void;
  seek(id: string, position: Seconds): void;
}

/** Stable controls for the app's one player. What they start stops when the user leaves the screen. */
export function usePlayer(): PlayerControls {
  const { player } = useWorkflows();
  const dispatch = useAppDispatch();
  const startedId = useRef<string | null>(null);
  useOnLeave(useCallback(() => player.stop(startedId.current), [player]));

  return useMemo(() => {
    const play: PlayerControls['play'] = (id, load, options) => {
      startedId.current = id;
      dispatch(toastingFailure(() => player.play(id, load, options)));
    };
    return {
      play,
      toggle: (id, load, options) =>
        player.getActiveId() === id ? player.stop() : play(id, load, options),
      stop: id => player.stop(id),
      seek: (id, position) => {
        dispatch(toastingFailure(() => player.seek(id, position)));
      },
    };
  }, [dispatch, player]);
}

/** Renders only when the state of `id` changes. */
export function usePlaybackState(id: string): PlaybackState {
  const { player } = useWorkflows();
  return useSyncExternalStore(player.onChange, () => player.getState(id));
}

/** Seconds from the start of the whole sound or passage, or -1 unless `id` is playing. */
export function usePlaybackPosition(id: string): SharedValue<Seconds> {
  const { player } = useWorkflows();
  const isPlaying = usePlaybackState(id).status === 'playing';
  const getPosition = useCallback(() => player.getPosition(id), [player, id]);
  return usePolledPosition(isPlaying, getPosition);
}
