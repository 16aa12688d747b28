import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { getTickInPassage } from '../music/playhead';
import { buildTimeline, type Passage } from '../music/timeline';
import { selectUnit } from '../state/connection/slice';
import { selectChosenView } from '../state/projects/slice';
import type { Project } from '../music/project';
import type { RootState } from '../state/store';
import type { Ticks } from '../types/units';
import { usePolledPosition } from './usePolledPosition';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** The chosen project as the unit holds it, or null unless it is open on the connected unit. */
function selectOpenProject(state: RootState): Project | null {
  const view = selectChosenView(state);
  const home = view?.record.home;
  const unit = selectUnit(state);
  const isOpen =
    home && home.serial === unit?.serial && home.number === unit.openProject;
  return isOpen ? (view.draft?.stored ?? null) : null;
}

/**
 * The tick now playing within `passage` of the chosen project, or -1 if it is not playing.
 * It follows Preview, and otherwise the unit's MIDI clock.
 */
export function usePlayhead(passage: Passage): SharedValue<Ticks> {
  const { preview, clockFollower, services } = useWorkflows();
  const previewKind = useSyncExternalStore(
    preview.onChange,
    () => preview.getState().request?.passage.kind,
  );
  const isUnitPlaying = useSyncExternalStore(
    clockFollower.onChange,
    () => clockFollower.getStatus().isPlaying,
  );
  const openProject = useAppSelector(selectOpenProject);
  const storedLength = useMemo(
    () =>
      openProject && isUnitPlaying
        ? buildTimeline(openProject, passage).length
        : 0,
    [openProject, isUnitPlaying, passage],
  );

  const getPreviewTick = useCallback(() => {
    const tick = preview.getTickAtTime(services.clock.now());
    const timeline = preview.getTimeline();
    if (tick === null || !timeline) {
      return null;
    }
    if (passage.kind === 'song') {
      return previewKind === 'song' ? tick : null;
    }
    return getTickInPassage(timeline, tick, passage);
  }, [preview, services, passage, previewKind]);

  // MIDI clock does not say which scene is playing, so `passage` is assumed to loop from Start.
  const getUnitTick = useCallback(() => {
    const tick = clockFollower.getPlayPosition(services.clock.now());
    return tick === null ? null : tick % storedLength;
  }, [clockFollower, services, storedLength]);

  const isPreviewing = previewKind !== undefined;
  return usePolledPosition(
    isPreviewing || storedLength > 0,
    isPreviewing ? getPreviewTick : getUnitTick,
  );
}
