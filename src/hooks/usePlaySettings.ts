import { useCallback, useMemo, useSyncExternalStore } from 'react';
import {
  getChordIntervals,
  type ButtonIntervals,
  type Intervals,
} from '../music/chords/chords';
import type { PlaySettings } from '../music/playSettings';
import { changePlaySettings } from '../state/play/thunks';
import { getButtonIntervals } from '../workflows/play/chordPresets';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

export function usePlaySettings(): [
  PlaySettings,
  (changes: Partial<PlaySettings>) => void,
] {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.play.settings);
  const changeSettings = useCallback(
    (changes: Partial<PlaySettings>) => dispatch(changePlaySettings(changes)),
    [dispatch],
  );
  return [settings, changeSettings];
}

/** The intervals of each chord button, with the user's custom chords. */
export function useButtonIntervals(): ButtonIntervals {
  const { chordPresets } = useWorkflows();
  const presets = useSyncExternalStore(
    chordPresets.onChange,
    chordPresets.listRecords,
  );
  return useMemo(() => getButtonIntervals(presets), [presets]);
}

/** The intervals that a key plays now. */
export function useChordIntervals(): Intervals {
  const buttons = useButtonIntervals();
  const [{ triad, extension }] = usePlaySettings();
  return useMemo(
    () => getChordIntervals({ triad, extension }, buttons),
    [triad, extension, buttons],
  );
}
