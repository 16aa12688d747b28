import { useMemo } from 'react';
import type { Draft } from '../music/edits/draft';
import { selectChosenView } from '../state/projects/slice';
import type { SoundInfos } from '../state/sounds';
import type { ProjectRecord } from '../storage/ProjectStore';
import { useAppSelector } from './useStore';

const NO_SOUNDS: SoundInfos = {};

/** The chosen project with its staged edits, or null until there is one. */
export function useDraft(): Draft | null {
  return useAppSelector(state => selectChosenView(state)?.draft ?? null);
}

export function useProjectRecord(): ProjectRecord | null {
  return useAppSelector(state => selectChosenView(state)?.record ?? null);
}

/** The sounds that the chosen project's pads can name, as far as they are known. */
export function useProjectSounds(): SoundInfos {
  const serial = useAppSelector(state => state.projects.chosen?.home?.serial);
  const ofUnit = useAppSelector(state =>
    serial === undefined ? null : (state.sounds[serial] ?? NO_SOUNDS),
  );
  const own = useAppSelector(state => selectChosenView(state)?.record.sounds);
  return useMemo(
    () =>
      ofUnit ??
      Object.fromEntries((own ?? []).map(({ slot, info }) => [slot, info])),
    [ofUnit, own],
  );
}
