import { useMemo } from 'react';
import type { PlayheadValue } from '../../../../components/timeline/Playhead';
import { MAX_TICK_SCALE } from '../../../../components/timeline/timeGrid';
import { useAxis, type Axis } from '../../../../components/timeline/useAxis';
import { usePlayheadPaging } from '../../../../components/timeline/usePlayheadPaging';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { usePlayhead } from '../../../../hooks/usePlayhead';
import { useAppSelector } from '../../../../hooks/useStore';
import { getEndTick } from '../../../../music/notes/editScope';
import {
  buildTimeline,
  type Passage,
  type Timeline,
} from '../../../../music/timeline';
import type { Ticks } from '../../../../types/units';
import { usePlayFromTick } from './usePlayFromTick';

interface PatternRuler {
  axis: Axis;
  timeline: Timeline;
  playhead: PlayheadValue;
  onPress: (tick: Ticks) => void;
}

/** The `Ruler` props for the edited pattern, with the axis opened at the editor's tick. */
export function usePatternRuler(
  target: EditorTarget,
  width: number,
  initialScale: number,
): PatternRuler {
  const { draft, patternId, pattern, sceneNumber } = target;
  const { signature } = target.scene;
  const initialCenter = useAppSelector(state => state.editor.tick);
  const passage = useMemo(
    (): Passage => ({ kind: 'pattern', pattern: patternId, signature }),
    [patternId, signature],
  );
  const axis = useAxis({
    size: width,
    length: getEndTick(pattern, signature),
    maxScale: MAX_TICK_SCALE,
    initialScale,
    initialCenter,
  });
  const playhead = usePlayhead(passage);
  usePlayheadPaging(axis, playhead);
  return {
    axis,
    timeline: useMemo(
      () => buildTimeline(draft.staged, passage),
      [draft.staged, passage],
    ),
    playhead,
    onPress: usePlayFromTick({ kind: 'scene', scene: sceneNumber }),
  };
}
