import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnitPadEvents } from '../../hooks/useUnitPadEvents';
import { useWorkflows } from '../../hooks/useWorkflows';
import { readSoundNames } from '../../state/projects/reading';
import type { ProjectHome } from '../../storage/ProjectStore';

/** Keeps the pads of `home` current, and its unit free for notes. `home` is null until there is a pad to play. */
export function useTargetUnit(home: ProjectHome | null): void {
  const dispatch = useAppDispatch();
  const { link } = useWorkflows();
  const { serial, number } = home ?? {};
  useUnitPadEvents(home);

  useFocusEffect(
    useCallback(() => {
      if (!serial || !number) {
        return;
      }
      // The unit's open project need not be the chosen one, whose names are already read.
      dispatch(readSoundNames({ serial, number }));
      // The unit refuses notes during a background read.
      return link.reserveForNotes();
    }, [dispatch, link, serial, number]),
  );
}
