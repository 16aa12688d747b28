import { useMemo } from 'react';
import type { Draft } from '../music/edits/draft';
import { selectChosenView } from '../state/projects/slice';
import { selectUnitSounds, type SoundInfos } from '../state/sounds';
import type { ProjectRecord } from '../storage/ProjectStore';
import { useAppSelector } from './useStore';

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
  const unitSounds = useAppSelector(state =>
    serial === undefined ? null : selectUnitSounds(state, serial),
  );
  const storedSounds = useAppSelector(
    state => selectChosenView(state)?.record.sounds,
  );
  return useMemo(
    () =>
      unitSounds ??
      Object.fromEntries(
        (storedSounds ?? []).map(({ slot, info }) => [slot, info]),
      ),
    [unitSounds, storedSounds],
  );
}
